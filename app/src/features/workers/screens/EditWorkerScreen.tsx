import { type WorkerDetail, workerFormSchema } from '@housing/domain';
import type { ReactElement } from 'react';
import { Button, QueryView, Screen } from '@/components';
import { useCallForm } from '@/hooks';
import { t } from '@/i18n';
import { go } from '@/navigation/go';
import type { ScreenProps } from '@/navigation/params';
import { showToast } from '@/services/toast';
import { useEditWorker, useWorker } from '../api';
import { WorkerFormFields } from '../components/WorkerFormFields';

function EditForm({ worker }: { worker: WorkerDetail }): ReactElement {
  const { id, name, idNumber, nationality, gender, phone, crew } = worker;
  const { send } = useEditWorker();
  const form = useCallForm({
    schema: workerFormSchema,
    defaults: { name, idNumber, nationality, gender, phone: phone ?? '', crew: crew ?? '' },
    send: (values) => send({ id, ...values }),
    onSaved: () => {
      showToast(t('workers.saved'));
      go.back();
    },
  });
  return (
    <Screen
      title={t('workers.editTitle')}
      form={form}
      footer={<Button label={t('common.save')} busy={form.isSaving} onPress={form.submit} />}
    >
      <WorkerFormFields form={form} />
    </Screen>
  );
}

export function EditWorkerScreen({ route }: ScreenProps<'EditWorker'>): ReactElement {
  const query = useWorker(route.params);
  if (query.data) return <EditForm worker={query.data} />;
  return (
    <Screen title={t('workers.editTitle')}>
      <QueryView query={query}>{() => null}</QueryView>
    </Screen>
  );
}
