import { DefaultTheme, Stack, ThemeProvider } from 'expo-router';
import { StatusBar } from 'expo-status-bar';
import { useMemo } from 'react';
import { useReducedMotion } from 'react-native-reanimated';
import { useTheme } from '../../theme/index.js';

/** No route is a native modal, which would cover the sheets and the toasts. */
export function RootStack() {
  const { colors, isDark } = useTheme();
  const isMotionReduced = useReducedMotion();
  // The navigator's own background shows between two screens during a transition.
  const navigationTheme = useMemo(
    () => ({
      ...DefaultTheme,
      dark: isDark,
      colors: { ...DefaultTheme.colors, background: colors.background },
    }),
    [colors.background, isDark],
  );

  return (
    <ThemeProvider value={navigationTheme}>
      <StatusBar style={isDark ? 'light' : 'dark'} />
      <Stack
        screenOptions={{
          headerShown: false,
          animation: isMotionReduced ? 'none' : 'default',
        }}
      />
    </ThemeProvider>
  );
}
