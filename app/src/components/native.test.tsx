import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { BackHandler, Platform } from 'react-native';
import { PaperProvider } from 'react-native-paper';
import { DateInput, Sheet, Text, UnderSheets } from '.';

test('a sheet hides the screen from screen readers, and the back button closes it', async () => {
  const listen = jest.spyOn(BackHandler, 'addEventListener');
  const onClose = jest.fn();
  const page = (open: boolean) => (
    <PaperProvider>
      <UnderSheets>
        <Text>beneath</Text>
        <Sheet open={open} title="Filters" onClose={onClose} />
      </UnderSheets>
    </PaperProvider>
  );
  render(page(true));
  await screen.findByRole('heading', { name: 'Filters' });
  expect(screen.queryByText('beneath')).toBeNull();

  act(() => expect((listen.mock.lastCall![1] as () => boolean)()).toBe(true));
  expect(onClose).toHaveBeenCalledTimes(1);
  screen.rerender(page(false));
  expect(await screen.findByText('beneath')).toBeOnTheScreen();
});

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
