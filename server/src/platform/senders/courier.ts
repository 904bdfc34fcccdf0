import { sql } from 'kysely';
import type { Clock } from '../clock';
import type { Db } from '../database/tables';
import type { Sender } from './sender';

export interface Courier {
  /** Sends all that is due. Passes run one after another, and none rejects. */
  deliver: () => Promise<void>;
}

interface CourierOptions {
  db: Db;
  clock: Clock;
  sender: Sender;
  onError: (error: unknown) => void;
}

const BATCH_SIZE = 10;

/** Gives whether it found anything to send. */
async function deliverBatch({ db, clock, sender, onError }: CourierOptions): Promise<boolean> {
  const now = clock.now();
  // Putting the next try off first keeps other processes away and covers a crash mid-send.
  const batch = await db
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
    .returning(['outbox.id', 'address as to', 'subject', 'text'])
    .execute();
  await Promise.all(
    batch.map(({ id, ...message }) =>
      sender
        .send(message)
        .then(() => db.deleteFrom('outbox').where('id', '=', id).execute())
        .catch(onError),
    ),
  );
  return batch.length > 0;
}

export function createCourier(options: CourierOptions): Courier {
  let lastPass = Promise.resolve();
  const deliverAll = async (): Promise<void> => {
    while (await deliverBatch(options));
  };
  return { deliver: () => (lastPass = lastPass.then(deliverAll).catch(options.onError)) };
}
