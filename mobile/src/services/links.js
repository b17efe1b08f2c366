import { openSettings } from 'expo-linking';
import { openAuthSessionAsync, openBrowserAsync } from 'expo-web-browser';

export const links = {
  openWebPage: (url) => openBrowserAsync(url),
  openSystemSettings: () => openSettings(),

  /** Shows `url` until it redirects to `returnUrl`. Resolves to that redirect, or null if closed. */
  async openWebSession(url, returnUrl) {
    // An ephemeral session spares the user iOS's prompt about signing in.
    const result = await openAuthSessionAsync(url, returnUrl, { preferEphemeralSession: true });
    return result.type === 'success' ? result.url : null;
  },
};
