import { type ReactElement, useState } from 'react';
import { ActionRow, Button, IconButton, Rows, SelectionBar, Sheet } from '@/components';
import { MarkLeftSheet, MoveSheet, ReleaseSheet } from '@/features/housing';
import { SlipsSheet } from '@/features/invites/components/SlipsSheet';
import type { Selection } from '@/hooks';
import { t } from '@/i18n';
import { go } from '@/navigation/go';
import { SetCrewSheet } from './SetCrewSheet';

const MORE_ACTIONS = [
  { icon: 'swap-horizontal', title: t('housing.moveToProperty'), sheet: MoveSheet },
  { icon: 'people', title: t('workers.setCrew'), sheet: SetCrewSheet },
  { icon: 'key', title: t('invites.slips'), sheet: SlipsSheet },
  { icon: 'person-remove', tone: 'bad', title: t('housing.markLeft'), sheet: MarkLeftSheet },
] as const;

export function BulkActions({ selection }: { selection: Selection }): ReactElement {
  const { ids: workerIds, clear } = selection;
  const [open, setOpen] = useState<'more' | { sheet: typeof ReleaseSheet }>();
  const close = (): void => setOpen(undefined);

  function fill(): void {
    go.to('FillBeds', { workerIds });
    clear();
  }

  return (
    <>
      <SelectionBar count={workerIds.length} onClear={clear}>
        <Button grow small kind="tonal" label={t('housing.fill')} onPress={fill} />
        <Button
          grow
          small
          kind="tonal"
          label={t('housing.release')}
          onPress={() => setOpen({ sheet: ReleaseSheet })}
        />
        <IconButton
          icon="ellipsis-horizontal"
          label={t('housing.moreActions')}
          onPress={() => setOpen('more')}
        />
      </SelectionBar>
      <Sheet
        open={open === 'more'}
        title={t('housing.moreActions')}
        subtitle={t('common.workers', { count: workerIds.length })}
        onClose={close}
      >
        <Rows>
          {MORE_ACTIONS.map(({ sheet, ...action }) => (
            <ActionRow key={action.title} {...action} onPress={() => setOpen({ sheet })} />
          ))}
        </Rows>
      </Sheet>
      {typeof open === 'object' && (
        <open.sheet workerIds={workerIds} onClose={close} onDone={clear} />
      )}
    </>
  );
}
