import type { ReactElement } from 'react';
import type { FieldValues } from 'react-hook-form';
import type { TextInputProps } from 'react-native';
import { Text } from '../Text';
import { Field, useField, type FieldProps } from './Field';
import { Input } from './Input';

const verbatim = { leftToRight: true, autoCorrect: false } as const;

const kinds = {
  text: {},
  name: { autoCapitalize: 'words', autoCorrect: false },
  multiline: { multiline: true },
  number: { ...verbatim, inputMode: 'numeric' },
  decimal: { ...verbatim, inputMode: 'decimal' },
  phone: { ...verbatim, inputMode: 'tel', placeholder: '05XXXXXXXX' },
  email: { ...verbatim, inputMode: 'email', autoCapitalize: 'none' },
  code: { ...verbatim, autoCapitalize: 'characters' },
} as const;

interface TextFieldProps<Values extends FieldValues>
  extends
    FieldProps<Values>,
    Pick<TextInputProps, 'placeholder' | 'autoFocus' | 'autoComplete' | 'editable'> {
  /** Chooses the keypad. The value is always the text as typed, which the schema reads. */
  kind?: keyof typeof kinds;
  unit?: string;
  /** The keyboard's return key submits the form. */
  submits?: boolean;
}

export function TextField<Values extends FieldValues>(props: TextFieldProps<Values>): ReactElement {
  const { form, name, label, hint, optional, kind = 'text', unit, submits, ...input } = props;
  const { value, change, error, focusRef } = useField<string | number, Values>(form, name);
  return (
    <Field label={label} hint={hint} optional={optional} error={error}>
      <Input
        {...kinds[kind]}
        {...input}
        ref={focusRef}
        aria-label={label}
        value={String(value ?? '')}
        onChangeText={change}
        onSubmitEditing={submits ? form.submit : undefined}
        isWrong={Boolean(error)}
        after={
          unit ? (
            <Text variant="label" ink="brand">
              {unit}
            </Text>
          ) : null
        }
      />
    </Field>
  );
}
