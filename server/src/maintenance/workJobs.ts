import type { CheckedInput, Id, jobCalls, JobsOutcome } from '@housing/domain';
import { sql } from 'kysely';
import { notify } from '../notices/notify';
import type { Work } from '../platform/context';
import { anyId } from '../platform/database/expressions';
import { once } from '../platform/idempotency';
import { refuse } from '../platform/refusal';
import { faultNotice } from './faultNotices';
import { placeNames } from './places';
import type { Staff } from './scope';
import { addToTimelines } from './timeline';

/** Locks the jobs and acts on those that a colleague has not resolved meanwhile. */
function actOnJobs(
  outer: Staff,
  jobIds: Id[],
  act: (context: Staff, jobIds: Id[]) => Promise<void>,
): Promise<JobsOutcome> {
  return once(outer, async (context): Promise<JobsOutcome> => {
    const jobs = await context.db
      .selectFrom('maintenanceJobs')
      .select('id')
      .where('id', '=', anyId(jobIds))
      .orderBy('id')
      .forUpdate()
      .execute();
    const found = new Set(jobs.map(({ id }) => id));
    await act(context, [...found]);
    const gone = jobIds.filter((id) => !found.has(id));
    return {
      done: [...found],
      skipped: gone.map((jobId) => ({ jobId, reason: 'jobAlreadyResolved' })),
    };
  });
}

/** Gives requests their job's status and staff member, and returns those that it changed. */
function followJobs({ db }: Work, jobIds: Id[]): Promise<{ id: Id }[]> {
  return db
    .updateTable('maintenanceRequests as request')
    .from('maintenanceJobs as job')
    .set((eb) => ({ status: eb.ref('job.status'), staffId: eb.ref('job.staffId') }))
    .whereRef('request.jobId', '=', 'job.id')
    .where('job.id', '=', anyId(jobIds))
    .where(
      sql<boolean>`(request.status, request.staff_id) is distinct from (job.status, job.staff_id)`,
    )
    .returning('request.id')
    .execute();
}

export function assignJobs(
  outer: Staff,
  { jobIds, staffId }: CheckedInput<typeof jobCalls.assign>,
): Promise<JobsOutcome> {
  return actOnJobs(outer, jobIds, async (context, ids) => {
    await context.db
      .selectFrom('users')
      .select('id')
      .where((eb) => eb.and({ id: staffId, role: 'staff', isActive: true }))
      .executeTakeFirstOrThrow(() => refuse('jobStaffUnavailable', { field: 'staffId' }));
    await context.db
      .updateTable('maintenanceJobs')
      .set({ staffId, status: sql`case status when 'open' then 'assigned' else status end` })
      .where('id', '=', anyId(ids))
      .execute();
    await addToTimelines(context, await followJobs(context, ids), { kind: 'assigned', staffId });
  });
}

/** For a member of staff who can no longer sign in: their jobs wait for someone else. */
export async function handBackJobs(work: Work, staffId: Id): Promise<void> {
  const theirs = work.db
    .selectFrom('maintenanceJobs')
    .select('id')
    .where('staffId', '=', staffId)
    .orderBy('id')
    .forUpdate();
  const jobs = await work.db
    .updateTable('maintenanceJobs')
    .set({ staffId: null, status: 'open' })
    .where('id', 'in', theirs)
    .returning('id')
    .execute();
  await followJobs(
    work,
    jobs.map(({ id }) => id),
  );
}

export function startJobs(
  outer: Staff,
  { jobIds }: CheckedInput<typeof jobCalls.start>,
): Promise<JobsOutcome> {
  return actOnJobs(outer, jobIds, async (context, ids) => {
    const staffId = context.caller.userId;
    await context.db
      .updateTable('maintenanceJobs')
      .set({ status: 'in_progress', staffId: sql`coalesce(staff_id, ${staffId})` })
      .where('id', '=', anyId(ids))
      .execute();
    await addToTimelines(context, await followJobs(context, ids), { kind: 'started', staffId });
  });
}

export function resolveJobs(
  outer: Staff,
  { jobIds, note }: CheckedInput<typeof jobCalls.resolve>,
): Promise<JobsOutcome> {
  return actOnJobs(outer, jobIds, async (context, ids) => {
    const { db, now, caller } = context;
    const requests = await db
      .updateTable('maintenanceRequests')
      .set({
        status: 'resolved',
        resolvedAt: now,
        resolutionNote: note,
        staffId: sql`coalesce(staff_id, ${caller.userId})`,
        jobId: null,
      })
      .where('jobId', '=', anyId(ids))
      .returning(['id', 'raisedBy', 'category', ...placeNames])
      .execute();
    await db.deleteFrom('maintenanceJobs').where('id', '=', anyId(ids)).execute();
    await addToTimelines(context, requests, { kind: 'resolved', staffId: caller.userId, note });
    await notify(
      context,
      requests.map(({ id: requestId, raisedBy: userId, ...fault }) =>
        faultNotice('requestResolved', { userId }, { ...fault, requestId }),
      ),
    );
  });
}
