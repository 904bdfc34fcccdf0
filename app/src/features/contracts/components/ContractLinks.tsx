import type { ContractDetail } from '@housing/domain';
import type { ReactElement } from 'react';
import { ActionRow, Card, Rows } from '@/components';
import { ContractPdfRow } from '@/features/documents/components/ContractPdfRow';
import { useUser } from '@/hooks';
import { t } from '@/i18n';
import { go } from '@/navigation/go';
import { isCurrent } from './contractTexts';

export function ContractLinks({ contract }: { contract: ContractDetail }): ReactElement {
  const { id, status, propertyId, bedCount } = contract;
  const isManager = useUser().role === 'company';
  const hasBeds = isCurrent(contract) || status === 'requested';
  return (
    <Card rows>
      <Rows>
        {hasBeds && (
          <ActionRow
            icon="grid"
            title={t('menu.BedMap')}
            onPress={() => go.to('BedMap', { propertyId })}
          />
        )}
        {!hasBeds && isManager && (
          <ActionRow
            icon="calendar"
            title={t('contracts.bookAgain')}
            onPress={() => go.to('Unit', { id: propertyId, bedCount })}
          />
        )}
        <ContractPdfRow id={id} />
      </Rows>
    </Card>
  );
}
