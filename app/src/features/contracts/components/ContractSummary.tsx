import type { ContractDetail } from '@housing/domain';
import type { ReactElement } from 'react';
import { Card, CardHead, FactRow, Figures, Note, Rows } from '@/components';
import { useToday, useUser } from '@/hooks';
import { format, t } from '@/i18n';
import {
  isCurrent,
  needsRenewal,
  periodText,
  placeText,
  rejectionText,
  statusPill,
} from './contractTexts';

interface SummaryProps {
  contract: ContractDetail;
}

/** What is about to happen to the contract, or why it came to nothing. */
function Outlook({ contract }: SummaryProps): ReactElement {
  const { status, holdEndsAt, rejectReason, lastDay, departures } = contract;
  const today = useToday();
  return (
    <>
      {holdEndsAt && (
        <Note
          tone="info"
          icon="time"
          title={t('contracts.heldUntil', { time: format.instant(holdEndsAt) })}
          message={t('contracts.waiting')}
        />
      )}
      {rejectReason && (
        <Note tone="bad" title={t('contracts.reason')} message={rejectionText(rejectReason)} />
      )}
      {(status === 'ending' || needsRenewal(contract, today)) && (
        <Note
          tone="caution"
          icon="time"
          title={t('contracts.endsOn', { day: lastDay })}
          message={t(status === 'ending' ? 'contracts.endingNote' : 'contracts.renewNote')}
        />
      )}
      {status === 'active' &&
        departures.map(({ beds, leavesOn }) => (
          <Note
            key={leavesOn}
            icon="bed"
            message={t('contracts.leaving', { count: beds, day: leavesOn })}
          />
        ))}
    </>
  );
}

export function ContractSummary({ contract }: SummaryProps): ReactElement {
  const { bedCount, assignedWorkers, monthlyTotalHalalas } = contract;
  const isStaff = useUser().role === 'staff';
  return (
    <>
      <Card>
        <CardHead
          icon="business"
          title={contract.propertyName}
          subtitle={placeText(contract)}
          pill={statusPill(contract)}
        />
        {isCurrent(contract) && (
          <Card tone="brand" padding="md">
            <Figures
              figures={[
                { label: t('contracts.beds'), value: bedCount },
                { label: t('contracts.assigned'), value: assignedWorkers },
                { label: t('contracts.empty'), value: bedCount - assignedWorkers },
              ]}
            />
          </Card>
        )}
        <Rows>
          {isStaff && (
            <FactRow
              icon="briefcase-outline"
              label={t('contracts.company')}
              value={contract.companyName}
            />
          )}
          {!isCurrent(contract) && (
            <FactRow
              icon="bed-outline"
              label={t('contracts.beds')}
              value={format.number(bedCount)}
            />
          )}
          <FactRow
            icon="calendar-outline"
            label={t('contracts.dates')}
            value={periodText(contract.startDate, contract.lastDay)}
          />
          <FactRow
            total
            label={t('contracts.monthlyTotal')}
            value={format.money(monthlyTotalHalalas)}
          />
        </Rows>
      </Card>
      <Outlook contract={contract} />
    </>
  );
}
