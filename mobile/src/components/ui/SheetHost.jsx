import { createContext, useMemo, useRef, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { PaneScope } from '../panes/Pane.jsx';
import { useHinge } from '../panes/paneContexts.js';
import { ControlPressContext } from './ControlPressContext.js';
import { SheetFrame } from './SheetFrame.jsx';

export const SheetHostContext = createContext(null);
export const HasOpenSheetContext = createContext(false);

/** A sheet opens over the pane that asked for it, unless the keyboard would cover that pane. */
const choosePaneName = ({ isFromDetailPane }, hinge) =>
  isFromDetailPane && hinge?.orientation === 'vertical' ? 'second' : 'first';

/** A sheet that replaces a closing one inherits its opener, since its own is about to unmount. */
function appendSheet(sheets, sheet) {
  const lastSheet = sheets.at(-1);
  const { openerView } = lastSheet?.id === null ? lastSheet : sheet;
  return [...sheets, { ...sheet, key: (lastSheet?.key ?? 0) + 1, openerView }];
}

/**
 * Draws every Sheet above `children`. Sheets are not native modals, because iOS cannot present a
 * picker or a second modal while one is closing, and a modal would cover the toasts.
 */
export function SheetHost({ children }) {
  const hinge = useHinge();
  const [sheets, setSheets] = useState([]);
  const pressedViewRef = useRef(null);

  const actions = useMemo(() => {
    const updateSheet = (current, id, changes) =>
      current.map((sheet) => (sheet.id === id ? { ...sheet, ...changes } : sheet));
    return {
      recordPress(view) {
        pressedViewRef.current = view;
      },
      showSheet(id, { Frame = SheetFrame, ...frameProps }) {
        const openerView = pressedViewRef.current;
        setSheets((current) =>
          current.some((sheet) => sheet.id === id)
            ? updateSheet(current, id, { frameProps })
            : appendSheet(current, { id, Frame, frameProps, openerView }),
        );
      },
      // A closing sheet gives up its id and keeps its last content until it has left the screen.
      hideSheet: (id) => setSheets((current) => updateSheet(current, id, { id: null })),
      removeSheet: (key) => setSheets((current) => current.filter((sheet) => sheet.key !== key)),
    };
  }, []);

  const topSheet = sheets.findLast((sheet) => sheet.id !== null);
  return (
    <SheetHostContext value={actions}>
      <ControlPressContext value={actions.recordPress}>
        <View aria-hidden={topSheet !== undefined} collapsable={false} style={styles.content}>
          <HasOpenSheetContext value={topSheet !== undefined}>{children}</HasOpenSheetContext>
        </View>
        {sheets.map((sheet) => (
          <PaneScope key={sheet.key} name={choosePaneName(sheet.frameProps, hinge)}>
            <sheet.Frame
              sheetKey={sheet.key}
              isOpen={sheet.id !== null}
              isTop={sheet === topSheet}
              openerView={topSheet?.key > sheet.key ? null : sheet.openerView}
              onHidden={actions.removeSheet}
              {...sheet.frameProps}
            />
          </PaneScope>
        ))}
      </ControlPressContext>
    </SheetHostContext>
  );
}

const styles = StyleSheet.create({
  content: { flex: 1 },
});
