import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { Platform } from 'react-native';

/** @param {{ value: Date, maximumDate: Date, onChange: (date: Date) => void }} props */
function Calendar({ onChange, ...pickerProps }) {
  return (
    <DateTimePicker
      mode="date"
      display="inline"
      onValueChange={(_event, date) => onChange(date)}
      {...pickerProps}
    />
  );
}

function openDialog({ value, maximumDate, onChange }) {
  DateTimePickerAndroid.open({
    mode: 'date',
    value,
    maximumDate,
    onValueChange: (_event, date) => onChange(date),
  });
}

/** Android picks a date in its own dialog. iOS supplies a calendar view, which the app presents. */
export const datePicker = Platform.select({ android: { openDialog }, ios: { Calendar } });
