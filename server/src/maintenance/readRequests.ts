import {
  idSchema,
  type CallReply,
  type CheckedInput,
  type Id,
  type requestCalls,
  type RequestDetail,
  type RequestRow,
  type WaitingGroup,
} from '@housing/domain';
import { sql, type RawBuilder, type SelectQueryBuilder } from 'kysely';
import { readCursor, toPage } from '../platform/database/paging';
import type { Tables } from '../platform/database/tables';
import { notFound } from '../platform/refusal';
import { countEach } from './countEach';
import { placeNames } from './places';
import { nameOf, personal, visibleTo, type Reader } from './scope';

type RequestQuery = SelectQueryBuilder<
  Tables & { request: Tables['maintenanceRequests'] },
  'request',
  RequestRow
>;

function waitingGroups({ now }: Reader): Record<WaitingGroup, RawBuilder<boolean>> {
  // Each says that it is unresolved, so that the small index of those can answer.
  const waiting = (condition: RawBuilder<unknown>): RawBuilder<boolean> =>
    sql`(request.resolved_at is null and ${condition})`;
  return {
    unresolved: waiting(sql`true`),
    overdue: waiting(sql`request.due_at <= ${now}`),
    open: waiting(sql`request.status = 'open'`),
    assigned: waiting(sql`request.status = 'assigned'`),
    in_progress: waiting(sql`request.status = 'in_progress'`),
  };
}

function selectRequests(context: Reader): RequestQuery {
  return context.db
    .selectFrom('maintenanceRequests as request')
    .select(['id', 'propertyId', 'roomId', 'category', 'status'])
    .select(['createdAt', 'dueAt', 'resolvedAt'])
    .select([
      ...placeNames,
      personal(context.caller, 'request.description').as('description'),
      waitingGroups(context).overdue.as('overdue'),
    ])
    .where(visibleTo(context.caller));
}

export async function listRequests(
  context: Reader,
  input: CheckedInput<typeof requestCalls.list>,
): Promise<CallReply<typeof requestCalls.list>> {
  const { propertyId, roomId, jobId, category, status, limit } = input;
  const narrowing = { propertyId, roomId, jobId, category };
  const groups = waitingGroups(context);
  const waiting = context.db
    .selectFrom('maintenanceRequests as request')
    .where(visibleTo(context.caller))
    .where(groups.unresolved)
    .where((eb) => eb.and(narrowing));
  const counts = await countEach(waiting, groups);

  const before = readCursor(input, idSchema);
  let query = selectRequests(context).where((eb) => eb.and(narrowing));
  if (status === 'resolved' || status === 'closed') query = query.where('status', '=', status);
  else if (status) query = query.where(groups[status]);
  if (before) query = query.where('id', '<', before);
  const rows = await query
    .orderBy('id', 'desc')
    .limit(limit + 1)
    .execute();
  return { ...toPage(rows, input, ({ id }) => id), counts };
}

export async function showRequest(context: Reader, { id }: { id: Id }): Promise<RequestDetail> {
  const { db, caller } = context;
  const request = await selectRequests(context)
    .select([
      nameOf(caller, 'request.raisedBy').as('reporterName'),
      nameOf(caller, 'request.staffId').as('staffName'),
      personal(caller, 'request.resolutionNote').as('resolutionNote'),
      sql<boolean>`status = 'resolved' and raised_by = ${caller.userId}`.as('canReopen'),
      sql<RequestDetail['job']>`(
        select json_build_object('id', job_id::text, 'requestCount', count(*))
        from maintenance_requests
        where job_id = request.job_id and ${caller.role === 'staff'}
        group by job_id
      )`.as('job'),
      sql<RequestDetail['photos']>`(
        select coalesce(json_agg(json_build_object('id', id::text) order by position), '[]')
        from request_photos where request_id = request.id and ${caller.role !== 'owner'}
      )`.as('photos'),
    ])
    .where('id', '=', id)
    .executeTakeFirstOrThrow(notFound);
  const timeline = await db
    .selectFrom('requestEvents as event')
    .select(['kind', 'at', nameOf(caller, 'event.staffId').as('staffName')])
    .select(personal(caller, 'event.note').as('note'))
    .where('requestId', '=', id)
    .orderBy('id')
    .execute();
  return { ...request, timeline };
}
