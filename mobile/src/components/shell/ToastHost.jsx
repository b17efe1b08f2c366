import { View } from 'react-native';
import { useKeyboardState } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import Toast from 'react-native-toast-message';
import {
  createThemedStyles,
  darkTheme,
  lightTheme,
  radii,
  shadows,
  sizes,
  spacing,
  ThemeContext,
  useTheme,
} from '../../theme/index.js';
import { usePane } from '../panes/paneContexts.js';
import { Button } from '../ui/Button.jsx';
import { Icon } from '../ui/Icon.jsx';
import { Text } from '../ui/Text.jsx';
import { useAnnouncement } from '../ui/useAnnouncement.js';

const TONE_ICONS = { success: 'checkmark-circle', danger: 'alert-circle' };

// Clears the composer or the button that sits on the tab bar or the keyboard.
const CONTROL_CLEARANCE = sizes.button + spacing.xxxl;

function ToastMessage({ message, tone, action }) {
  const styles = useStyles();
  useAnnouncement(message);

  function handleActionPress() {
    Toast.hide();
    action.onPress();
  }

  return (
    <View role="alert" style={styles.toast}>
      <Icon name={TONE_ICONS[tone]} color={tone} />
      <Text variant="label" style={styles.message}>
        {message}
      </Text>
      {action && (
        <Button variant="plain" isCompact label={action.label} onPress={handleActionPress} />
      )}
    </View>
  );
}

const TOAST_CONFIG = {
  message: ({ isVisible, props }) => isVisible && <ToastMessage {...props} />,
};

/** Draws the messages of the `toast` service, in the opposite theme so that they stand out. */
export function ToastHost() {
  const insets = useSafeAreaInsets();
  const { isAboveHinge, isWide } = usePane();
  const { isDark } = useTheme();
  // The library's own keyboard avoidance is for iOS only.
  const keyboardHeight = useKeyboardState(({ isVisible, height }) => (isVisible ? height : 0));
  const tabBarHeight = insets.bottom + (isWide ? 0 : sizes.tabBar);
  const coveredHeight = Math.max(tabBarHeight, isAboveHinge ? 0 : keyboardHeight);
  return (
    <ThemeContext value={isDark ? lightTheme : darkTheme}>
      <Toast
        config={TOAST_CONFIG}
        type="message"
        position="bottom"
        bottomOffset={coveredHeight + CONTROL_CLEARANCE}
        avoidKeyboard={false}
      />
    </ThemeContext>
  );
}

const useStyles = createThemedStyles((colors) => ({
  toast: {
    flexDirection: 'row',
    alignItems: 'center',
    minHeight: sizes.touchTarget,
    maxWidth: '90%',
    paddingLeft: spacing.lg,
    borderRadius: radii.card,
    borderWidth: 1,
    borderColor: colors.textSecondary,
    backgroundColor: colors.surface,
    boxShadow: shadows.floating,
  },
  message: { flexShrink: 1, padding: spacing.md, paddingRight: spacing.lg },
}));
