import type { Id } from '@housing/domain';
import type { ReactElement } from 'react';
import { ActionRow } from '@/components';
import { t } from '@/i18n';
import { useContractPdf } from '../api';

export function ContractPdfRow({ id }: { id: Id }): ReactElement {
  const pdf = useContractPdf();
  return (
    <ActionRow
      icon="document-text"
      title={t('documents.contractPdf')}
      busy={pdf.isFetching}
      onPress={() => void pdf.open({ id }, `contract-${id}.pdf`)}
    />
  );
}
