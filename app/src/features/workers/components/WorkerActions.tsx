import type { WorkerDetail } from '@housing/domain';
import { type ReactElement, useState } from 'react';
import { Button, Column, Row } from '@/components';
import { BedPickerSheet, MarkLeftSheet, ReleaseSheet } from '@/features/housing';
import { InviteSheet } from '@/features/invites/components/InviteSheet';
import { t } from '@/i18n';
import { RestoreSheet } from './RestoreSheet';

export function WorkerActions({ worker }: { worker: WorkerDetail }): ReactElement {
  const [open, setOpen] = useState<'restore' | 'bed' | 'release' | 'markLeft' | 'invite'>();
  const close = (): void => setOpen(undefined);
  const secondary = (action: 'release' | 'markLeft'): ReactElement => (
    <Button
      grow
      small
      kind="secondary"
      label={t(`housing.${action}`)}
      onPress={() => setOpen(action)}
    />
  );
  return (
    <>
      {worker.status === 'left' ? (
        <Button label={t('workers.restore')} onPress={() => setOpen('restore')} />
      ) : (
        <Column gap="sm">
          <Button
            label={t(worker.bed ? 'housing.moveOrSwap' : 'housing.assign')}
            onPress={() => setOpen('bed')}
          />
          <Button
            kind="tonal"
            icon="key"
            label={t('invites.invite')}
            onPress={() => setOpen('invite')}
          />
          <Row align="flex-start">
            {worker.bed && secondary('release')}
            {secondary('markLeft')}
          </Row>
        </Column>
      )}
      {open === 'restore' && <RestoreSheet worker={worker} onClose={close} />}
      {open === 'bed' && <BedPickerSheet worker={worker} onClose={close} />}
      {open === 'invite' && <InviteSheet worker={worker} onClose={close} />}
      {open === 'release' && (
        <ReleaseSheet workerIds={[worker.id]} name={worker.name} onClose={close} />
      )}
      {open === 'markLeft' && (
        <MarkLeftSheet workerIds={[worker.id]} name={worker.name} onClose={close} />
      )}
    </>
  );
}
