import type { Id, Instant } from '@housing/domain';
import { sql } from 'kysely';
import type { Clock } from '../clock';
import type { Db } from '../database/tables';
import { countMessage, type DailyCap } from './dailyCap';
import { notSent, type Message, type Sender } from './sender';

export interface Courier {
  /** Sends all that is due. Passes run one after another, and none rejects. */
  deliver: () => Promise<void>;
}

interface CourierOptions {
  db: Db;
  clock: Clock;
  sender: Sender;
  dailyCap: DailyCap;
  onError: (error: unknown) => void;
}

interface DueMessage extends Message {
  id: Id;
  sentFor: Id | null;
  tries: number;
}

const BATCH_SIZE = 10;

/** Putting the next try off first keeps other processes away and covers a crash mid-send. */
function takeDue(db: Db, now: Instant): Promise<DueMessage[]> {
  return db
    .with('due', (query) =>
      query
        .selectFrom('outbox')
        .select('id')
        .where('nextTryAt', '<=', now)
        .where('expiresAt', '>', now)
        .orderBy('expiresAt')
        .orderBy('id')
        .limit(BATCH_SIZE)
        .forUpdate()
        .skipLocked(),
    )
    .updateTable('outbox')
    .from('due')
    .whereRef('outbox.id', '=', 'due.id')
    .set({
      tries: sql`tries + 1`,
      nextTryAt: sql`${now}::timestamptz + interval '30 seconds' * 2 ^ least(tries, 7)`,
    })
    .returning(['outbox.id', 'address as to', 'subject', 'text', 'sentFor', 'tries'])
    .execute();
}

/** Only a first try counts against the cap, so that a gateway's outage cannot use it up. */
async function deliverOne(
  { db, clock, sender, dailyCap }: CourierOptions,
  { id, sentFor, tries, ...message }: DueMessage,
): Promise<void> {
  const nextTryAt =
    tries === 1 && (await countMessage({ db, now: clock.now() }, dailyCap, sentFor));
  if (nextTryAt) {
    await db.updateTable('outbox').set({ tries: 0, nextTryAt }).where('id', '=', id).execute();
    throw notSent('DAILY_CAP_REACHED');
  }
  await sender.send(message);
  await db.deleteFrom('outbox').where('id', '=', id).execute();
}

async function deliverAll(options: CourierOptions): Promise<void> {
  let batch: DueMessage[];
  do {
    batch = await takeDue(options.db, options.clock.now());
    await Promise.all(batch.map((message) => deliverOne(options, message).catch(options.onError)));
  } while (batch.length === BATCH_SIZE);
}

export function createCourier(options: CourierOptions): Courier {
  let lastPass = Promise.resolve();
  const pass = (): Promise<void> => deliverAll(options).catch(options.onError);
  return { deliver: () => (lastPass = lastPass.then(pass)) };
}
