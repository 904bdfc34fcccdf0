import { type Bulk, workerFormSchema } from '@housing/domain';
import { type ReactElement, useState } from 'react';
import { Sheet } from '@/components';
import { BulkResult, type SelectionSheetProps } from '@/features/housing';
import { useCallForm } from '@/hooks';
import { t } from '@/i18n';
import { useSetCrew } from '../api';
import { CrewField } from './CrewField';

const crewSchema = workerFormSchema.pick({ crew: true });

export function SetCrewSheet({ workerIds, ...exits }: SelectionSheetProps): ReactElement {
  const { send } = useSetCrew();
  const [result, setResult] = useState<Bulk>();
  const form = useCallForm({
    schema: crewSchema,
    defaults: { crew: '' },
    send: ({ crew }) => send({ workerIds, crew }),
    onSaved: setResult,
  });
  const title = t('workers.setCrew');
  if (result) {
    return <BulkResult {...exits} title={title} summaryKey="workers.crewSet" result={result} />;
  }
  return (
    <Sheet
      title={title}
      subtitle={t('common.workers', { count: workerIds.length })}
      form={form}
      onClose={exits.onClose}
      action={{ label: t('common.save'), onPress: form.submit }}
    >
      <CrewField form={form} name="crew" hint={t('workers.crewHint')} />
    </Sheet>
  );
}
