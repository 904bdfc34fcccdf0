import type { GiveBackEffect } from '@housing/domain';
import type { ReactElement } from 'react';
import { Note, QueryView, Skeleton } from '@/components';
import { format, t } from '@/i18n';
import type { Query } from '@/store';
import { Effects } from './Effects';

/** What giving back would do, however the beds were chosen. */
export function GiveBackPreview({ preview }: { preview: Query<GiveBackEffect> }): ReactElement {
  return (
    <QueryView query={preview} loading={<Skeleton cards={1} />}>
      {({ bedCount, workerCount, lastDay, savingHalalas, cancelledContracts }) => (
        <>
          <Effects
            beds={bedCount}
            workers={workerCount > 0 ? workerCount : undefined}
            when={{ label: t('contracts.lastDay'), value: format.day(lastDay) }}
            money={{ label: t('contracts.monthlySaving'), halalas: savingHalalas }}
          />
          {workerCount > 0 && <Note tone="caution" message={t('contracts.giveBackEvicts')} />}
          {cancelledContracts > 0 && (
            <Note tone="caution" message={t('contracts.giveBackCancels')} />
          )}
        </>
      )}
    </QueryView>
  );
}
