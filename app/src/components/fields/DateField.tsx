import type { Day } from '@housing/domain';
import type { ReactElement } from 'react';
import type { FieldValues } from 'react-hook-form';
import { DateInput } from './DateInput';
import { Field, useField, type FieldProps } from './Field';

export { DateInput };

interface DateFieldProps<Values extends FieldValues> extends FieldProps<Values> {
  min?: Day;
  max?: Day;
}

export function DateField<Values extends FieldValues>({
  form,
  name,
  min,
  max,
  ...captions
}: DateFieldProps<Values>): ReactElement {
  const { value, change, error } = useField<Day, Values>(form, name);
  return (
    <Field {...captions} error={error}>
      <DateInput
        label={captions.label}
        value={value ?? ''}
        onChange={change}
        min={min}
        max={max}
        isWrong={Boolean(error)}
      />
    </Field>
  );
}
