import { endDateOf, renewalFormSchema } from '@housing/domain';
import type { ReactElement } from 'react';
import { Card, Sheet } from '@/components';
import { PriceLines } from '@/features/properties/components/PriceLines';
import { useCallForm } from '@/hooks';
import { format, t } from '@/i18n';
import { showToast } from '@/services/toast';
import { useRenew } from '../api';
import { Effects, type ContractSheetProps } from './Effects';
import { TermsField } from './TermsField';

export function RenewSheet({ contract, onClose }: ContractSheetProps): ReactElement {
  const { id, renewal } = contract;
  const { send } = useRenew();
  const form = useCallForm({
    schema: renewalFormSchema,
    defaults: { terms: 1 },
    send: ({ terms }) => send({ id, terms, shownTotalHalalas: renewal?.monthlyTotalHalalas }),
    onSaved: ({ lastDay }) => {
      showToast(t('contracts.runsUntil', { day: lastDay }));
      onClose();
    },
  });
  const terms = Number(form.watch('terms'));
  return (
    <Sheet
      title={t('contracts.renewTitle')}
      subtitle={contract.propertyName}
      form={form}
      onClose={onClose}
      action={{ label: t('contracts.action.renew'), onPress: form.submit }}
    >
      {renewal && (
        <>
          <TermsField
            form={form}
            name="terms"
            endDate={endDateOf(contract.startDate, renewal.termsSoFar + terms)}
          />
          <Effects
            beds={renewal.bedCount}
            workers={contract.assignedWorkers}
            when={{ label: t('contracts.takesEffect'), value: format.day(renewal.startDate) }}
            money={{ label: t('contracts.monthlyTotal'), halalas: renewal.monthlyTotalHalalas }}
          />
          <Card rows>
            <PriceLines price={renewal} />
          </Card>
        </>
      )}
    </Sheet>
  );
}
