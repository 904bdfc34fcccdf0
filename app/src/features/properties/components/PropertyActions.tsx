import { isEditable, licenceState, type Property } from '@housing/domain';
import { useState, type ReactElement } from 'react';
import { Button, ErrorStrip, Row, type ButtonProps } from '@/components';
import { useToday } from '@/hooks';
import { t } from '@/i18n';
import { go } from '@/navigation/go';
import { showToast } from '@/services/toast';
import { useApproveProperty, useSubmitProperty } from '../api';
import { PriceSheet } from './PriceSheet';
import { RejectPropertySheet, RenewLicenceSheet } from './ReviewSheets';

interface ActionsProps {
  property: Property;
}

function DraftActions({ property: { id } }: ActionsProps): ReactElement {
  const submission = useSubmitProperty();
  async function submit(): Promise<void> {
    if (!(await submission.send({ id })).failure) showToast(t('properties.submitted'));
  }
  return (
    <>
      <ErrorStrip message={submission.failure?.message} />
      <Row>
        <Button
          grow
          kind="tonal"
          label={t('common.edit')}
          onPress={() => go.to('EditProperty', { id })}
        />
        <Button grow label={t('properties.submit')} busy={submission.isSending} onPress={submit} />
      </Row>
    </>
  );
}

export function OwnerActions({ property }: ActionsProps): ReactElement {
  const [isRenewing, setIsRenewing] = useState(false);
  const isDue = licenceState(property.licenceExpiry, useToday()) !== 'valid' && !property.renewalNo;
  if (isEditable(property.status)) {
    // A refusal is forgotten once the expiry that caused it has been changed.
    return <DraftActions key={property.licenceExpiry} property={property} />;
  }
  return (
    <>
      <Button
        kind={isDue ? 'primary' : 'tonal'}
        label={t('properties.renewLicence')}
        onPress={() => setIsRenewing(true)}
      />
      {isRenewing && <RenewLicenceSheet property={property} onClose={() => setIsRenewing(false)} />}
    </>
  );
}

export function StaffActions({ property }: ActionsProps): ReactElement {
  const { id, status, renewalNo, price } = property;
  const [sheet, setSheet] = useState<'price' | 'reject'>();
  const approval = useApproveProperty();
  const close = (): void => setSheet(undefined);
  async function approve(): Promise<void> {
    if (await approval.run({ id }))
      showToast(t(renewalNo ? 'properties.licenceAccepted' : 'properties.approved'));
  }
  const pricing: ButtonProps = {
    icon: 'pricetag-outline',
    label: t('properties.setPrice'),
    onPress: () => setSheet('price'),
  };
  const approving: ButtonProps = {
    label: t(renewalNo ? 'properties.acceptLicence' : 'properties.publish'),
    busy: approval.isSending,
    onPress: approve,
  };
  const isWaiting = status === 'review' || renewalNo !== null;
  return (
    <>
      {(price || !isWaiting) && <Button kind="tonal" {...pricing} />}
      {isWaiting && (
        <Row>
          <Button
            grow
            kind="dangerOutline"
            label={t('properties.reject')}
            onPress={() => setSheet('reject')}
          />
          <Button grow {...(price ? approving : pricing)} />
        </Row>
      )}
      {sheet === 'price' && <PriceSheet property={property} onClose={close} />}
      {sheet === 'reject' && <RejectPropertySheet property={property} onClose={close} />}
    </>
  );
}
