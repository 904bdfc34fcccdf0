import { isolateCode, type MapBed } from '@housing/domain';
import { useState, type ReactElement } from 'react';
import { Chip, Field, Row, Sheet } from '@/components';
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
  const toggle = ({ id }: MapBed): void =>
    setBedIds(bedIds.includes(id) ? bedIds.filter((other) => other !== id) : [...bedIds, id]);
  return (
    <Sheet
      title={t('contracts.action.giveBack')}
      subtitle={t('housing.room', { room: roomLabel })}
      onClose={onClose}
      error={error}
      action={button}
    >
      <Field label={t('bedMap.whichBeds')} hint={t('bedMap.yoursToMonthEnd')}>
        <Row wrap>
          {beds.map((bed) => (
            <Chip
              key={bed.id}
              role="checkbox"
              icon={bedLooks[bed.status].icon}
              label={isolateCode(bed.label)}
              chosen={bedIds.includes(bed.id)}
              onPress={() => toggle(bed)}
            />
          ))}
        </Row>
      </Field>
      {bedIds.length > 0 && <GiveBackPreview preview={preview} />}
    </Sheet>
  );
}
