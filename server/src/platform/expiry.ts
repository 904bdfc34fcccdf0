import { addHours } from '@housing/domain';
import type { TimedRule } from './sweep';

/** A phone may hold an unsent request for weeks, and its replay must still be recognised. */
const IDEMPOTENCY_HOURS = 90 * 24;

export const forgetExpiredRecords: TimedRule = {
  async run({ db, now }) {
    await db.deleteFrom('outbox').where('expiresAt', '<=', now).execute();
    await db.deleteFrom('rateLimits').where('resetsAt', '<=', now).execute();
    await db
      .deleteFrom('idempotencyKeys')
      .where('createdAt', '<=', addHours(now, -IDEMPOTENCY_HOURS))
      .execute();
  },
};
