import type { ReactElement } from 'react';
import { ConfirmSheet } from '@/components';
import { t } from '@/i18n';
import { showToast } from '@/services/toast';
import { useAddWorker } from '../api';
import type { WorkerValues } from './WorkerFormFields';

interface RestoreSheetProps {
  worker: WorkerValues;
  onClose: () => void;
  onDone?: () => void;
}

export function RestoreSheet({ worker, onClose, onDone }: RestoreSheetProps): ReactElement {
  const { name, idNumber, nationality, gender, phone, crew } = worker;
  const { send } = useAddWorker();
  return (
    <ConfirmSheet
      title={t('workers.restoreTitle')}
      message={t('workers.restoreMessage', { name })}
      confirmLabel={t('workers.restore')}
      onConfirm={() => send({ name, idNumber, nationality, gender, phone, crew, restore: true })}
      onDone={() => {
        showToast(t('workers.restored', { name }));
        onDone?.();
      }}
      onClose={onClose}
    />
  );
}
