import { createContext, useMemo, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { PaneScope } from '../panes/Pane.jsx';
import { useHinge } from '../panes/paneContexts.js';
import { SheetFrame } from './SheetFrame.jsx';

export const SheetHostContext = createContext(null);
export const HasOpenSheetContext = createContext(false);

/** A sheet opens over the pane that asked for it, unless the keyboard would cover that pane. */
const choosePaneName = ({ isFromDetailPane }, hinge) =>
  isFromDetailPane && hinge?.orientation === 'vertical' ? 'second' : 'first';

/**
 * Draws every Sheet above `children`. Sheets are not native modals, because iOS cannot present a
 * picker or a second modal while one is closing, and a modal would cover the toasts.
 */
export function SheetHost({ children }) {
  const hinge = useHinge();
  const [sheets, setSheets] = useState([]);

  const actions = useMemo(() => {
    const updateSheet = (current, id, changes) =>
      current.map((sheet) => (sheet.id === id ? { ...sheet, ...changes } : sheet));
    return {
      showSheet: (id, { Frame = SheetFrame, ...frameProps }) =>
        setSheets((current) =>
          current.some((sheet) => sheet.id === id)
            ? updateSheet(current, id, { frameProps })
            : [...current, { id, key: (current.at(-1)?.key ?? 0) + 1, Frame, frameProps }],
        ),
      // A closing sheet gives up its id and keeps its last content until it has left the screen.
      hideSheet: (id) => setSheets((current) => updateSheet(current, id, { id: null })),
      removeSheet: (key) => setSheets((current) => current.filter((sheet) => sheet.key !== key)),
    };
  }, []);

  const topSheet = sheets.findLast((sheet) => sheet.id !== null);
  return (
    <SheetHostContext value={actions}>
      <View aria-hidden={topSheet !== undefined} collapsable={false} style={styles.content}>
        <HasOpenSheetContext value={topSheet !== undefined}>{children}</HasOpenSheetContext>
      </View>
      {sheets.map((sheet) => (
        <PaneScope key={sheet.key} name={choosePaneName(sheet.frameProps, hinge)}>
          <sheet.Frame
            sheetKey={sheet.key}
            isOpen={sheet.id !== null}
            isTop={sheet === topSheet}
            onHidden={actions.removeSheet}
            {...sheet.frameProps}
          />
        </PaneScope>
      ))}
    </SheetHostContext>
  );
}

const styles = StyleSheet.create({
  content: { flex: 1 },
});
