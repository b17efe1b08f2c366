import { parseISO } from 'date-fns/parseISO';
import { formatCalendarDate } from '../../src/lib/calendarDate.js';

function Calendar({ value, maximumDate, onChange, accessibilityLabel }) {
  return (
    <input
      type="date"
      aria-label={accessibilityLabel}
      defaultValue={formatCalendarDate(value)}
      max={formatCalendarDate(maximumDate)}
      onChange={({ target }) => target.value && onChange(parseISO(target.value))}
      style={{ padding: 14, borderRadius: 14, border: '1px solid gray', font: '16px sans-serif' }}
    />
  );
}

export const browserDatePicker = { Calendar };
