import { Dimensions } from 'react-native';

/** Lets Playwright change the system language and `fontScale` while a screen stays open. */
export function exposeSystemSettings(runtime) {
  let fontScale = 1;
  // A browser always reports 1. This listener precedes those of the components.
  Dimensions.addEventListener('change', ({ window }) => Object.assign(window, { fontScale }));

  globalThis.quibbleApplySystemSettings = async (settings) => {
    fontScale = settings.fontScale;
    visualViewport.dispatchEvent(new Event('resize'));
    if (settings.languageTag !== runtime.i18n.language) {
      await runtime.i18n.changeLanguage(settings.languageTag);
    }
  };
}
