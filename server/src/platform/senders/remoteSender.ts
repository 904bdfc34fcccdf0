import { createTransport } from 'nodemailer';
import { channelOf, notSent, type Sender } from './sender';

interface MailSettings {
  url: string;
  from: string;
}

interface SmsSettings {
  url: string;
  token?: string;
}

/** Shorter than the outbox's first wait, so that a hung try ends before the next begins. */
const TIMEOUT_MS = 15_000;

function bySmtp({ url, from }: MailSettings): Sender['send'] {
  const transport = createTransport(
    { url, connectionTimeout: TIMEOUT_MS, greetingTimeout: TIMEOUT_MS, socketTimeout: TIMEOUT_MS },
    { from },
  );
  return async (message) => void (await transport.sendMail(message));
}

function byWebhook({ url, token }: SmsSettings): Sender['send'] {
  return async ({ to, text }) => {
    const { ok, status, body } = await fetch(url, {
      method: 'POST',
      headers: {
        'content-type': 'application/json',
        ...(token && { authorization: `Bearer ${token}` }),
      },
      body: JSON.stringify({ to, text }),
      redirect: 'manual',
      signal: AbortSignal.timeout(TIMEOUT_MS),
    });
    await body?.cancel();
    if (!ok) throw notSent(`WEBHOOK_ANSWERED_${status}`);
  };
}

/** E-mail goes by SMTP, and SMS to the operator's own webhook as JSON `{ to, text }`. */
export function createRemoteSender({
  mail,
  sms,
}: {
  mail?: MailSettings;
  sms?: SmsSettings;
}): Sender {
  const channels = { email: mail && bySmtp(mail), phone: sms && byWebhook(sms) };
  return {
    missingChannel: (['phone', 'email'] as const).find((channel) => !channels[channel]),
    async send(message) {
      const send = channels[channelOf(message.to)];
      if (!send) throw notSent('CHANNEL_NOT_SET_UP');
      await send(message);
    },
  };
}
