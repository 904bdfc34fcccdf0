import { CODE_RESEND_SECONDS, type Address } from '@housing/domain';
import { useEffect, useState, type ReactElement } from 'react';
import { Button, Column, Text } from '@/components';
import { t } from '@/i18n';
import { showToast } from '@/services/toast';
import { useRequestCode } from '../api';

export function ResendCode({ address }: { address: Address }): ReactElement {
  const request = useRequestCode();
  const [sentAt, setSentAt] = useState(Date.now);
  const [now, setNow] = useState(sentAt);
  // Counted from the clock, since timers stop while the user is away reading the message.
  const seconds = CODE_RESEND_SECONDS - Math.floor(Math.max(now - sentAt, 0) / 1000);
  const isWaiting = seconds > 0;
  useEffect(() => {
    const timer = isWaiting ? setInterval(() => setNow(Date.now()), 1000) : undefined;
    return () => clearInterval(timer);
  }, [isWaiting]);

  async function resend(): Promise<void> {
    if (!(await request.run(address))) return;
    setSentAt(Date.now());
    showToast(t('accounts.codeResent'));
  }

  if (!isWaiting) {
    return (
      <Button
        kind="text"
        small
        label={t('accounts.resend')}
        onPress={resend}
        busy={request.isSending}
      />
    );
  }
  return (
    <Column padding="md">
      <Text variant="detail" align="center">
        {t('accounts.resendIn', { seconds })}
      </Text>
    </Column>
  );
}
