import { workerFormSchema } from '@housing/domain';
import { type ReactElement, useRef, useState } from 'react';
import { Button, Row, Screen } from '@/components';
import { useCallForm } from '@/hooks';
import { t } from '@/i18n';
import { go } from '@/navigation/go';
import { showToast } from '@/services/toast';
import { useAddWorker } from '../api';
import { RestoreSheet } from '../components/RestoreSheet';
import { WorkerFormFields } from '../components/WorkerFormFields';

const NOBODY = { name: '', idNumber: '', phone: '' };

export function AddWorkerScreen(): ReactElement {
  const { send } = useAddWorker();
  const addsAnother = useRef(false);
  const [isOfferingRestore, setIsOfferingRestore] = useState(false);
  const form = useCallForm({
    schema: workerFormSchema,
    defaults: { ...NOBODY, nationality: '', crew: '' },
    send: (values) => send(values),
    onSaved: ({ name }) => {
      showToast(t('workers.added', { name }));
      if (addsAnother.current) startNext();
      else go.back();
    },
    onFailed: (failure) =>
      setIsOfferingRestore(failure.kind === 'refused' && failure.problem.code === 'workerArchived'),
  });

  /** The next worker is most often of the same crew, nationality and gender. */
  function startNext(): void {
    form.reset({ ...form.getValues(), ...NOBODY }, { keepFieldsRef: true });
    form.setFocus('name');
  }

  function save(another: boolean): void {
    addsAnother.current = another;
    void form.submit();
  }

  return (
    <Screen
      title={t('workers.add')}
      form={form}
      footer={
        <Row>
          <Button
            grow
            kind="tonal"
            label={t('workers.saveAndAdd')}
            disabled={form.isSaving}
            onPress={() => save(true)}
          />
          <Button grow label={t('common.save')} busy={form.isSaving} onPress={() => save(false)} />
        </Row>
      }
    >
      <WorkerFormFields form={form} />
      {isOfferingRestore && (
        <RestoreSheet
          worker={form.getValues()}
          onClose={() => setIsOfferingRestore(false)}
          onDone={startNext}
        />
      )}
    </Screen>
  );
}
