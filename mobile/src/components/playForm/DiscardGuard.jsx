import { useNavigation } from 'expo-router';
import { usePreventRemove } from 'expo-router/react-navigation';
import { useState } from 'react';
import { DiscardSheet } from '../ui/DiscardSheet.jsx';

/** Asks before any navigation closes a screen that has unsaved edits. */
export function DiscardGuard({ hasUnsavedEdits }) {
  const navigation = useNavigation();
  const [blockedAction, setBlockedAction] = useState(null);
  usePreventRemove(hasUnsavedEdits, ({ data }) => setBlockedAction(data.action));

  return (
    <DiscardSheet
      isOpen={blockedAction !== null}
      onConfirm={() => navigation.dispatch(blockedAction)}
      onClose={() => setBlockedAction(null)}
    />
  );
}
