import {
  idSchema,
  instantField,
  type CallReply,
  type CheckedInput,
  type Id,
  type jobCalls,
} from '@housing/domain';
import { sql } from 'kysely';
import { z } from 'zod';
import type { Context } from '../platform/context';
import { countWhere } from '../platform/database/expressions';
import { readCursor, toPage } from '../platform/database/paging';
import { nameOf } from './scope';

const cursorSchema = z.tuple([instantField, idSchema]);

const ownRequests = sql`maintenance_requests where job_id = job.id`;
const jobFacts = [
  sql<string>`(select name from properties where id = job.property_id)`.as('propertyName'),
  sql<string | null>`(select label from rooms where id = job.room_id)`.as('roomLabel'),
  sql<number>`(select count(*)::int from ${ownRequests})`.as('requestCount'),
  sql<Id>`(select min(id) from ${ownRequests})`.as('requestId'),
  sql<string>`(select description from ${ownRequests} order by id limit 1)`.as('description'),
] as const;

export async function listJobs(
  { db, caller, now }: Context<'staff'>,
  input: CheckedInput<typeof jobCalls.list>,
): Promise<CallReply<typeof jobCalls.list>> {
  const { propertyId, category, only, limit } = input;
  const groups = {
    mine: sql<boolean>`job.staff_id = ${caller.userId}`,
    unassigned: sql<boolean>`job.staff_id is null`,
    overdue: sql<boolean>`job.due_at <= ${now}`,
  };
  const jobs = db
    .selectFrom('maintenanceJobs as job')
    .where((eb) => eb.and({ propertyId, category }));
  const counts = await jobs
    .select([
      countWhere().as('all'),
      countWhere(groups.mine).as('mine'),
      countWhere(groups.unassigned).as('unassigned'),
      countWhere(groups.overdue).as('overdue'),
    ])
    .executeTakeFirstOrThrow();

  const after = readCursor(input, cursorSchema);
  let page = only ? jobs.where(groups[only]) : jobs;
  if (after) page = page.where(sql<boolean>`(job.due_at, job.id) > (${after[0]}, ${after[1]})`);
  const rows = await page
    .select(['id', 'category', 'status', 'dueAt', ...jobFacts])
    .select([groups.overdue.as('overdue'), nameOf(caller, 'job.staffId').as('staffName')])
    .orderBy('dueAt')
    .orderBy('id')
    .limit(limit + 1)
    .execute();
  return { ...toPage(rows, input, ({ dueAt, id }) => [dueAt, id]), counts };
}
