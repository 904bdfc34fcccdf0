import type { WorkerDetail } from '@housing/domain';
import { type ReactElement, useState } from 'react';
import { Button } from '@/components';
import { t } from '@/i18n';
import { RestoreSheet } from './RestoreSheet';

export function WorkerActions({ worker }: { worker: WorkerDetail }): ReactElement {
  const [open, setOpen] = useState<'restore'>();
  const close = (): void => setOpen(undefined);
  return (
    <>
      {worker.status === 'left' && (
        <Button label={t('workers.restore')} onPress={() => setOpen('restore')} />
      )}
      {open === 'restore' && <RestoreSheet worker={worker} onClose={close} />}
    </>
  );
}
