import { useEffect, type ReactElement, type ReactNode } from 'react';
import { useController, type FieldValues, type Path } from 'react-hook-form';
import type { CallForm } from '@/hooks';
import { t } from '@/i18n';
import { Column, Row } from '../Layout';
import { Text } from '../Text';

interface Captions {
  label: string;
  hint?: string;
  optional?: boolean;
}

export interface FieldProps<Values extends FieldValues> extends Captions {
  form: CallForm<Values>;
  name: Path<Values>;
}

interface BoundField<Value> {
  value: Value | null | undefined;
  change: (value: Value) => void;
  error: string | undefined;
  focusRef: (instance: unknown) => void;
}

/** Binds any control to a form. Editing clears the field's error. */
export function useField<Value, Values extends FieldValues>(
  { control, shownFields, clearErrors }: CallForm<Values>,
  name: Path<Values>,
  onChanged?: (value: Value) => void,
): BoundField<Value> {
  const { field, fieldState } = useController({ control, name });
  useEffect(() => {
    shownFields.add(name);
    return () => void shownFields.delete(name);
  }, [shownFields, name]);
  return {
    value: field.value,
    change: (value) => {
      field.onChange(value);
      if (fieldState.error) clearErrors(name);
      onChanged?.(value);
    },
    error: fieldState.error?.message,
    focusRef: field.ref,
  };
}

/** A label above a control, and its error or hint beneath. */
export function Field({
  label,
  hint,
  optional,
  error,
  children,
}: Captions & { error?: string; children: ReactNode }): ReactElement {
  return (
    <Column gap="xs">
      <Row>
        <Text variant="label">{label}</Text>
        {optional && <Text variant="caption">{t('common.optional')}</Text>}
      </Row>
      {children}
      {error ? (
        <Text variant="detail" ink="bad" role="alert">
          {error}
        </Text>
      ) : null}
      {hint && !error ? <Text variant="caption">{hint}</Text> : null}
    </Column>
  );
}
