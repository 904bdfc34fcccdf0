import type { BedChoice, Id } from '@housing/domain';
import { type ReactElement, useState } from 'react';
import { Chips, ConfirmSheet, ListCard, PagedList, Sheet } from '@/components';
import { useToday, useUser } from '@/hooks';
import { t } from '@/i18n';
import { showToast } from '@/services/toast';
import { useAssignBed, useBedChoices } from '../api';
import { SearchIfLong } from './SearchIfLong';

interface BedPickerSheetProps {
  worker: { id: Id; name: string; bed: { bedId: Id } | null };
  onClose: () => void;
}

function placeOf({ roomLabel, label }: BedChoice): string {
  return t('workers.place', { room: roomLabel, bed: label });
}

function BedCard({ bed, onPress }: { bed: BedChoice; onPress: () => void }): ReactElement {
  const { occupant, startDate, leavesOn } = bed;
  const startsLater = startDate > useToday();
  return (
    <ListCard
      {...(occupant ? { initial: occupant.name } : { icon: 'bed', tone: 'good' })}
      title={occupant?.name ?? placeOf(bed)}
      subtitle={bed.propertyName}
      facts={[
        occupant && { icon: 'bed-outline', text: placeOf(bed) },
        startsLater && { icon: 'calendar-outline', text: t('housing.from', { day: startDate }) },
        leavesOn !== null && {
          icon: 'time-outline',
          ink: 'caution',
          text: t('housing.until', { day: leavesOn }),
        },
      ]}
      onPress={onPress}
    />
  );
}

/** Gives one worker a bed, moves them to a free one, or swaps them with a colleague. */
export function BedPickerSheet({ worker, onClose }: BedPickerSheetProps): ReactElement {
  const [search, setSearch] = useState('');
  const [taken, setTaken] = useState(false);
  const [swapping, setSwapping] = useState<BedChoice>();
  const choices = useBedChoices({ id: worker.id, search, taken });
  const assign = useAssignBed();

  function send(bed: BedChoice): ReturnType<typeof assign.send> {
    const fromBedId = worker.bed?.bedId ?? null;
    return assign.send({
      workerId: worker.id,
      bedId: bed.id,
      fromBedId,
      swapWith: bed.occupant?.id,
    });
  }
  function finish(bed: BedChoice): void {
    showToast(t('housing.placed', { name: worker.name, place: placeOf(bed) }));
    onClose();
  }
  async function choose(bed: BedChoice): Promise<void> {
    if (assign.isSending) return;
    if (bed.occupant) setSwapping(bed);
    else if ((await send(bed)).data) finish(bed);
  }

  const managerHint = worker.bed && !taken ? 'housing.swapOrBook' : 'housing.bookFirst';
  const noBedsHint = t(useUser().role === 'staff' ? 'housing.companyMustBook' : managerHint);
  return (
    <>
      <Sheet
        list
        title={t(worker.bed ? 'housing.moveOrSwap' : 'housing.assign')}
        subtitle={worker.name}
        onClose={onClose}
        error={swapping ? undefined : assign.failure?.message}
        toolbar={
          <>
            {worker.bed && (
              <Chips
                value={taken}
                onChange={setTaken}
                options={[
                  { value: false, label: t('housing.freeBeds') },
                  { value: true, label: t('housing.swapWithColleague') },
                ]}
              />
            )}
            <SearchIfLong
              query={choices}
              placeholder={t('housing.searchBeds')}
              value={search}
              onChange={setSearch}
            />
          </>
        }
      >
        <PagedList
          query={choices}
          empty={
            search
              ? { icon: 'search', title: t('common.noMatches'), hint: t('common.noMatchesHint') }
              : {
                  icon: 'bed',
                  title: t(taken ? 'housing.noColleagues' : 'housing.noFreeBeds'),
                  hint: noBedsHint,
                }
          }
          renderItem={(bed) => <BedCard bed={bed} onPress={() => void choose(bed)} />}
        />
      </Sheet>
      {swapping?.occupant && (
        <ConfirmSheet
          title={t('housing.swapWithColleague')}
          message={t('housing.swapEffect', {
            name: worker.name,
            colleague: swapping.occupant.name,
          })}
          confirmLabel={t('housing.swap')}
          onConfirm={() => send(swapping)}
          onDone={() => finish(swapping)}
          onClose={() => setSwapping(undefined)}
        />
      )}
    </>
  );
}
