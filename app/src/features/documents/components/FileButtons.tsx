import { useState, type ReactElement } from 'react';
import { Button, Grid } from '@/components';
import { t } from '@/i18n';
import type { FileAction } from '@/services/fileTypes';

const ACTIONS = [
  ['preview', 'eye-outline', 'documents.preview'],
  ['share', 'share-outline', 'common.share'],
  ['print', 'print-outline', 'common.print'],
] as const;

export function FileButtons({
  onOpen,
}: {
  onOpen: (action: FileAction) => Promise<void>;
}): ReactElement {
  const [underWay, setUnderWay] = useState<FileAction>();
  async function open(action: FileAction): Promise<void> {
    setUnderWay(action);
    await onOpen(action);
    setUnderWay(undefined);
  }
  return (
    <Grid columns={ACTIONS.length}>
      {ACTIONS.map(([action, icon, label]) => (
        <Button
          key={action}
          small
          kind="tonal"
          icon={icon}
          label={t(label)}
          busy={underWay === action}
          onPress={() => open(action)}
        />
      ))}
    </Grid>
  );
}
