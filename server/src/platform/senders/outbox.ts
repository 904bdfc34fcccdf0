import { addMinutes, translate, type Language } from '@housing/domain';
import { afterCommit, type Work } from '../context';
import { tableOf } from '../database/expressions';

export interface OutgoingMessage {
  address: string;
  language: Language;
  text: string;
}

const DAY_MINUTES = 24 * 60;

/** Sends once the transaction commits. A message is wiped when sent, or when its time is up. */
export async function queueMessages(
  work: Work,
  messages: readonly OutgoingMessage[],
  usefulMinutes = DAY_MINUTES,
): Promise<void> {
  if (messages.length === 0) return;
  const rows = messages.map(({ address, language, text }) => ({
    address,
    subject: translate(language, 'productName'),
    text,
    nextTryAt: work.now,
    expiresAt: addMinutes(work.now, usefulMinutes),
  }));
  await work.db
    .insertInto('outbox')
    .columns(['address', 'subject', 'text', 'nextTryAt', 'expiresAt'])
    .expression(
      tableOf(rows, {
        address: 'text',
        subject: 'text',
        text: 'text',
        nextTryAt: 'timestamptz',
        expiresAt: 'timestamptz',
      }),
    )
    .execute();
  await afterCommit(work, work.wakeCourier);
}
