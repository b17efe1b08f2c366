import { StyleSheet, View } from 'react-native';
import { sizes, spacing } from '../../theme/index.js';
import { useIsPaneWide } from '../panes/paneContexts.js';
import { BackButton } from './BackButton.jsx';
import { Text } from './Text.jsx';

/** The screen's title, with a back button unless `isTab`. `children` are its actions. */
export function ScreenHeader({ title, subtitle, isTab = false, onBack, children }) {
  const isWide = useIsPaneWide();
  return (
    <View style={[styles.header, isWide && styles.compactHeader]}>
      {!isTab && <BackButton onPress={onBack} />}
      <View style={styles.titles}>
        <Text
          role="heading"
          variant={isTab ? 'screenTitle' : 'sectionTitle'}
          maxFontSizeMultiplier={1.3}
          numberOfLines={2}
        >
          {title}
        </Text>
        {Boolean(subtitle) && (
          <Text variant="caption" color="textSecondary" numberOfLines={2}>
            {subtitle}
          </Text>
        )}
      </View>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    minHeight: sizes.touchTarget + 2 * spacing.md,
    paddingHorizontal: spacing.screen,
    paddingVertical: spacing.md,
  },
  compactHeader: { minHeight: sizes.touchTarget + 2 * spacing.xs, paddingVertical: spacing.xs },
  titles: { flex: 1 },
});
