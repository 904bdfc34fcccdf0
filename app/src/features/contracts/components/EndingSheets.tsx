import type { ContractDetail, Day } from '@housing/domain';
import type { ReactElement } from 'react';
import { ConfirmSheet } from '@/components';
import { useToday } from '@/hooks';
import { format, t, type TextKey } from '@/i18n';
import { showToast } from '@/services/toast';
import { useCancel, useUndoCancel, useWithdraw } from '../api';
import { Effects, type ContractSheetProps } from './Effects';

interface WholeContractProps {
  contract: ContractDetail;
  day: Day;
  dayLabel: TextKey;
  moneyLabel: TextKey;
}

function WholeContract({ contract, day, dayLabel, moneyLabel }: WholeContractProps): ReactElement {
  return (
    <Effects
      beds={contract.bedCount}
      workers={contract.assignedWorkers}
      when={{ label: t(dayLabel), value: format.day(day) }}
      money={{ label: t(moneyLabel), halalas: contract.monthlyTotalHalalas }}
    />
  );
}

export function CancelSheet({ contract, onClose }: ContractSheetProps): ReactElement {
  const { send } = useCancel();
  const day = contract.cancelWouldEndOn ?? contract.lastDay;
  return (
    <ConfirmSheet
      danger
      title={t('contracts.cancelTitle')}
      message={t('contracts.cancelMessage', { day })}
      confirmLabel={t('contracts.endOn', { date: format.day(day, 'd MMM') })}
      declineLabel={t('contracts.keepIt')}
      onConfirm={() => send({ id: contract.id })}
      onDone={({ lastDay }) => showToast(t('contracts.endsOn', { day: lastDay }))}
      onClose={onClose}
    >
      <WholeContract
        contract={contract}
        day={day}
        dayLabel="contracts.lastDay"
        moneyLabel="contracts.monthlySaving"
      />
    </ConfirmSheet>
  );
}

export function UndoCancelSheet({ contract, onClose }: ContractSheetProps): ReactElement {
  const { send } = useUndoCancel();
  return (
    <ConfirmSheet
      title={t('contracts.undoTitle')}
      message={t('contracts.undoMessage')}
      confirmLabel={t('contracts.keep')}
      onConfirm={() => send({ id: contract.id })}
      onDone={({ lastDay }) => showToast(t('contracts.runsUntil', { day: lastDay }))}
      onClose={onClose}
    >
      <WholeContract
        contract={contract}
        day={contract.endDate}
        dayLabel="contracts.lastDay"
        moneyLabel="contracts.monthlyTotal"
      />
    </ConfirmSheet>
  );
}

export function WithdrawSheet({ contract, onClose }: ContractSheetProps): ReactElement {
  const { send } = useWithdraw();
  const today = useToday();
  return (
    <ConfirmSheet
      danger
      title={t('contracts.withdrawTitle')}
      message={t('contracts.withdrawMessage')}
      confirmLabel={t('contracts.action.withdraw')}
      declineLabel={t('contracts.keepIt')}
      onConfirm={() => send({ id: contract.id })}
      onDone={() => showToast(t('contracts.withdrawn'))}
      onClose={onClose}
    >
      <WholeContract
        contract={contract}
        day={today}
        dayLabel="contracts.takesEffect"
        moneyLabel="contracts.monthlySaving"
      />
    </ConfirmSheet>
  );
}
