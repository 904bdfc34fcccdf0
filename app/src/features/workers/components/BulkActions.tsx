import { type ReactElement, useState } from 'react';
import { Button, SelectionBar } from '@/components';
import type { Selection } from '@/hooks';
import { t } from '@/i18n';
import { SetCrewSheet } from './SetCrewSheet';

export function BulkActions({ selection }: { selection: Selection }): ReactElement {
  const [open, setOpen] = useState<'crew'>();
  const sheet = {
    workerIds: selection.ids,
    onClose: () => setOpen(undefined),
    onDone: selection.clear,
  };
  return (
    <>
      <SelectionBar count={selection.ids.length} onClear={selection.clear}>
        <Button
          grow
          small
          kind="tonal"
          label={t('workers.setCrew')}
          onPress={() => setOpen('crew')}
        />
      </SelectionBar>
      {open === 'crew' && <SetCrewSheet {...sheet} />}
    </>
  );
}
