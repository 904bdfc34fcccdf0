import type { ContractRow } from '@housing/domain';
import { useState, type ReactElement } from 'react';
import { Button, PagedList, Row } from '@/components';
import { t } from '@/i18n';
import { useContracts } from '../api';
import { ApproveSheet, RejectSheet } from './AnswerSheets';
import { ContractCard } from './ContractCard';

const WAITING = { status: 'requested' } as const;

export function useWaitingBookingCount(): number | undefined {
  return useContracts(WAITING, { pollSeconds: 30 }).data?.counts.requested;
}

/** The requests that wait for staff, the oldest first. */
export function BookingQueue(): ReactElement {
  const list = useContracts(WAITING);
  const [approving, setApproving] = useState<ContractRow>();
  const [rejecting, setRejecting] = useState<ContractRow>();
  return (
    <>
      <PagedList
        query={list}
        empty={{
          icon: 'checkmark-done',
          tone: 'good',
          title: t('contracts.queueEmpty'),
          hint: t('contracts.queueEmptyHint'),
        }}
        renderItem={(contract) => (
          <ContractCard contract={contract}>
            <Row>
              <Button
                small
                grow
                kind="dangerOutline"
                label={t('contracts.action.reject')}
                onPress={() => setRejecting(contract)}
              />
              <Button
                small
                grow
                icon="checkmark"
                label={t('contracts.action.approve')}
                onPress={() => setApproving(contract)}
              />
            </Row>
          </ContractCard>
        )}
      />
      {approving && <ApproveSheet contract={approving} onClose={() => setApproving(undefined)} />}
      {rejecting && <RejectSheet contract={rejecting} onClose={() => setRejecting(undefined)} />}
    </>
  );
}
