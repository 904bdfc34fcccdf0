import { CODE_LENGTH, type Address } from '@housing/domain';
import { useState, type ReactElement } from 'react';
import {
  Badge,
  Button,
  Card,
  CodeEntry,
  Column,
  ErrorStrip,
  IconTile,
  Screen,
  Text,
} from '@/components';
import { t } from '@/i18n';
import { go } from '@/navigation/go';
import type { ScreenProps } from '@/navigation/params';
import { startSession, useAppDispatch } from '@/store';
import { useVerifyCode } from '../api';
import { addressText } from '../components/AddressField';
import { ResendCode } from '../components/ResendCode';

function SentTo({ address }: { address: Address }): ReactElement {
  return (
    <Column align="center" gap="sm">
      <IconTile icon={address.phone ? 'chatbubble-ellipses' : 'mail'} size={60} round />
      <Text ink="second" align="center">
        {t('accounts.codeSentTo')}
      </Text>
      <Badge tone="neutral" label={addressText(address)} />
    </Column>
  );
}

export function CodeScreen({ route }: ScreenProps<'Code'>): ReactElement {
  const address = route.params?.address ?? {};
  const dispatch = useAppDispatch();
  const verify = useVerifyCode();
  const [code, setCode] = useState('');
  const [error, setError] = useState<string>();

  async function signIn(typed: string): Promise<void> {
    const { data: session, failure } = await verify.send({ ...address, code: typed });
    if (session) return dispatch(startSession(session));
    const isRefused = failure.kind === 'refused';
    setError((isRefused && failure.problem.fields?.code) || failure.message);
    if (isRefused) setCode('');
  }
  function type(typed: string): void {
    setCode(typed);
    setError(undefined);
    if (typed.length === CODE_LENGTH && typed !== code) void signIn(typed);
  }

  return (
    <Screen title={t('accounts.codeTitle')}>
      <Card gap="lg">
        <SentTo address={address} />
        <CodeEntry
          label={t('accounts.code')}
          length={CODE_LENGTH}
          value={code}
          onChange={type}
          isWrong={Boolean(error)}
        />
        <ErrorStrip message={error} />
        <Button
          label={t('accounts.signIn')}
          onPress={() => signIn(code)}
          busy={verify.isSending}
          disabled={code.length < CODE_LENGTH}
        />
      </Card>
      <Column gap="none">
        <ResendCode address={address} />
        <Button
          kind="text"
          small
          label={t(address.phone ? 'accounts.changePhone' : 'accounts.changeEmail')}
          onPress={go.back}
        />
      </Column>
    </Screen>
  );
}
