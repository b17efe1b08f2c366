import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { spacing } from '../../theme/index.js';
import { Text } from '../ui/Text.jsx';
import { useIsNarrow } from '../ui/useIsNarrow.js';
import { ProArt } from './ProArt.jsx';

export function ProHero({ icon, title, message }) {
  const { t } = useTranslation();
  const isNarrow = useIsNarrow();
  return (
    <View style={styles.hero}>
      {!isNarrow && <ProArt icon={icon} />}
      <Text variant="label" color="highlight" align="center" style={styles.productName}>
        {t('pro.title')}
      </Text>
      <Text role="heading" variant="screenTitle" align="center">
        {title}
      </Text>
      <Text color="textSecondary" align="center">
        {message}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  hero: { gap: spacing.xs, marginVertical: spacing.sm },
  productName: { letterSpacing: 1.5, textTransform: 'uppercase' },
});
