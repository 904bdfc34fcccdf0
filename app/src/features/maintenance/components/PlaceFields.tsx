import type { FaultPlace, FaultRoom, Id, NewRequest } from '@housing/domain';
import type { ReactElement } from 'react';
import { PickerField } from '@/components';
import type { CallForm } from '@/hooks';
import { t } from '@/i18n';
import { roomName } from './faultLooks';

interface PlaceFieldsProps {
  form: CallForm<NewRequest>;
  places: FaultPlace[];
  rooms: FaultRoom[];
}

export function PlaceFields({ form, places, rooms }: PlaceFieldsProps): ReactElement {
  return (
    <>
      {places.length > 1 && (
        <PickerField
          form={form}
          name="propertyId"
          label={t('maintenance.property')}
          options={places.map(({ id, name }) => ({ value: id, label: name }))}
          onChosen={() => form.setValue('roomId', '')}
        />
      )}
      <PickerField<NewRequest, Id | null>
        form={form}
        name="roomId"
        label={t('maintenance.room')}
        options={[
          { value: null, label: roomName(null) },
          ...rooms.map(({ id, label }) => ({ value: id, label: roomName(label) })),
        ]}
      />
    </>
  );
}
