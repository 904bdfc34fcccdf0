import { complianceKindSchema, type ComplianceFile, type ComplianceKind } from '@housing/domain';
import type { ReactElement } from 'react';
import { Button, Column, Divider, ListCard, PagedList, Row, Text } from '@/components';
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
    <>
      <Divider />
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
    </>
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
          {complianceKindSchema.options.map((kind) => (
            <DocumentSlot key={`${property.id} ${kind}`} property={property} kind={kind} />
          ))}
        </ListCard>
      )}
    />
  );
}
