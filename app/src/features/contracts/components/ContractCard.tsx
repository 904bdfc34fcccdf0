import type { ContractRow } from '@housing/domain';
import type { ReactElement, ReactNode } from 'react';
import { Badge, ListCard } from '@/components';
import { useToday, useUser } from '@/hooks';
import { format, t } from '@/i18n';
import { go } from '@/navigation/go';
import { needsRenewal, periodText, placeText, statusPill } from './contractTexts';

interface ContractCardProps {
  contract: ContractRow;
  children?: ReactNode;
}

export function ContractCard({ contract, children }: ContractCardProps): ReactElement {
  const { id, companyName, propertyName, holdEndsAt, monthlyTotalHalalas } = contract;
  const isStaff = useUser().role === 'staff';
  const endsSoon = needsRenewal(contract, useToday());
  const pill = statusPill(contract);
  const deadline = holdEndsAt
    ? t('contracts.heldUntil', { time: format.instant(holdEndsAt) })
    : endsSoon && t('contracts.endsSoon');
  return (
    <ListCard
      icon={isStaff ? 'briefcase' : 'business'}
      tone={pill.tone === 'neutral' ? 'neutral' : 'brand'}
      title={isStaff ? companyName : propertyName}
      subtitle={isStaff ? propertyName : placeText(contract)}
      pill={pill}
      facts={[
        { icon: 'bed-outline', text: t('common.beds', { count: contract.bedCount }) },
        { icon: 'wallet-outline', text: t('contracts.aMonth', { amount: monthlyTotalHalalas }) },
        { icon: 'calendar-outline', text: periodText(contract.startDate, contract.lastDay) },
      ]}
      badge={deadline && <Badge icon="time-outline" tone="caution" label={deadline} />}
      needsAction={endsSoon}
      onPress={() => go.to('Contract', { id })}
    >
      {children}
    </ListCard>
  );
}
