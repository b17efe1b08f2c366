import { getAppIconName, setAlternateAppIcon } from 'expo-alternate-app-icons';

/** The names in app.config.js are capitalized. The primary icon has no name. */
const toNativeName = (iconChoice) =>
  iconChoice === 'default' ? null : iconChoice[0].toUpperCase() + iconChoice.slice(1);

export function createAppIcon() {
  let isRelaunchRequired = false;

  return {
    /** Resolves to false, and changes nothing, when the change has to wait for the next launch. */
    async applyIcon(iconChoice) {
      if (isRelaunchRequired) return false;
      const name = toNativeName(iconChoice);
      if (name === getAppIconName()) return true;

      await setAlternateAppIcon(name);
      // Android keeps reporting the icon that launched the app. A second change would disable
      // that one again, and leave two icons in the launcher.
      isRelaunchRequired = name !== getAppIconName();
      return true;
    },
  };
}
