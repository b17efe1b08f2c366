import { zodResolver } from '@hookform/resolvers/zod';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useFormatters } from '../../i18n/useFormatters.js';
import { durationRangeSchema } from '../../lib/plays/playList.js';
import { spacing } from '../../theme/index.js';
import { FormTextField } from '../playForm/FormTextField.jsx';
import { Button } from '../ui/Button.jsx';
import { Chip } from '../ui/Chip.jsx';
import { Sheet } from '../ui/Sheet.jsx';
import { useIsLargeText } from '../ui/useIsLargeText.js';
import { useSheet } from '../ui/useSheet.js';
import { FilterChip } from './FilterChip.jsx';

const EMPTY_RANGE = { minDurationMin: null, maxDurationMin: null };
const PRESET_RANGES = [
  { minDurationMin: null, maxDurationMin: 30 },
  { minDurationMin: 30, maxDurationMin: 60 },
  { minDurationMin: 60, maxDurationMin: 120 },
  { minDurationMin: 120, maxDurationMin: null },
];

const useCellStyle = () => (useIsLargeText() ? styles.fullCell : styles.halfCell);

function RangeForm({ range, onSubmit }) {
  const cellStyle = useCellStyle();
  const { t } = useTranslation();
  const { control, handleSubmit } = useForm({
    defaultValues: {
      minDurationMin: String(range.minDurationMin ?? ''),
      maxDurationMin: String(range.maxDurationMin ?? ''),
    },
    resolver: zodResolver(durationRangeSchema),
  });
  return (
    <>
      <View style={styles.row}>
        {Object.keys(EMPTY_RANGE).map((name) => (
          <View key={name} style={cellStyle}>
            <FormTextField
              control={control}
              name={name}
              label={t(`plays.durationBound.${name}`)}
              keyboardType="number-pad"
              maxLength={4}
            />
          </View>
        ))}
      </View>
      <Button label={t('plays.showPlays')} onPress={handleSubmit((values) => onSubmit(values))} />
    </>
  );
}

export function DurationFilter({ range, onChange }) {
  const { t } = useTranslation();
  const { formatDuration } = useFormatters();
  const sheet = useSheet();
  const cellStyle = useCellStyle();

  function describeRange({ minDurationMin, maxDurationMin }) {
    const min = minDurationMin && formatDuration(minDurationMin);
    const max = maxDurationMin && formatDuration(maxDurationMin);
    if (min && max) return t('plays.filter.between', { min, max });
    if (min) return t('plays.filter.atLeast', { min });
    return max && t('plays.filter.atMost', { max });
  }

  function selectRange(selectedRange) {
    sheet.close();
    onChange(selectedRange);
  }

  const selectedLabel = describeRange(range);
  return (
    <>
      <FilterChip label={t('plays.field.duration')} value={selectedLabel} onPress={sheet.open} />
      <Sheet {...sheet.props} title={t('plays.field.duration')}>
        <View role="radiogroup" style={styles.row}>
          {PRESET_RANGES.map((preset) => (
            <Chip
              key={describeRange(preset)}
              role="radio"
              label={describeRange(preset)}
              isSelected={describeRange(preset) === selectedLabel}
              onPress={() => selectRange(preset)}
              style={[cellStyle, styles.preset]}
            />
          ))}
        </View>
        <RangeForm range={range} onSubmit={selectRange} />
        {selectedLabel && (
          <Button
            variant="plain"
            label={t('plays.filter.clear')}
            onPress={() => selectRange(EMPTY_RANGE)}
          />
        )}
      </Sheet>
    </>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
  preset: { flexBasis: 'auto', minWidth: '45%' },
  halfCell: { flexGrow: 1, flexBasis: '45%' },
  fullCell: { width: '100%', maxWidth: '100%' },
});
