import { fromLocalDate, toLocalDate, type Day } from '@housing/domain';
import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { useState, type ReactElement } from 'react';
import { Platform } from 'react-native';
import { useToday } from '@/hooks';
import { format, language } from '@/i18n';
import { colors } from '@/theme';
import { PickerButton } from './PickerButton';

export interface DateInputProps {
  label: string;
  /** Empty until a day is chosen. */
  value: Day;
  onChange: (day: Day) => void;
  min?: Day;
  max?: Day;
  isWrong?: boolean;
}

/** Android shows its date dialog, and iOS a calendar under the field. */
export function DateInput({ value, onChange, min, max, ...box }: DateInputProps): ReactElement {
  const [isOpen, setIsOpen] = useState(false);
  const today = useToday();
  const shownDay = value || (min ?? today);
  const calendar = {
    mode: 'date',
    value: toLocalDate(shownDay),
    minimumDate: min ? toLocalDate(min) : undefined,
    maximumDate: max ? toLocalDate(max) : undefined,
    onValueChange: (_: unknown, date: Date) => onChange(fromLocalDate(date)),
  } as const;
  const open = (): void => {
    // As a component, the dialog would return to its first day whenever the screen is redrawn.
    if (Platform.OS === 'android') return DateTimePickerAndroid.open(calendar);
    // The iOS calendar reports changes only, so the day that it opens on counts as chosen.
    if (!value) onChange(shownDay);
    setIsOpen(!isOpen);
  };
  return (
    <>
      <PickerButton
        {...box}
        text={value ? format.day(value) : undefined}
        icon="calendar-outline"
        onPress={open}
      />
      {isOpen && (
        <DateTimePicker
          {...calendar}
          display="inline"
          locale={`${language}@calendar=gregorian;numbers=latn`}
          accentColor={colors.brand}
        />
      )}
    </>
  );
}
