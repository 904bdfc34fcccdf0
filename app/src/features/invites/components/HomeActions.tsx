import { isolateCode, type WorkerHome } from '@housing/domain';
import type { ReactElement } from 'react';
import { Column, Shortcut } from '@/components';
import { t } from '@/i18n';
import { go } from '@/navigation/go';

export function HomeActions({ stay }: { stay: NonNullable<WorkerHome['stay']> }): ReactElement {
  const { certificate } = stay;
  return (
    <Column gap="sm">
      <Shortcut
        icon="construct"
        tone="caution"
        title={t('maintenance.report')}
        hint={t('maintenance.reportHint')}
        onPress={() => go.to('NewRequest')}
      />
      <Shortcut
        icon="ribbon"
        tone="good"
        title={t('documents.certificate')}
        hint={certificate ? isolateCode(certificate.number) : t('documents.notIssued')}
        onPress={() => go.to('MyCertificate')}
      />
      <Shortcut
        icon="star"
        tone="violet"
        title={t('properties.rate')}
        hint={t('properties.rateHint')}
        onPress={() => go.to('RateUnit')}
      />
    </Column>
  );
}
