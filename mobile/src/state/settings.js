import { useCallback } from 'react';
import { resolveLanguageTag } from '../lib/language.js';
import { useRuntime } from './runtime.js';
import { definePersistentStore, useStoreField } from './stores.js';

const getSettingsStore = definePersistentStore('settings', {
  theme: 'system',
  language: 'system',
  hasHaptics: true,
});

/** Applies the language and theme settings now and whenever they, or the device's, change. */
export function applySettings(runtime) {
  const { i18n, services } = runtime;
  const store = getSettingsStore(runtime);

  function applyCurrentSettings() {
    const { language, theme } = store.getState();
    const languageTag = resolveLanguageTag(language, services.localization.getLanguageTags());
    if (languageTag !== i18n.language) i18n.changeLanguage(languageTag);
    services.appearance.setTheme(theme);
  }

  applyCurrentSettings();
  store.subscribe(applyCurrentSettings);
  services.appState.subscribe(applyCurrentSettings);
}

/** Returns `[value, setValue]` for one setting. */
export const useSetting = (name) => useStoreField(getSettingsStore, name);

/** Returns `playHaptic(effect)`, which does nothing when haptics are switched off. */
export function usePlayHaptic() {
  const runtime = useRuntime();
  return useCallback(
    (effect) => {
      if (getSettingsStore(runtime).getState().hasHaptics) {
        runtime.services.haptics.playEffect(effect);
      }
    },
    [runtime],
  );
}
