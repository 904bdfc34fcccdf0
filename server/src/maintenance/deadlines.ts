import { addHours, HOURS_TO_SAY_NOT_FIXED, type Id, type Instant } from '@housing/domain';
import { sql } from 'kysely';
import { notify } from '../notices/notify';
import type { TimedRule } from '../platform/sweep';
import { faultNotice } from './faultNotices';
import { placeNames } from './places';
import { addToTimelines } from './timeline';

export const tellLeadsOfOverdueJobs: TimedRule = {
  async run(work) {
    // Locked in id order, as staff's bulk actions do, so that the two cannot deadlock.
    const newlyOverdue = work.db
      .selectFrom('maintenanceJobs')
      .select('id')
      .where('dueAt', '<=', work.now)
      .where('leadsTold', '=', false)
      .orderBy('id')
      .forUpdate();
    const jobs = await work.db
      .updateTable('maintenanceJobs as job')
      .set({ leadsTold: true })
      .where('id', 'in', newlyOverdue)
      .returning([
        'category',
        sql<Id>`(select min(id) from maintenance_requests where job_id = job.id)`.as('requestId'),
        ...placeNames,
      ])
      .execute();
    await notify(
      work,
      jobs.map((job) => ({ ...faultNotice('jobOverdue', 'leads', job), bySender: true })),
    );
  },
  async nextDue({ db }) {
    const { dueAt } = await db
      .selectFrom('maintenanceJobs')
      .select(sql<Instant | null>`min(due_at)`.as('dueAt'))
      .where('leadsTold', '=', false)
      .executeTakeFirstOrThrow();
    return dueAt;
  },
};

const closesAt = sql<Instant>`resolved_at + make_interval(hours => ${HOURS_TO_SAY_NOT_FIXED})`;

export const closeResolvedRequests: TimedRule = {
  async run(work) {
    const closed = await work.db
      .updateTable('maintenanceRequests')
      .set({ status: 'closed' })
      .where('status', '=', 'resolved')
      .where('resolvedAt', '<=', addHours(work.now, -HOURS_TO_SAY_NOT_FIXED))
      .returning(['id', closesAt.as('at')])
      .execute();
    if (closed.length > 0) await addToTimelines(work, closed, { kind: 'closed' });
  },
  async nextDue({ db }) {
    const first = await db
      .selectFrom('maintenanceRequests')
      .select(closesAt.as('at'))
      .where('status', '=', 'resolved')
      .orderBy('resolvedAt')
      .limit(1)
      .executeTakeFirst();
    return first?.at ?? null;
  },
};
