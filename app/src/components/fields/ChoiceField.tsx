import type { ReactElement } from 'react';
import type { FieldValues } from 'react-hook-form';
import { Chips, type Option } from '../Chips';
import { Field, useField, type FieldProps } from './Field';

interface ChoiceFieldProps<Values extends FieldValues, Value> extends FieldProps<Values> {
  options: readonly Option<Value>[];
  onChosen?: (value: Value) => void;
}

export function ChoiceField<Values extends FieldValues, Value>(
  props: ChoiceFieldProps<Values, Value>,
): ReactElement {
  const { form, name, options, onChosen, ...captions } = props;
  const { value, change, error } = useField<Value, Values>(form, name, onChosen);
  return (
    <Field {...captions} error={error}>
      <Chips label={captions.label} options={options} value={value as Value} onChange={change} />
    </Field>
  );
}
