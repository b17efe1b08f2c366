import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useFormatters } from '../../i18n/useFormatters.js';
import { STATS_PERIODS } from '../../lib/plays/stats.js';
import { spacing } from '../../theme/index.js';
import { IconButton } from '../ui/IconButton.jsx';
import { SegmentedControl } from '../ui/SegmentedControl.jsx';
import { Text } from '../ui/Text.jsx';

/** Chooses `{ period, offset }`, where `offset` counts months or years from the current one. */
export function PeriodPicker({ selection: { period, offset }, range, onChange }) {
  const { t } = useTranslation();
  const { formatDate } = useFormatters();
  return (
    <View style={styles.picker}>
      <SegmentedControl
        label={t('stats.periodLabel')}
        options={STATS_PERIODS.map((value) => ({ value, label: t(`stats.period.${value}`) }))}
        value={period}
        onChange={(value) => onChange({ period: value, offset: 0 })}
      />
      {range && (
        <View style={styles.stepper}>
          <IconButton
            icon="chevron-back"
            variant="plain"
            label={t('stats.earlier')}
            onPress={() => onChange({ period, offset: offset - 1 })}
          />
          <Text aria-live="polite" variant="bodyStrong" align="center" style={styles.name}>
            {period === 'month'
              ? formatDate(range.startDate, 'monthYear')
              : range.startDate.slice(0, 4)}
          </Text>
          <IconButton
            icon="chevron-forward"
            variant="plain"
            label={t('stats.later')}
            disabled={offset === 0}
            onPress={() => onChange({ period, offset: offset + 1 })}
          />
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  picker: { paddingHorizontal: spacing.screen, paddingBottom: spacing.md },
  stepper: {
    flexDirection: 'row',
    alignItems: 'center',
    marginTop: spacing.xs,
    marginBottom: -spacing.sm,
  },
  name: { flex: 1 },
});
