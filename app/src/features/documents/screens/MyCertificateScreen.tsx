import type { ReactElement } from 'react';
import { EmptyState, QueryView, Screen } from '@/components';
import { t } from '@/i18n';
import { openFile } from '@/services/openFile';
import { useMyCertificate } from '../api';
import { CertificateFacts } from '../components/CertificateFacts';
import { FileButtons } from '../components/FileButtons';

function bytesOf(base64: string): ArrayBuffer {
  return Uint8Array.from(atob(base64), (sign) => sign.charCodeAt(0)).buffer;
}

/** The PDF comes inside the saved reply, so it still opens without a connection. */
export function MyCertificateScreen(): ReactElement {
  const query = useMyCertificate({});
  return (
    <Screen title={t('documents.certificate')} onRefresh={query.refetch}>
      <QueryView query={query}>
        {({ certificate }) =>
          certificate ? (
            <>
              <CertificateFacts certificate={certificate} />
              <FileButtons
                onOpen={(action) =>
                  openFile(
                    { name: `${certificate.number}.pdf`, bytes: bytesOf(certificate.pdfBase64) },
                    action,
                  )
                }
              />
            </>
          ) : (
            <EmptyState
              icon="ribbon"
              title={t('documents.notIssued')}
              hint={t('documents.notIssuedHint')}
            />
          )
        }
      </QueryView>
    </Screen>
  );
}
