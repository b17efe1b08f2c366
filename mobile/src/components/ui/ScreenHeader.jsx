import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { sizes, spacing } from '../../theme/index.js';
import { IconButton } from './IconButton.jsx';
import { navigateBack } from './navigateBack.js';
import { Text } from './Text.jsx';

/** The screen's title, with a back button unless `isTab`. `children` are its actions. */
export function ScreenHeader({ title, isTab = false, onBack = navigateBack, children }) {
  const { t } = useTranslation();
  return (
    <View style={styles.header}>
      {!isTab && <IconButton icon="chevron-back" label={t('common.back')} onPress={onBack} />}
      <Text
        role="heading"
        variant={isTab ? 'screenTitle' : 'sectionTitle'}
        maxFontSizeMultiplier={1.3}
        numberOfLines={2}
        style={styles.title}
      >
        {title}
      </Text>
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
  title: { flex: 1 },
});
