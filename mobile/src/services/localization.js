import { getLocales } from 'expo-localization';

export const localization = {
  /** Returns the device's BCP 47 language tags, most preferred first. */
  getLanguageTags: () => getLocales().map((locale) => locale.languageTag),
};
