import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { fireEvent, render, screen } from '@testing-library/react-native';
import { Platform } from 'react-native';
import { DateInput } from './DateInput';

test('the date picker opens on the chosen day, once, and gives the day that was tapped', () => {
  const onChange = jest.fn();
  const field = () => <DateInput label="Start" value="2027-04-30" onChange={onChange} />;
  render(field());
  fireEvent.press(screen.getByRole('button', { name: 'Start: 30 Apr 2027' }));
  screen.rerender(field());

  const dialogs = jest.mocked(DateTimePickerAndroid.open).mock.calls.flat();
  const calendars = screen.UNSAFE_queryAllByType(DateTimePicker).map(({ props }) => props);
  expect([dialogs.length, calendars.length]).toEqual(Platform.OS === 'ios' ? [0, 1] : [1, 0]);
  const [picker] = [...dialogs, ...calendars] as any[];
  expect(picker.value).toEqual(new Date(2027, 3, 30));
  picker.onValueChange({}, new Date(2027, 4, 1, 23, 30));
  expect(onChange).toHaveBeenCalledWith('2027-05-01');
});
