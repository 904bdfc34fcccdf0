import { useState, type ReactElement } from 'react';
import { Button, ConfirmSheet } from '@/components';
import { t } from '@/i18n';
import { showToast } from '@/services/toast';
import { forgetSession, useAppDispatch } from '@/store';
import { useRequestDeletion } from '../api';

export function DeleteAccountButton(): ReactElement {
  const dispatch = useAppDispatch();
  const { send } = useRequestDeletion();
  const [isAsking, setIsAsking] = useState(false);
  const leave = (): void => {
    void dispatch(forgetSession());
    showToast(t('deletion.requested'));
  };
  return (
    <>
      <Button
        kind="dangerOutline"
        icon="trash-outline"
        label={t('deletion.request')}
        onPress={() => setIsAsking(true)}
      />
      <ConfirmSheet
        open={isAsking}
        danger
        title={t('deletion.request')}
        message={t('deletion.requestMessage')}
        confirmLabel={t('deletion.request')}
        onConfirm={() => send({})}
        onDone={leave}
        onClose={() => setIsAsking(false)}
      />
    </>
  );
}
