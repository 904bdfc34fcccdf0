import { isolateCode, type Certificate, type PlacedWorker } from '@housing/domain';
import type { ReactElement } from 'react';
import { Card, FactRow, Rows, type FactProps } from '@/components';
import { format, t } from '@/i18n';

function placeOf({ roomLabel, bedLabel }: PlacedWorker): string {
  return t('workers.place', { room: roomLabel, bed: bedLabel });
}

export function placeFacts(worker: PlacedWorker): FactProps[] {
  return [
    { icon: 'business-outline', text: worker.propertyName },
    { icon: 'bed-outline', text: placeOf(worker) },
  ];
}

export function CertificateFacts({ certificate }: { certificate: Certificate }): ReactElement {
  const { number, workerName, propertyName, status, issuedAt, validUntil } = certificate;
  return (
    <Card rows>
      <Rows>
        <FactRow label={t('documents.number')} value={isolateCode(number)} total />
        <FactRow label={t('documents.worker')} value={workerName} />
        <FactRow label={t('documents.property')} value={propertyName} />
        <FactRow label={t('documents.place')} value={placeOf(certificate)} />
        <FactRow label={t('documents.issuedAt')} value={format.day(issuedAt)} />
        <FactRow
          label={t(status === 'valid' ? 'documents.validUntil' : 'documents.revokedOn')}
          value={format.day(validUntil)}
        />
      </Rows>
    </Card>
  );
}
