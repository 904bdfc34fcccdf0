/** A message goes by SMS to a phone, or by e-mail. */
export type Channel = 'phone' | 'email';

export interface Message {
  /** A `+9665…` number or an e-mail address. */
  to: string;
  subject: string;
  text: string;
}

export interface Sender {
  /** Rejects when the message was not accepted, so that the outbox tries it again. */
  send: (message: Message) => Promise<void>;
  /** The operator has set up only the other one. */
  missingChannel?: Channel;
}

export function channelOf(address: string): Channel {
  return address.includes('@') ? 'email' : 'phone';
}

/** The reason is a code, because the log keeps no error's message. */
export function notSent(code: string): Error {
  return Object.assign(new Error(code), { code });
}

/** With sample data nothing leaves the machine. */
export const terminalSender: Sender = {
  async send({ to, text }) {
    console.log(`Message to ${to}: ${text}`);
  },
};
