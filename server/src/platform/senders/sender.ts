export interface Message {
  /** A `+9665…` number or an e-mail address. */
  to: string;
  subject: string;
  text: string;
}

export interface Sender {
  /** Rejects when the message was not accepted, so that the outbox tries it again. */
  send: (message: Message) => Promise<void>;
}

/** With sample data nothing leaves the machine. */
export const terminalSender: Sender = {
  async send({ to, text }) {
    console.log(`Message to ${to}: ${text}`);
  },
};
