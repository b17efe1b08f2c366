import { openSettings } from 'expo-linking';
import { openBrowserAsync } from 'expo-web-browser';

export const links = {
  openWebPage: (url) => openBrowserAsync(url),
  openSystemSettings: () => openSettings(),
};
