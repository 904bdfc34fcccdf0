import { addMinutes, translate, type Id, type Language } from '@housing/domain';
import { afterCommit, type Work } from '../context';
import { tableOf } from '../database/expressions';
import { DAY_MINUTES } from '../limits';
import { refuse } from '../refusal';
import { channelOf } from './sender';

export interface OutgoingMessage {
  address: string;
  language: Language;
  text: string;
  /** The user whom it serves: the reader of a code or notice, or the sender of an invitation. */
  sentFor: Id | null;
}

/** For a message that someone is about to wait for. */
export function requireChannelTo({ missingChannel }: Work, address: string): void {
  const field = channelOf(address);
  if (field !== missingChannel) return;
  throw refuse(field === 'phone' ? 'smsNotSetUp' : 'mailNotSetUp', { field });
}

/** Sends once the transaction commits. A message is wiped when sent, or when its time is up. */
export async function queueMessages(
  work: Work,
  messages: readonly OutgoingMessage[],
  usefulMinutes = DAY_MINUTES,
): Promise<void> {
  const rows = messages
    .filter(({ address }) => channelOf(address) !== work.missingChannel)
    .map((message) => ({
      ...message,
      subject: translate(message.language, 'productName'),
      nextTryAt: work.now,
      expiresAt: addMinutes(work.now, usefulMinutes),
    }));
  if (rows.length === 0) return;
  await work.db
    .insertInto('outbox')
    .columns(['address', 'subject', 'text', 'sentFor', 'nextTryAt', 'expiresAt'])
    .expression(
      tableOf(rows, {
        address: 'text',
        subject: 'text',
        text: 'text',
        sentFor: 'bigint',
        nextTryAt: 'timestamptz',
        expiresAt: 'timestamptz',
      }),
    )
    .execute();
  await afterCommit(work, work.wakeCourier);
}
