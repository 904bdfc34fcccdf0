import { useState, type CSSProperties, type ReactElement } from 'react';
import { View } from 'react-native';
import { format, t } from '@/i18n';
import { colors, inputType } from '@/theme';
import { Icon } from '../Icon';
import { Text } from '../Text';
import type { DateInputProps } from './DateInput';
import { boxLook } from './Input';

const overlay: CSSProperties = {
  ...inputType,
  position: 'absolute',
  inset: '2px 10px',
  border: 0,
  outline: 0,
  color: colors.text,
  background: colors.card,
};

/** The browser's own input, which shows only while in use: at rest the day reads as elsewhere. */
export function DateInput(props: DateInputProps): ReactElement {
  const { label, value, onChange, isWrong, ...range } = props;
  const [isFocused, setIsFocused] = useState(false);
  return (
    <View style={boxLook(isWrong, isFocused)}>
      <Text aria-hidden ink={value ? 'main' : 'third'} grow>
        {/^\d{4}-/.test(value) ? format.day(value) : value || t('common.choose')}
      </Text>
      <Icon name="calendar-outline" size={18} ink="third" />
      <input
        type="date"
        aria-label={label}
        aria-invalid={isWrong}
        value={value}
        {...range}
        onChange={({ target }) => onChange(target.value)}
        onClick={({ currentTarget }) => currentTarget.showPicker()}
        onFocus={() => setIsFocused(true)}
        onBlur={() => setIsFocused(false)}
        style={{ ...overlay, opacity: isFocused ? 1 : 0 }}
      />
    </View>
  );
}
