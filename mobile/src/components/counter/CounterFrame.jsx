import { useIsFocused } from 'expo-router';
import { useServices } from '../../state/runtime.js';
import { useTheme } from '../../theme/index.js';
import { Screen } from '../ui/Screen.jsx';

/** The screen around a CounterBoard. The display stays on while it is in front. */
export function CounterFrame({ children }) {
  const { colors } = useTheme();
  const { keepAwake } = useServices();
  const isFocused = useIsFocused();
  return (
    <Screen style={{ backgroundColor: colors.surfaceInset }}>
      {isFocused && <keepAwake.WakeLock />}
      {children}
    </Screen>
  );
}
