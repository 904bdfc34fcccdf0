import { deletionCalls, type Deletion } from '@housing/domain';
import type { ReactElement } from 'react';
import { Sheet, TextField } from '@/components';
import { AddressField } from '@/features/accounts/components/AddressField';
import { useCallForm } from '@/hooks';
import { t } from '@/i18n';
import { showToast } from '@/services/toast';
import { useNameSuccessor } from '../api';

export function SuccessorSheet({
  deletion,
  onClose,
}: {
  deletion: Deletion;
  onClose: () => void;
}): ReactElement {
  const { send } = useNameSuccessor();
  const form = useCallForm({
    schema: deletionCalls.nameSuccessor.input,
    defaults: { name: '', phone: '' },
    send: (successor) => send({ ...successor, id: deletion.id }),
    onSaved: (_, { name }) => {
      onClose();
      showToast(t('accounts.canNowSignIn', { name }));
    },
  });
  return (
    <Sheet
      title={t('deletion.nameSuccessor')}
      subtitle={deletion.companyName ?? undefined}
      form={form}
      onClose={onClose}
      action={{ label: t('common.save'), onPress: form.submit }}
    >
      <TextField form={form} name="name" kind="name" label={t('accounts.name')} />
      <AddressField form={form} hint={t('deletion.successorHint')} />
    </Sheet>
  );
}
