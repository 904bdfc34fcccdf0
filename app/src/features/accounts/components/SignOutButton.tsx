import { useState, type ReactElement } from 'react';
import { Button, ConfirmSheet, Note } from '@/components';
import { useUnsentCount, useUser } from '@/hooks';
import { t } from '@/i18n';
import { signOut, useAppDispatch } from '@/store';

export function SignOutButton(): ReactElement {
  const dispatch = useAppDispatch();
  const isWorker = useUser().role === 'worker';
  const unsent = useUnsentCount();
  const [isAsking, setIsAsking] = useState(false);
  return (
    <>
      <Button
        kind="danger"
        icon="log-out-outline"
        label={t('accounts.signOut')}
        onPress={() => setIsAsking(true)}
      />
      <ConfirmSheet
        open={isAsking}
        danger
        title={t('accounts.signOutTitle')}
        message={t(isWorker ? 'accounts.signOutWorker' : 'accounts.signOutMessage')}
        confirmLabel={t('accounts.signOut')}
        onConfirm={async () => ({ data: await dispatch(signOut()) })}
        onClose={() => setIsAsking(false)}
      >
        {unsent > 0 && (
          <Note tone="caution" icon="warning" message={t('accounts.unsent', { count: unsent })} />
        )}
      </ConfirmSheet>
    </>
  );
}
