import {
  idSchema,
  instantField,
  MAX_SELECTION,
  type CallReply,
  type CheckedInput,
  type Id,
  type jobCalls,
  type JobFilter,
  type JobGroup,
} from '@housing/domain';
import { sql, type RawBuilder, type SelectQueryBuilder } from 'kysely';
import { z } from 'zod';
import { readCursor, toPage } from '../platform/database/paging';
import type { Tables } from '../platform/database/tables';
import { countEach } from './countEach';
import { placeNames } from './places';
import { nameOf, type Staff } from './scope';

type JobQuery = SelectQueryBuilder<Tables & { job: Tables['maintenanceJobs'] }, 'job', object>;

const cursorSchema = z.tuple([instantField, idSchema]);

const ownRequests = sql`maintenance_requests where job_id = job.id`;
const jobFacts = [
  ...placeNames,
  sql<number>`(select count(*)::int from ${ownRequests})`.as('requestCount'),
  sql<Id>`(select min(id) from ${ownRequests})`.as('requestId'),
  sql<string>`(select description from ${ownRequests} order by id limit 1)`.as('description'),
] as const;

function groupsOf({ caller, now }: Staff): Record<JobGroup, RawBuilder<boolean>> {
  return {
    overdue: sql`job.due_at <= ${now}`,
    mine: sql`job.staff_id = ${caller.userId}`,
    unassigned: sql`job.staff_id is null`,
    started: sql`job.status = 'in_progress'`,
  };
}

function matchingJobs(staff: Staff, { propertyId, category, only }: JobFilter): JobQuery {
  const jobs = staff.db
    .selectFrom('maintenanceJobs as job')
    .where((eb) => eb.and({ propertyId, category }));
  return only ? jobs.where(groupsOf(staff)[only]) : jobs;
}

export async function listJobs(
  staff: Staff,
  input: CheckedInput<typeof jobCalls.list>,
): Promise<CallReply<typeof jobCalls.list>> {
  const groups = groupsOf(staff);
  const ungrouped = matchingJobs(staff, { ...input, only: undefined });
  const counts = await countEach(ungrouped, { all: sql`true`, ...groups });

  const after = readCursor(input, cursorSchema);
  let page = matchingJobs(staff, input);
  if (after) page = page.where(sql<boolean>`(job.due_at, job.id) > (${after[0]}, ${after[1]})`);
  const rows = await page
    .select(['id', 'category', 'status', 'dueAt', ...jobFacts])
    .select([groups.overdue.as('overdue'), nameOf(staff.caller, 'job.staffId').as('staffName')])
    .orderBy('dueAt')
    .orderBy('id')
    .limit(input.limit + 1)
    .execute();
  return { ...toPage(rows, input, ({ dueAt, id }) => [dueAt, id]), counts };
}

export async function listJobIds(staff: Staff, filter: JobFilter): Promise<{ ids: Id[] }> {
  const jobs = await matchingJobs(staff, filter)
    .select('id')
    .orderBy('dueAt')
    .limit(MAX_SELECTION)
    .execute();
  return { ids: jobs.map(({ id }) => id) };
}
