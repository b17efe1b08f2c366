import { render } from '@testing-library/react-native';
import { datePicker } from '../../src/services/datePicker.jsx';

const mockShowPicker = jest.fn(() => null);
jest.mock('@react-native-community/datetimepicker', () => ({
  __esModule: true,
  default: (props) => mockShowPicker(props),
  DateTimePickerAndroid: { open: (props) => mockShowPicker(props) },
}));

test('limits the system picker to maximumDate and reports the chosen date', () => {
  const { Calendar, openDialog = (props) => render(<Calendar {...props} />) } = datePicker;
  const [chosenDate, maximumDate] = [new Date(2027, 0, 2), new Date(2027, 0, 9)];
  const onChange = jest.fn();

  openDialog({ value: maximumDate, maximumDate, onChange });
  const [pickerProps] = mockShowPicker.mock.lastCall;
  pickerProps.onValueChange({}, chosenDate);

  expect(pickerProps).toMatchObject({ mode: 'date', maximumDate });
  expect(onChange).toHaveBeenCalledWith(chosenDate);
});
