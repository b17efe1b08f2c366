import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useFormatters } from '../../i18n/useFormatters.js';
import { computeMonthlyPrice } from '../../lib/plans.js';
import { createThemedStyles, radii, spacing } from '../../theme/index.js';
import { Card } from '../ui/Card.jsx';
import { Icon } from '../ui/Icon.jsx';
import { Text } from '../ui/Text.jsx';

export function PlanCard({ plan, savingPercent, isSelected, onPress }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const { formatPrice } = useFormatters();
  const monthlyPrice = formatPrice(computeMonthlyPrice(plan), plan.currency);

  return (
    <Card
      role="radio"
      aria-checked={isSelected}
      onPress={onPress}
      style={[styles.card, isSelected && styles.selected]}
    >
      <View style={styles.header}>
        <Text variant="label">{t(`pro.plans.${plan.id}.name`)}</Text>
        <Icon
          name={isSelected ? 'checkmark-circle' : 'ellipse-outline'}
          size={22}
          color={isSelected ? 'primary' : 'textSecondary'}
        />
      </View>
      <Text variant="numeral">{formatPrice(plan.price, plan.currency)}</Text>
      <Text variant="caption" color="textSecondary">
        {t(`pro.plans.${plan.id}.detail`, { monthlyPrice })}
      </Text>
      {savingPercent > 0 && (
        <View style={styles.saving}>
          <Text variant="caption" color="background" maxFontSizeMultiplier={1.3}>
            {t('pro.saving', { percent: savingPercent })}
          </Text>
        </View>
      )}
    </Card>
  );
}

const useStyles = createThemedStyles((colors) => ({
  card: { flexGrow: 1, minWidth: '46%', paddingVertical: spacing.md, borderWidth: 2 },
  selected: { borderColor: colors.primary, backgroundColor: colors.primarySubtle },
  header: { flexDirection: 'row', alignItems: 'center', justifyContent: 'space-between' },
  saving: {
    position: 'absolute',
    top: -spacing.md,
    left: spacing.md,
    paddingHorizontal: spacing.sm,
    paddingVertical: 2,
    borderRadius: radii.pill,
    backgroundColor: colors.highlight,
  },
}));
