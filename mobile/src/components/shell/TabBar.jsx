import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useKeyboardState } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { createThemedStyles, radii, shadows, sizes, spacing } from '../../theme/index.js';
import { Icon } from '../ui/Icon.jsx';
import { PressableScale } from '../ui/PressableScale.jsx';
import { Text } from '../ui/Text.jsx';

export const TABS = {
  index: { labelKey: 'common.tabs.ask', icon: 'chatbubble-ellipses' },
  table: { labelKey: 'common.tabs.table', icon: 'heart' },
  log: { labelKey: 'common.tabs.log', icon: 'journal' },
  discover: { labelKey: 'common.tabs.discover', icon: 'compass' },
  profile: { labelKey: 'common.tabs.profile', icon: 'person' },
};

function Tab({ labelKey, icon, isSelected, onPress }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const color = isSelected ? 'primary' : 'textSecondary';
  return (
    <PressableScale
      role="tab"
      aria-label={t(labelKey)}
      aria-selected={isSelected}
      // Five labels cannot grow with the text size, so iOS magnifies one on a long press.
      accessibilityShowsLargeContentViewer
      accessibilityLargeContentTitle={t(labelKey)}
      onPress={onPress}
      style={styles.tab}
    >
      <Icon
        name={isSelected ? icon : `${icon}-outline`}
        size={22}
        color={color}
        allowFontScaling={false}
      />
      <Text variant="caption" color={color} maxFontSizeMultiplier={1.1} style={styles.label}>
        {t(labelKey)}
      </Text>
      <View style={[styles.indicator, isSelected && styles.selectedIndicator]} />
    </PressableScale>
  );
}

function TabPill({ state, navigation, style }) {
  const styles = useStyles();

  function selectTab(route) {
    const event = navigation.emit({ type: 'tabPress', target: route.key, canPreventDefault: true });
    if (!event.defaultPrevented) navigation.navigate(route.name);
  }

  return (
    <View role="tablist" style={[styles.pill, style]}>
      {state.routes.map((route, index) => (
        <Tab
          key={route.key}
          {...TABS[route.name]}
          isSelected={index === state.index}
          onPress={() => selectTab(route)}
        />
      ))}
    </View>
  );
}

/** The floating pill. `children` sit above it, and the keyboard hides both. */
export function TabBar({ state, navigation, children }) {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const isKeyboardVisible = useKeyboardState((keyboard) => keyboard.isVisible);

  // The inset gives tab screens the same bottom edge as other screens above the keyboard.
  const paddingBottom = isKeyboardVisible ? insets.bottom : Math.max(insets.bottom, spacing.md);
  return (
    <View style={[styles.backdrop, { paddingBottom }]}>
      {/* Unmounting `children` would close their sheets, one of which has a search field. */}
      <View style={[styles.bar, isKeyboardVisible && styles.hidden]}>
        {children}
        <TabPill state={state} navigation={navigation} style={styles.horizontalPill} />
      </View>
    </View>
  );
}

/** The same pill at the left edge, for a pane that is too short for a TabBar. */
export function TabRail({ state, navigation }) {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  return (
    <View style={[styles.rail, { paddingTop: insets.top, paddingLeft: insets.left }]}>
      <TabPill state={state} navigation={navigation} style={styles.verticalPill} />
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  bar: {
    gap: spacing.sm,
    paddingTop: spacing.xs,
    paddingHorizontal: spacing.md,
  },
  hidden: { display: 'none' },
  backdrop: { backgroundColor: colors.background },
  rail: { zIndex: 1, backgroundColor: colors.background },
  horizontalPill: { flexDirection: 'row', height: sizes.tabBar, paddingHorizontal: spacing.sm },
  verticalPill: {
    flex: 1,
    minWidth: sizes.tabBar,
    marginVertical: spacing.sm,
    marginLeft: spacing.md,
    padding: spacing.sm,
  },
  pill: {
    borderRadius: radii.pill,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.background,
    boxShadow: shadows.floating,
  },
  tab: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    minWidth: sizes.touchTarget,
    paddingTop: spacing.xs,
  },
  label: { fontSize: 11, lineHeight: 18 },
  indicator: { width: 16, height: 3, borderRadius: radii.pill },
  selectedIndicator: { backgroundColor: colors.primary },
}));
