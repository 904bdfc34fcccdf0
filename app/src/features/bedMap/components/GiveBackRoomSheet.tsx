import { isolateCode, type MapBed } from '@housing/domain';
import { useState, type ReactElement } from 'react';
import { Field, Sheet, ToggleChips } from '@/components';
import { GiveBackPreview, useGiveBack } from '@/features/contracts';
import { t } from '@/i18n';
import { bedLooks } from './BedMark';

interface GiveBackRoomProps {
  roomLabel: string;
  beds: MapBed[];
  onClose: () => void;
}

/** Gives back particular beds of one room. The empty ones start ticked. */
export function GiveBackRoomSheet({ roomLabel, beds, onClose }: GiveBackRoomProps): ReactElement {
  const [bedIds, setBedIds] = useState(beds.flatMap(({ id, occupant }) => (occupant ? [] : id)));
  const { preview, button, error } = useGiveBack(bedIds.length > 0 ? { bedIds } : null, onClose);
  const options = beds.map(({ id, label, status }) => ({
    value: id,
    label: isolateCode(label),
    icon: bedLooks[status].icon,
  }));
  return (
    <Sheet
      title={t('contracts.action.giveBack')}
      subtitle={t('housing.room', { room: roomLabel })}
      onClose={onClose}
      error={error}
      action={button}
    >
      <Field label={t('bedMap.whichBeds')} hint={t('bedMap.yoursToMonthEnd')}>
        <ToggleChips
          wraps
          label={t('bedMap.whichBeds')}
          options={options}
          values={bedIds}
          onChange={setBedIds}
        />
      </Field>
      {bedIds.length > 0 && <GiveBackPreview preview={preview} />}
    </Sheet>
  );
}
