import type { Gender, MapBed, WorkerRow } from '@housing/domain';
import { useState, type ReactElement } from 'react';
import { Chips, ListCard, PagedList, Sheet } from '@/components';
import { SearchIfLong, useAssignBed } from '@/features/housing';
import { useWorkers } from '@/features/workers/api';
import { fieldText, placeText, statusPill } from '@/features/workers/components/workerTexts';
import { t } from '@/i18n';
import { showToast } from '@/services/toast';

interface WorkerPickerProps {
  bed: MapBed;
  /** Whom the property houses. */
  gender: Gender;
  onClose: () => void;
}

/** Gives an empty bed to someone without one, or moves someone into it. */
export function WorkerPickerSheet({ bed, gender, onClose }: WorkerPickerProps): ReactElement {
  const [search, setSearch] = useState('');
  const [status, setStatus] = useState<'noBed' | undefined>('noBed');
  const workers = useWorkers({ companyId: bed.company?.id, gender, status, search });
  const assign = useAssignBed();

  async function choose({ id: workerId, name, bed: present }: WorkerRow): Promise<void> {
    if (assign.isSending) return;
    const fromBedId = present?.bedId ?? null;
    const { failure } = await assign.send({ workerId, bedId: bed.id, fromBedId });
    if (failure) return;
    onClose();
    showToast(t('bedMap.assigned', { name, label: bed.label }));
  }

  const showEveryone = { label: t('bedMap.everyone'), onPress: () => setStatus(undefined) };
  return (
    <Sheet
      list
      title={t('bedMap.assignTo', { label: bed.label })}
      onClose={onClose}
      error={assign.failure?.message}
      toolbar={
        <>
          <Chips
            value={status}
            onChange={setStatus}
            options={[
              { value: 'noBed', label: t('bedMap.withoutBed') },
              { value: undefined, label: t('bedMap.everyone') },
            ]}
          />
          <SearchIfLong
            query={workers}
            placeholder={t('workers.search')}
            value={search}
            onChange={setSearch}
          />
        </>
      }
    >
      <PagedList
        query={workers}
        empty={{
          icon: 'people',
          title: t('common.noMatches'),
          hint: status && t('bedMap.nobodyWaitingHint'),
          action: status && { kind: 'tonal', ...showEveryone },
        }}
        renderItem={(worker) => (
          <ListCard
            title={worker.name}
            initial={worker.name}
            subtitle={
              worker.bed ? placeText(worker.bed) : fieldText('nationality', worker.nationality)
            }
            pill={statusPill(worker.status)}
            onPress={() => void choose(worker)}
          />
        )}
      />
    </Sheet>
  );
}
