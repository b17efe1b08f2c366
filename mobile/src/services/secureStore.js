import * as SecureStore from 'expo-secure-store';
import { files } from './files.js';

// Background uploads read the session token while the phone is locked.
const OPTIONS = { keychainAccessible: SecureStore.AFTER_FIRST_UNLOCK };

const getMarkerPath = (key) => `secureKeys/${key}`;

/**
 * The iOS keychain outlasts an uninstall, which would leave a new installation signed in. An item
 * therefore counts only with its marker, an empty file that is deleted with the app.
 */
export const secureStore = {
  getItem: async (key) =>
    files.hasFile(getMarkerPath(key)) ? SecureStore.getItemAsync(key, OPTIONS) : null,

  async setItem(key, value) {
    await SecureStore.setItemAsync(key, value, OPTIONS);
    await files.writeFile(getMarkerPath(key), '');
  },

  deleteItem: (key) => SecureStore.deleteItemAsync(key, OPTIONS),
};
