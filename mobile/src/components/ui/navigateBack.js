import { router } from 'expo-router';

/** Returns to the previous screen, or to the first tab when a link opened this screen. */
export function navigateBack() {
  if (router.canGoBack()) router.back();
  else router.replace('/');
}
