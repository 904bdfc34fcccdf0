import { MAX_TERMS, type Day } from '@housing/domain';
import type { ReactElement } from 'react';
import type { FieldValues } from 'react-hook-form';
import { ChoiceField, type FieldProps } from '@/components';
import { t } from '@/i18n';

interface TermsFieldProps<Values extends FieldValues> extends Omit<FieldProps<Values>, 'label'> {
  /** The last day that the chosen terms give. */
  endDate: Day | undefined;
}

const options = Array.from({ length: MAX_TERMS }, (_, index) => ({
  value: index + 1,
  label: String(index + 1),
}));

export function TermsField<Values extends FieldValues>({
  endDate,
  ...field
}: TermsFieldProps<Values>): ReactElement {
  return (
    <ChoiceField
      {...field}
      label={t('contracts.terms')}
      hint={endDate && t('contracts.runsUntil', { day: endDate })}
      options={options}
    />
  );
}
