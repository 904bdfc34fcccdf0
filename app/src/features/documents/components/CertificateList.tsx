import {
  isolateCode,
  MAX_CERTIFICATES_PER_PDF,
  type Certificate,
  type CertificateFilter,
} from '@housing/domain';
import { useState, type ReactElement } from 'react';
import { Column, ListCard, Note, PagedList, SelectAll, SelectionBar, Sheet } from '@/components';
import type { Selection } from '@/hooks';
import { format, t } from '@/i18n';
import { useCertificateIds, useCertificates, useCertificatesPdf } from '../api';
import { CertificateFacts, placeFacts } from './CertificateFacts';
import { FileButtons } from './FileButtons';

const EMPTY_HINTS = { valid: 'documents.notIssuedHint', revoked: 'documents.revokedHint' } as const;

export function PrintBar({ selection: { ids, clear } }: { selection: Selection }): ReactElement {
  const pdf = useCertificatesPdf();
  return (
    <SelectionBar count={ids.length} onClear={clear}>
      <Column grow>
        {ids.length > MAX_CERTIFICATES_PER_PDF ? (
          <Note
            tone="caution"
            message={t('documents.tooMany', { limit: format.number(MAX_CERTIFICATES_PER_PDF) })}
          />
        ) : (
          <FileButtons onOpen={(action) => pdf.open({ ids }, 'certificates.pdf', action)} />
        )}
      </Column>
    </SelectionBar>
  );
}

interface CertificateListProps {
  filter: CertificateFilter;
  selection: Selection;
}

export function CertificateList({ filter, selection }: CertificateListProps): ReactElement {
  const list = useCertificates(filter);
  const matchingIds = useCertificateIds();
  const pdf = useCertificatesPdf();
  const [opened, setOpened] = useState<Certificate>();
  return (
    <>
      <PagedList
        query={list}
        empty={{
          icon: 'ribbon',
          title: t('documents.noCertificates'),
          hint: t(filter.search ? 'common.noMatchesHint' : EMPTY_HINTS[filter.status]),
        }}
        header={list.items.length > 1 && <SelectAll {...{ matchingIds, filter, selection }} />}
        renderItem={(certificate) => (
          <ListCard
            title={certificate.workerName}
            subtitle={isolateCode(certificate.number)}
            pill={{
              label: t(`documents.${certificate.status}`),
              tone: certificate.status === 'valid' ? 'good' : 'bad',
            }}
            facts={placeFacts(certificate)}
            checked={selection.has(certificate.id)}
            onToggle={() => selection.toggle(certificate.id)}
            onPress={() => setOpened(certificate)}
          />
        )}
      />
      {opened && (
        <Sheet
          title={t('documents.certificate')}
          subtitle={opened.companyName}
          onClose={() => setOpened(undefined)}
          footer={
            <FileButtons
              onOpen={(action) => pdf.open({ ids: [opened.id] }, `${opened.number}.pdf`, action)}
            />
          }
        >
          <CertificateFacts certificate={opened} />
        </Sheet>
      )}
    </>
  );
}
