import { Stack } from 'expo-router';
import { StatusBar } from 'expo-status-bar';
import { useReducedMotion } from 'react-native-reanimated';
import { useTheme } from '../../theme/index.js';

/** No route is a native modal, which would cover the sheets and the toasts. */
export function RootStack() {
  const { colors, isDark } = useTheme();
  const isMotionReduced = useReducedMotion();
  return (
    <>
      <StatusBar style={isDark ? 'light' : 'dark'} />
      <Stack
        screenOptions={{
          headerShown: false,
          animation: isMotionReduced ? 'none' : 'default',
          contentStyle: { backgroundColor: colors.background },
        }}
      />
    </>
  );
}
