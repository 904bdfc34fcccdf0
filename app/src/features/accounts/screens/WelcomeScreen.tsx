import { addressSchema } from '@housing/domain';
import type { ReactElement } from 'react';
import { Button, Card, ErrorStrip, Screen, Shortcut } from '@/components';
import { useCallForm } from '@/hooks';
import { t } from '@/i18n';
import { go } from '@/navigation/go';
import { useRequestCode } from '../api';
import { AddressField } from '../components/AddressField';
import { SampleAccounts } from '../components/SampleAccounts';
import { WelcomeBanner } from '../components/WelcomeBanner';

export function WelcomeScreen(): ReactElement {
  const form = useCallForm({
    schema: addressSchema,
    defaults: { phone: '' },
    send: useRequestCode().send,
    onSaved: (_, address) => go.to('Code', { address }),
  });
  return (
    <Screen title={t('common.productName')} banner={<WelcomeBanner />}>
      <Card>
        <AddressField form={form} hint={t('accounts.codeWillCome')} isOwn />
        <ErrorStrip message={form.message} />
        <Button label={t('accounts.sendCode')} onPress={form.submit} busy={form.isSaving} />
      </Card>
      <Shortcut
        icon="key"
        tone="good"
        title={t('invites.haveCode')}
        hint={t('invites.forWorkers')}
        onPress={() => go.to('InviteCode')}
      />
      <SampleAccounts />
    </Screen>
  );
}
