import { useTranslation } from 'react-i18next';
import { useLocalMutation } from '../queries.js';
import { useRuntime } from '../runtime.js';

/** Returns a mutation that deletes a game's item, then shows `message` with an Undo action. */
export function useUndoableRemoval({ findItem, deleteItem, saveItems, message }) {
  const { t } = useTranslation();
  const { database, services, showError } = useRuntime();

  async function removeItem(connection, gameId) {
    const item = await findItem(connection, gameId);
    await deleteItem(connection, gameId);
    return item;
  }

  const restoreItem = (item) =>
    database.write((connection) => saveItems(connection, [item])).catch(showError);

  return useLocalMutation(removeItem, {
    onSuccess(item) {
      if (!item) return;
      const action = { label: t('common.undo'), onPress: () => restoreItem(item) };
      services.toast.show({ message, action });
    },
  });
}
