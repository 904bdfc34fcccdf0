import type { ReactElement } from 'react';
import type { FieldValues } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';
import { colors, radius, shadows, space } from '@/theme';
import { Column } from '../Layout';
import { Tappable } from '../Tappable';
import { Text } from '../Text';
import { useField, type FieldProps } from './Field';

interface SwitchRowProps {
  label: string;
  hint?: string;
  value: boolean;
  onChange: (value: boolean) => void;
  disabled?: boolean;
}

/** The whole row is the switch. It is drawn here because the web's own does not mirror. */
export function SwitchRow({
  label,
  hint,
  value,
  onChange,
  disabled,
}: SwitchRowProps): ReactElement {
  return (
    <Tappable
      role="switch"
      label={label}
      aria-checked={value}
      disabled={disabled}
      onPress={() => onChange(!value)}
      style={styles.row}
    >
      <Column gap="none" grow>
        <Text variant="strong">{label}</Text>
        {hint ? <Text variant="detail">{hint}</Text> : null}
      </Column>
      <View style={[styles.track, value && styles.on]}>
        <View style={styles.thumb} />
      </View>
    </Tappable>
  );
}

export function SwitchField<Values extends FieldValues>({
  form,
  name,
  label,
  hint,
}: FieldProps<Values>): ReactElement {
  const { value, change, error } = useField<boolean, Values>(form, name);
  return <SwitchRow label={label} hint={error ?? hint} value={Boolean(value)} onChange={change} />;
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: space.md, paddingVertical: space.sm },
  track: {
    width: 48,
    padding: 3,
    borderRadius: radius.round,
    alignItems: 'flex-start',
    backgroundColor: colors.outline,
  },
  on: { alignItems: 'flex-end', backgroundColor: colors.brand },
  thumb: { ...shadows.low, width: 22, height: 22, borderRadius: 11, backgroundColor: colors.card },
});
