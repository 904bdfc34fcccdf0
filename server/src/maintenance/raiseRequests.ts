import {
  addHours,
  HOURS_TO_FIX,
  type FaultCategory,
  type Id,
  type Instant,
  type JobStatus,
  type NewRequest,
  type RequestDetail,
} from '@housing/domain';
import { sql } from 'kysely';
import type { Work } from '../platform/context';
import { once } from '../platform/idempotency';
import { notFound, refuse } from '../platform/refusal';
import { placeOf, type Place } from './places';
import { showRequest } from './readRequests';
import type { Reporter } from './scope';
import { addToTimelines } from './timeline';

type Fault = Place & { category: FaultCategory; dueAt: Instant };

/** Finds or starts the job for a fault, and holds its row until the transaction ends. */
function joinJob(
  { db }: Work,
  fault: Fault,
): Promise<{ jobId: Id; status: JobStatus; staffId: Id | null }> {
  return db
    .insertInto('maintenanceJobs')
    .values({ ...fault, status: 'open' })
    .onConflict((conflict) =>
      conflict
        .columns(['roomId', 'category'])
        .where(sql<boolean>`category <> 'other'`)
        .doUpdateSet({ dueAt: sql`least(maintenance_jobs.due_at, excluded.due_at)` }),
    )
    .returning(['id as jobId', 'status', 'staffId'])
    .executeTakeFirstOrThrow();
}

async function storeRequest(context: Reporter, input: NewRequest): Promise<Id> {
  const { db, caller, now } = context;
  const place = await placeOf(context, input);
  const fault = { ...place, category: input.category, dueAt: addHours(now, HOURS_TO_FIX) };
  const request = await db
    .insertInto('maintenanceRequests')
    .values({
      ...fault,
      ...(await joinJob(context, fault)),
      companyId: caller.role === 'staff' ? null : caller.companyId,
      raisedBy: caller.userId,
      description: input.description,
      createdAt: now,
    })
    .returning('id')
    .executeTakeFirstOrThrow();
  await addToTimelines(context, [request], { kind: 'created' });
  return request.id;
}

export async function createRequest(context: Reporter, input: NewRequest): Promise<RequestDetail> {
  return showRequest(context, { id: await once(context, (first) => storeRequest(first, input)) });
}

async function sayNotFixed(context: Reporter, id: Id): Promise<Id> {
  const { db, caller } = context;
  const { status, ...fault } = await db
    .selectFrom('maintenanceRequests')
    .select(['status', 'propertyId', 'roomId', 'category', 'dueAt'])
    .where('id', '=', id)
    .where('raisedBy', '=', caller.userId)
    .forNoKeyUpdate()
    .executeTakeFirstOrThrow(notFound);
  if (status !== 'resolved') {
    throw refuse(status === 'closed' ? 'requestClosed' : 'requestNotResolved');
  }
  await db
    .updateTable('maintenanceRequests')
    .set({ ...(await joinJob(context, fault)), resolvedAt: null, resolutionNote: null })
    .where('id', '=', id)
    .execute();
  await addToTimelines(context, [{ id }], { kind: 'reopened' });
  return id;
}

export async function reopenRequest(context: Reporter, { id }: { id: Id }): Promise<RequestDetail> {
  return showRequest(context, { id: await once(context, (first) => sayNotFixed(first, id)) });
}
