import { rejectionFormSchema, type ContractRow } from '@housing/domain';
import type { ReactElement } from 'react';
import { ConfirmSheet, Sheet, TextField } from '@/components';
import { useCallForm, useToday } from '@/hooks';
import { format, t } from '@/i18n';
import { showToast } from '@/services/toast';
import { useApprove, useReject } from '../api';
import { Effects, type ContractSheetProps } from './Effects';

export function ApproveSheet({ contract, onClose }: ContractSheetProps<ContractRow>): ReactElement {
  const { id, companyName, propertyName, startDate } = contract;
  const { send } = useApprove();
  const today = useToday();
  return (
    <ConfirmSheet
      title={t('contracts.approveTitle')}
      message={t('contracts.approveMessage', { company: companyName, property: propertyName })}
      confirmLabel={t('contracts.action.approve')}
      onConfirm={() => send({ id })}
      onDone={() => showToast(t('contracts.approved'))}
      onClose={onClose}
    >
      <Effects
        beds={contract.bedCount}
        when={{
          label: t('contracts.startDate'),
          value: format.day(startDate < today ? today : startDate),
        }}
        money={{ label: t('contracts.monthlyTotal'), halalas: contract.monthlyTotalHalalas }}
      />
    </ConfirmSheet>
  );
}

export function RejectSheet({ contract, onClose }: ContractSheetProps<ContractRow>): ReactElement {
  const { send } = useReject();
  const form = useCallForm({
    schema: rejectionFormSchema,
    defaults: { reason: '' },
    send: ({ reason }) => send({ id: contract.id, reason }),
    onSaved: () => {
      showToast(t('contracts.rejected'));
      onClose();
    },
  });
  return (
    <Sheet
      title={t('contracts.rejectTitle')}
      subtitle={contract.companyName}
      form={form}
      onClose={onClose}
      action={{ kind: 'danger', label: t('contracts.action.reject'), onPress: form.submit }}
    >
      <TextField
        form={form}
        name="reason"
        label={t('contracts.reason')}
        hint={t('contracts.reasonHint')}
        submits
      />
    </Sheet>
  );
}
