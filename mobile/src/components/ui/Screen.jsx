import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { createThemedStyles } from '../../theme/index.js';

/**
 * Fills the route and keeps its content clear of the system bars.
 * @param {{ isTab?: boolean }} props True above the tab bar, which has the bottom inset itself.
 */
export function Screen({ isTab = false, style, children }) {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const insetPadding = {
    paddingTop: insets.top,
    paddingRight: insets.right,
    paddingBottom: isTab ? 0 : insets.bottom,
    paddingLeft: insets.left,
  };
  return <View style={[styles.screen, insetPadding, style]}>{children}</View>;
}

const useStyles = createThemedStyles((colors) => ({
  screen: { flex: 1, backgroundColor: colors.background },
}));
