import { useTranslation } from 'react-i18next';
import { DEFAULT_SETUP } from '../../lib/table/tableSetup.js';
import { definePersistentStore, useStoreField, useStoreState } from '../stores.js';

export const getSetupStore = definePersistentStore('tableSetup', DEFAULT_SETUP);

/** Returns `[value, setValue]` for one field of the remembered table. */
export const useSetupField = (name) => useStoreField(getSetupStore, name);

/** Returns the remembered table, with a default name for each unnamed player. */
export function useNamedSetup() {
  const { t } = useTranslation();
  const setup = useStoreState(getSetupStore, (state) => state);
  const players = setup.players.map((player, seat) => ({
    ...player,
    name: player.name.trim() || t('table.defaultName', { number: seat + 1 }),
  }));
  return { ...setup, players };
}
