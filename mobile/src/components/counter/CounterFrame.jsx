import { useIsFocused } from 'expo-router';
import { useFullWindowRequest } from '../../state/detailPane.js';
import { useServices } from '../../state/runtime.js';
import { useTheme } from '../../theme/index.js';
import { Screen } from '../ui/Screen.jsx';

/** A CounterBoard's screen. While in front, it spans any hinge and keeps the display on. */
export function CounterFrame({ children }) {
  const { colors } = useTheme();
  const { keepAwake } = useServices();
  const isFocused = useIsFocused();
  useFullWindowRequest(isFocused);
  return (
    <Screen style={{ backgroundColor: colors.surfaceInset }}>
      {isFocused && <keepAwake.WakeLock />}
      {children}
    </Screen>
  );
}
