import { useIsFocused } from 'expo-router';
import { useContext, useId, useLayoutEffect } from 'react';
import { Keyboard } from 'react-native';
import { useIsInDetailPane } from '../panes/paneContexts.js';
import { SheetHostContext } from './SheetHost.jsx';

/**
 * A bottom sheet. Its content is mounted in SheetHost while open, so the content cannot read
 * the route's parameters, and the state of a text input belongs in a component inside it.
 * @param {object} props
 * @param {boolean} props.isOpen
 * @param {() => void} props.onClose
 * @param {string} props.title
 * @param {string} [props.subtitle]
 * @param {boolean} [props.isFullHeight] The content fills the sheet and does its own scrolling.
 * @param {React.ReactNode} [props.footer] Stays in view under the content.
 * @param {React.ComponentType} [props.Frame] Replaces SheetFrame, and calls useSheetLifecycle.
 */
export function Sheet({ isOpen, ...frameProps }) {
  const sheetId = useId();
  const { showSheet, hideSheet } = useContext(SheetHostContext);
  const isFromDetailPane = useIsInDetailPane();
  const isVisible = useIsFocused() && isOpen;

  useLayoutEffect(() => {
    if (isVisible) showSheet(sheetId, { ...frameProps, isFromDetailPane });
  });

  useLayoutEffect(() => {
    if (!isVisible) return undefined;
    Keyboard.dismiss();
    return () => {
      Keyboard.dismiss();
      hideSheet(sheetId);
    };
  }, [isVisible, sheetId, hideSheet]);

  return null;
}
