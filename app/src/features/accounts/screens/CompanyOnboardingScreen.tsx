import { onboardingSchema } from '@housing/domain';
import type { ReactElement } from 'react';
import { Button, Card, PickerField, Screen, TextField } from '@/components';
import { cityOptions } from '@/features/properties/components/propertyTexts';
import { useCallForm } from '@/hooks';
import { t } from '@/i18n';
import { useAppDispatch, userKnown } from '@/store';
import { useOnboardCompany } from '../api';

export function CompanyOnboardingScreen(): ReactElement {
  const dispatch = useAppDispatch();
  const form = useCallForm({
    schema: onboardingSchema,
    defaults: { name: '', crNumber: '', contactName: '' },
    send: useOnboardCompany().send,
    onSaved: (user) => dispatch(userKnown(user)),
  });
  return (
    <Screen
      title={t('accounts.companyTitle')}
      subtitle={t('accounts.companySubtitle')}
      form={form}
      footer={
        <Button label={t('accounts.createCompany')} onPress={form.submit} busy={form.isSaving} />
      }
    >
      <Card gap="lg">
        <TextField form={form} name="name" kind="name" label={t('accounts.companyName')} />
        <TextField
          form={form}
          name="crNumber"
          kind="number"
          label={t('accounts.crNumber')}
          hint={t('accounts.crNumberHint')}
        />
        <PickerField form={form} name="city" label={t('common.city')} options={cityOptions} />
        <TextField
          form={form}
          name="contactName"
          kind="name"
          label={t('accounts.contactName')}
          autoComplete="name"
          submits
        />
      </Card>
    </Screen>
  );
}
