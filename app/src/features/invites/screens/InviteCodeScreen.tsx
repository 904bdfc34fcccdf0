import { inviteCalls } from '@housing/domain';
import { nanoid } from '@reduxjs/toolkit';
import type { ReactElement } from 'react';
import { Button, Card, Column, ErrorStrip, IconTile, Screen, Text, TextField } from '@/components';
import { useCallForm } from '@/hooks';
import { t } from '@/i18n';
import { deviceStore } from '@/services/deviceStore';
import { startSession, useAppDispatch } from '@/store';
import { useJoin } from '../api';

/** Lets this phone, and no other, send a code again when the reply was lost. */
function installId(): string {
  const id = deviceStore.read('installId') ?? nanoid();
  deviceStore.write('installId', id);
  return id;
}

export function InviteCodeScreen(): ReactElement {
  const dispatch = useAppDispatch();
  const { send } = useJoin();
  const form = useCallForm({
    schema: inviteCalls.join.input,
    defaults: { code: '' },
    send: ({ code }) => send({ code, installId: installId() }),
    onSaved: (session) => void dispatch(startSession(session)),
  });
  return (
    <Screen title={t('invites.haveCode')}>
      <Card gap="lg">
        <Column align="center" gap="sm">
          <IconTile icon="key" tone="good" size={60} round />
          <Text ink="second" align="center">
            {t('invites.codeHint')}
          </Text>
        </Column>
        <TextField
          form={form}
          name="code"
          kind="code"
          label={t('invites.code')}
          autoFocus
          submits
        />
        <ErrorStrip message={form.message} />
        <Button label={t('accounts.signIn')} onPress={form.submit} busy={form.isSaving} />
      </Card>
    </Screen>
  );
}
