import { type Id, workerFormSchema } from '@housing/domain';
import type { ReactElement } from 'react';
import { Sheet } from '@/components';
import { useCallForm } from '@/hooks';
import { t } from '@/i18n';
import { showToast } from '@/services/toast';
import { useSetCrew } from '../api';
import { CrewField } from './CrewField';

interface SetCrewSheetProps {
  workerIds: Id[];
  onClose: () => void;
  onDone: () => void;
}

const crewSchema = workerFormSchema.pick({ crew: true });

export function SetCrewSheet({ workerIds, onClose, onDone }: SetCrewSheetProps): ReactElement {
  const { send } = useSetCrew();
  const form = useCallForm({
    schema: crewSchema,
    defaults: { crew: '' },
    send: ({ crew }) => send({ workerIds, crew }),
    onSaved: ({ done, skipped }) => {
      const saved = t('workers.crewSet', { workers: t('common.workers', { count: done.length }) });
      if (skipped.length === 0) showToast(saved);
      else showToast(`${saved} ${t('workers.crewSkipped', { count: skipped.length })}`, 'brand');
      onClose();
      onDone();
    },
  });
  return (
    <Sheet
      title={t('workers.setCrew')}
      subtitle={t('common.workers', { count: workerIds.length })}
      form={form}
      onClose={onClose}
      action={{ label: t('common.save'), onPress: form.submit }}
    >
      <CrewField form={form} name="crew" hint={t('workers.crewHint')} />
    </Sheet>
  );
}
