import { searchForm } from '@housing/domain';
import type { ReactElement } from 'react';
import type { FieldValues } from 'react-hook-form';
import { Chips, Column, type FieldProps, TextField, useField } from '@/components';
import { t } from '@/i18n';
import { useWorkerCounts } from '../api';

const MOST_SUGGESTIONS = 6;

/** Free text, with the company's crews a tap away so that one is not spelled two ways. */
export function CrewField<Values extends FieldValues>(
  props: Omit<FieldProps<Values>, 'label'>,
): ReactElement {
  const { value, change } = useField<string, Values>(props.form, props.name);
  const typed = searchForm(value ?? '');
  const suggestions = (useWorkerCounts().data?.crews ?? [])
    .filter(({ name }) => searchForm(name).includes(typed))
    .slice(0, MOST_SUGGESTIONS)
    .map(({ name }) => ({ value: name, label: name }));
  return (
    <Column gap="xs">
      <TextField {...props} label={t('workers.field.crew')} />
      {suggestions.length > 0 && (
        <Chips options={suggestions} value={value ?? ''} onChange={change} />
      )}
    </Column>
  );
}
