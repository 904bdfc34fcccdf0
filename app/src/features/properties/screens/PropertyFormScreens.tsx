import { propertyFormSchema, type Property } from '@housing/domain';
import type { ReactElement } from 'react';
import { Button, QueryView, Screen } from '@/components';
import { useCallForm } from '@/hooks';
import { t } from '@/i18n';
import { go } from '@/navigation/go';
import type { ScreenProps } from '@/navigation/params';
import { useAddProperty, useEditProperty, useProperty } from '../api';
import { PropertyFormFields } from '../components/PropertyFormFields';
import { blankFloor } from '../components/RoomGroupFields';

const BLANK = {
  name: '',
  district: '',
  address: '',
  lat: '',
  lon: '',
  licenceNo: '',
  licenceExpiry: '',
  amenities: [],
  roomGroups: [blankFloor(1)],
};

function PropertyForm({ saved }: { saved?: Property }): ReactElement {
  const add = useAddProperty();
  const edit = useEditProperty();
  const form = useCallForm({
    schema: propertyFormSchema,
    defaults: saved ?? BLANK,
    send: (_, fields) => (saved ? edit.send({ ...fields, id: saved.id }) : add.send(fields)),
    onSaved: ({ id }) => (saved ? go.back() : go.replace('Property', { id })),
  });
  return (
    <Screen
      title={t(saved ? 'properties.edit' : 'properties.add')}
      form={form}
      footer={
        <Button
          label={t(saved ? 'common.save' : 'properties.saveDraft')}
          busy={form.isSaving}
          onPress={form.submit}
        />
      }
    >
      <PropertyFormFields form={form} />
    </Screen>
  );
}

export function AddPropertyScreen(): ReactElement {
  return <PropertyForm />;
}

export function EditPropertyScreen({
  route: { params },
}: ScreenProps<'EditProperty'>): ReactElement {
  const query = useProperty({ id: params.id });
  if (query.data) return <PropertyForm saved={query.data} />;
  return (
    <Screen title={t('properties.edit')}>
      <QueryView query={query}>{() => null}</QueryView>
    </Screen>
  );
}
