import type { MapBed } from '@housing/domain';
import type { ReactElement } from 'react';
import { ActionRow } from '@/components';
import { t } from '@/i18n';
import { showToast } from '@/services/toast';
import { useRestoreBed, useTakeOutOfService } from '../api';

/** For a bed in no contract. Each way undoes the other, so neither asks first. */
export function ServiceRow({ bed, onDone }: { bed: MapBed; onDone: () => void }): ReactElement {
  const restore = useRestoreBed();
  const takeOut = useTakeOutOfService();
  const isOut = bed.status === 'outOfService';
  const change = isOut ? restore : takeOut;

  async function apply(): Promise<void> {
    if (!(await change.run({ id: bed.id }))) return;
    onDone();
    showToast(t(isOut ? 'bedMap.restored' : 'bedMap.takenOut', { label: bed.label }));
  }

  return (
    <ActionRow
      icon={isOut ? 'checkmark-circle' : 'ban'}
      tone={isOut ? 'good' : 'caution'}
      title={t(isOut ? 'bedMap.restore' : 'bedMap.takeOut')}
      hint={isOut ? undefined : t('bedMap.takeOutHint')}
      busy={change.isSending}
      onPress={apply}
    />
  );
}
