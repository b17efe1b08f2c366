import { parseISO } from 'date-fns/parseISO';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { useFormatters } from '../../i18n/useFormatters.js';
import { formatCalendarDate, shiftCalendarDate } from '../../lib/calendarDate.js';
import { useServices } from '../../state/runtime.js';
import { useToday } from '../../state/useToday.js';
import { useTheme } from '../../theme/index.js';
import { Button } from '../ui/Button.jsx';
import { Chip } from '../ui/Chip.jsx';
import { ChipRow } from '../ui/ChipRow.jsx';
import { Sheet } from '../ui/Sheet.jsx';
import { useSheet } from '../ui/useSheet.js';
import { FieldGroup } from './FieldGroup.jsx';

const CALENDAR_STYLE = { alignSelf: 'center' };

export function DateField({ control }) {
  const { t, i18n } = useTranslation();
  const { colors } = useTheme();
  const { formatDate } = useFormatters();
  const { Calendar, openDialog } = useServices().datePicker;
  const { field, fieldState } = useController({ control, name: 'playedAt' });
  const calendarSheet = useSheet();
  const today = useToday();

  const shortcuts = [
    { date: today, label: t('plays.day.today') },
    { date: shiftCalendarDate(today, -1), label: t('plays.day.yesterday') },
  ];
  const isOtherDate = field.value !== null && shortcuts.every(({ date }) => date !== field.value);
  const pickerProps = {
    value: parseISO(field.value ?? today),
    maximumDate: parseISO(today),
    onChange: (date) => field.onChange(formatCalendarDate(date)),
  };

  return (
    <FieldGroup label={t('plays.field.date')} error={t(fieldState.error?.message)}>
      <ChipRow isInsideMargin>
        {shortcuts.map(({ date, label }) => (
          <Chip
            key={date}
            role="radio"
            label={label}
            isSelected={date === field.value}
            onPress={() => field.onChange(date)}
          />
        ))}
        <Chip
          icon="calendar-outline"
          label={isOtherDate ? formatDate(field.value) : t('plays.form.otherDate')}
          isSelected={isOtherDate}
          onPress={Calendar ? calendarSheet.open : () => openDialog(pickerProps)}
        />
      </ChipRow>
      {Calendar && (
        <Sheet {...calendarSheet.props} title={t('plays.field.date')}>
          <Calendar
            {...pickerProps}
            accessibilityLabel={t('plays.field.date')}
            locale={i18n.language}
            accentColor={colors.primary}
            style={CALENDAR_STYLE}
          />
          <Button label={t('common.done')} onPress={calendarSheet.close} />
        </Sheet>
      )}
    </FieldGroup>
  );
}
