import { createTransport } from 'nodemailer';
import type { Sender } from './sender';

export interface RemoteSenderSettings {
  mail?: { url: string; from: string };
  sms?: { url: string; token?: string };
}

const TIMEOUT_MS = 15_000;

/** E-mail goes by SMTP, and SMS to the operator's own webhook as JSON `{ to, text }`. */
export function createRemoteSender({ mail, sms }: RemoteSenderSettings): Sender {
  const transport =
    mail && createTransport({ url: mail.url, connectionTimeout: TIMEOUT_MS }, { from: mail.from });
  return {
    async send({ to, subject, text }) {
      if (to.includes('@')) {
        if (!transport) throw new Error('SMTP_URL is not set');
        await transport.sendMail({ to, subject, text });
        return;
      }
      if (!sms) throw new Error('SMS_WEBHOOK_URL is not set');
      const { ok, status } = await fetch(sms.url, {
        method: 'POST',
        headers: {
          'content-type': 'application/json',
          ...(sms.token && { authorization: `Bearer ${sms.token}` }),
        },
        body: JSON.stringify({ to, text }),
        redirect: 'error',
        signal: AbortSignal.timeout(TIMEOUT_MS),
      });
      if (!ok) throw new Error(`The SMS webhook answered ${status}`);
    },
  };
}
