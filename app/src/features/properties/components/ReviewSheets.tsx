import { licenceFormSchema, propertyRejectionSchema, type Property } from '@housing/domain';
import type { ReactElement } from 'react';
import { DateField, Sheet, TextField } from '@/components';
import { useCallForm } from '@/hooks';
import { t } from '@/i18n';
import { useRejectProperty, useRenewLicence } from '../api';

export interface PropertySheetProps {
  property: Property;
  onClose: () => void;
}

export function RenewLicenceSheet({ property, onClose }: PropertySheetProps): ReactElement {
  const { send } = useRenewLicence();
  const form = useCallForm({
    schema: licenceFormSchema,
    defaults: { licenceNo: property.licenceNo, licenceExpiry: '' },
    send: (licence) => send({ id: property.id, ...licence }),
    onSaved: onClose,
  });
  return (
    <Sheet
      title={t('properties.renewLicence')}
      form={form}
      onClose={onClose}
      action={{ label: t('properties.submit'), onPress: form.submit }}
    >
      <TextField form={form} name="licenceNo" kind="code" label={t('properties.licenceNo')} />
      <DateField form={form} name="licenceExpiry" label={t('properties.licenceExpiry')} />
    </Sheet>
  );
}

export function RejectPropertySheet({ property, onClose }: PropertySheetProps): ReactElement {
  const { send } = useRejectProperty();
  const form = useCallForm({
    schema: propertyRejectionSchema,
    defaults: { reason: '' },
    send: ({ reason }) => send({ id: property.id, reason }),
    onSaved: onClose,
  });
  return (
    <Sheet
      title={property.name}
      form={form}
      onClose={onClose}
      action={{ kind: 'danger', label: t('properties.reject'), onPress: form.submit }}
    >
      <TextField
        form={form}
        name="reason"
        kind="multiline"
        label={t('properties.reason')}
        hint={t('properties.reasonHint')}
      />
    </Sheet>
  );
}
