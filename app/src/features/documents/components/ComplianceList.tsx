import type { ComplianceFile, ComplianceKind, Id } from '@housing/domain';
import type { ReactElement } from 'react';
import {
  Button,
  Card,
  Column,
  Divider,
  ListCard,
  PagedList,
  QueryView,
  Row,
  Section,
  Text,
} from '@/components';
import { useUser } from '@/hooks';
import { t } from '@/i18n';
import { pickFile } from '@/services/pickFile';
import { showToast } from '@/services/toast';
import { useCompliance, useCompliancePdf, useUploadCompliance } from '../api';
import { FileButtons } from './FileButtons';

function DocumentSlot({
  property,
  kind,
}: {
  property: ComplianceFile;
  kind: ComplianceKind;
}): ReactElement {
  const isStaff = useUser().role === 'staff';
  const pdf = useCompliancePdf();
  const { run, isSending } = useUploadCompliance();
  const stored = property.documents.find((each) => each.kind === kind);
  const uploadLabel = t(stored ? 'documents.replace' : 'documents.upload');

  async function upload(): Promise<void> {
    const file = await pickFile(['application/pdf']);
    if (file && (await run({ id: property.id, kind, file }))) showToast(t('documents.uploaded'));
  }

  return (
    <Column gap="sm">
      <Row>
        <Column gap="none" grow>
          <Text variant="label">{t(`documents.${kind}`)}</Text>
          <Text variant="detail">
            {stored
              ? t('documents.uploadedOn', { day: stored.uploadedOn })
              : t('documents.notUploaded')}
          </Text>
        </Column>
        {isStaff && (
          <Button
            kind="text"
            small
            label={uploadLabel}
            spokenLabel={`${uploadLabel}: ${t(`documents.${kind}`)}`}
            busy={isSending}
            onPress={upload}
          />
        )}
      </Row>
      {stored && (
        <FileButtons onOpen={(action) => pdf.open({ id: stored.id }, `${kind}.pdf`, action)} />
      )}
    </Column>
  );
}

function DocumentSlots({ property }: { property: ComplianceFile }): ReactElement {
  return (
    <>
      <DocumentSlot property={property} kind="licence" />
      <Divider />
      <DocumentSlot property={property} kind="inspection" />
    </>
  );
}

/** One property's documents, for staff to upload as they review it. */
export function ComplianceSection({ propertyId }: { propertyId: Id }): ReactElement {
  return (
    <Section title={t('menu.Documents')}>
      <QueryView query={useCompliance({ propertyId })}>
        {({ items: [property] }) =>
          property && (
            <Card gap="sm">
              <DocumentSlots property={property} />
            </Card>
          )
        }
      </QueryView>
    </Section>
  );
}

export function ComplianceList(): ReactElement {
  return (
    <PagedList
      query={useCompliance({})}
      empty={{
        icon: 'business',
        title: t('documents.noProperties'),
        hint: t('documents.noPropertiesHint'),
      }}
      renderItem={(property) => (
        <ListCard
          icon="business"
          title={property.propertyName}
          subtitle={t('documents.licenceLine', {
            number: property.licenceNo,
            expiry: property.licenceExpiry,
          })}
        >
          <Divider />
          <DocumentSlots key={property.id} property={property} />
        </ListCard>
      )}
    />
  );
}
