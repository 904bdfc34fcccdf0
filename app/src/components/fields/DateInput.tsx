import { fromLocalDate, toLocalDate, type Day } from '@housing/domain';
import DateTimePicker from '@react-native-community/datetimepicker';
import { useState, type ReactElement } from 'react';
import { Platform } from 'react-native';
import { useToday } from '@/hooks';
import { format, language } from '@/i18n';
import { colors } from '@/theme';
import { PickerButton } from './PickerButton';

interface DateInputProps {
  label: string;
  /** Empty until a day is chosen. */
  value: Day;
  onChange: (day: Day) => void;
  min?: Day;
  max?: Day;
  isWrong?: boolean;
}

/** Android shows its date dialog, and iOS a calendar under the field. */
export function DateInput({
  label,
  value,
  onChange,
  min,
  max,
  isWrong,
}: DateInputProps): ReactElement {
  const [isOpen, setIsOpen] = useState(false);
  const today = useToday();
  const toggle = (): void => {
    // The iOS calendar reports changes only, so the day that it opens on counts as chosen.
    if (!value && Platform.OS === 'ios') onChange(min ?? today);
    setIsOpen(!isOpen);
  };
  return (
    <>
      <PickerButton
        label={label}
        text={value ? format.day(value) : undefined}
        icon="calendar-outline"
        isWrong={isWrong}
        onPress={toggle}
      />
      {isOpen && (
        <DateTimePicker
          mode="date"
          display={Platform.OS === 'ios' ? 'inline' : 'default'}
          locale={`${language}@calendar=gregorian;numbers=latn`}
          accentColor={colors.brand}
          value={toLocalDate(value || (min ?? today))}
          minimumDate={min ? toLocalDate(min) : undefined}
          maximumDate={max ? toLocalDate(max) : undefined}
          onDismiss={() => setIsOpen(false)}
          onValueChange={(_, date) => {
            if (Platform.OS === 'android') setIsOpen(false);
            onChange(fromLocalDate(date));
          }}
        />
      )}
    </>
  );
}
