import {
  genderSchema,
  NATIONALITIES,
  nationalityName,
  type workerFormSchema,
} from '@housing/domain';
import type { ReactElement } from 'react';
import type { z } from 'zod';
import { Card, ChoiceField, PickerField, TextField } from '@/components';
import type { CallForm } from '@/hooks';
import { language, t } from '@/i18n';
import { CrewField } from './CrewField';

export type WorkerValues = z.input<typeof workerFormSchema>;

const genders = genderSchema.options.map((value) => ({ value, label: t(`common.${value}`) }));
const nationalities = NATIONALITIES.map((value) => ({
  value,
  label: nationalityName(value, language),
}));

export function WorkerFormFields({ form }: { form: CallForm<WorkerValues> }): ReactElement {
  return (
    <Card gap="lg">
      <TextField form={form} name="name" kind="name" label={t('workers.field.name')} />
      <TextField form={form} name="idNumber" kind="number" label={t('workers.field.idNumber')} />
      <PickerField
        form={form}
        name="nationality"
        options={nationalities}
        label={t('workers.field.nationality')}
      />
      <ChoiceField form={form} name="gender" options={genders} label={t('workers.field.gender')} />
      <TextField form={form} name="phone" kind="phone" label={t('workers.field.phone')} optional />
      <CrewField form={form} name="crew" optional />
    </Card>
  );
}
