import { QueryClientProvider } from '@tanstack/react-query';
import { I18nextProvider } from 'react-i18next';
import { useColorScheme } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { KeyboardProvider } from 'react-native-keyboard-controller';
import { useRuntime } from '../../state/runtime.js';
import { useSetting } from '../../state/settings.js';
import { darkTheme, lightTheme, ThemeContext } from '../../theme/index.js';

export function AppProviders({ children }) {
  const { i18n, queryClient } = useRuntime();
  const [themeSetting] = useSetting('theme');
  const systemScheme = useColorScheme();
  const scheme = themeSetting === 'system' ? systemScheme : themeSetting;

  return (
    <GestureHandlerRootView>
      <KeyboardProvider>
        <QueryClientProvider client={queryClient}>
          <I18nextProvider i18n={i18n}>
            <ThemeContext value={scheme === 'light' ? lightTheme : darkTheme}>
              {children}
            </ThemeContext>
          </I18nextProvider>
        </QueryClientProvider>
      </KeyboardProvider>
    </GestureHandlerRootView>
  );
}
