import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { spacing } from '../../theme/index.js';
import { Card } from '../ui/Card.jsx';
import { Icon } from '../ui/Icon.jsx';
import { Text } from '../ui/Text.jsx';
import { BENEFIT_ICONS } from './benefits.js';

const MIN_COLUMN_WIDTH = 90;

/** Names `benefits` in three columns, or in fewer on a narrow screen and with large text. */
export function BenefitGrid({ benefits }) {
  const { t } = useTranslation();
  const flexBasis = MIN_COLUMN_WIDTH * useWindowDimensions().fontScale;

  return (
    <Card role="list" style={styles.grid}>
      {benefits.map((benefit) => (
        <View key={benefit} role="listitem" style={[styles.benefit, { flexBasis }]}>
          <Icon name={BENEFIT_ICONS[benefit]} size={24} color="highlight" />
          <Text variant="caption" align="center">
            {t(`pro.benefits.${benefit}.name`)}
          </Text>
        </View>
      ))}
    </Card>
  );
}

const styles = StyleSheet.create({
  grid: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    rowGap: spacing.lg,
    paddingHorizontal: spacing.sm,
  },
  benefit: { flexGrow: 1, flexShrink: 1, alignItems: 'center', gap: spacing.xs, minWidth: '30%' },
});
