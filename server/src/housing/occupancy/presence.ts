import {
  addDays,
  type CallReply,
  type Id,
  labelOrder,
  type occupancyCalls,
  type OccupancyScope,
  type Presence,
  startOfDay,
} from '@housing/domain';
import { sql } from 'kysely';
import type { Context } from '../../platform/context';
import { countWhere } from '../../platform/database/expressions';
import { isOpenAssignmentOf } from '../../workers/workerQueries';
import { companyName, isInScope, propertyName, type Viewer, wasBooked } from './scope';

type Reply<Name extends keyof typeof occupancyCalls> = CallReply<(typeof occupancyCalls)[Name]>;

/** Reaches further back than a new event can be dated. */
const REVISION_DAYS = 3;

const presenceCounts = [
  countWhere(sql`presence = 'in'`).as('in'),
  countWhere(sql`presence = 'away'`).as('onLeave'),
  countWhere(sql`presence = 'expected'`).as('notArrived'),
] as const;

function countPresence(viewer: Viewer, scope: OccupancyScope): Promise<Presence> {
  const contractIds = sql<Id>`any(array(
    select id from contracts where is_active and ${isInScope(viewer, scope)}
  ))`;
  return viewer.db
    .selectFrom('assignments')
    .select(presenceCounts)
    .where('endedAt', 'is', null)
    .where('contractId', '=', contractIds)
    .executeTakeFirstOrThrow();
}

export async function showOccupancy(viewer: Viewer, scope: OccupancyScope): Promise<Reply<'now'>> {
  // A count, since the highest id would miss an earlier transaction that commits later.
  const { recent } = await viewer.db
    .selectFrom('checkEvents')
    .select(countWhere().as('recent'))
    .where(isInScope(viewer, scope))
    .where('at', '>=', startOfDay(addDays(viewer.today, -REVISION_DAYS)))
    .executeTakeFirstOrThrow();
  return { ...(await countPresence(viewer, scope)), revision: `${viewer.today}.${recent}` };
}

export async function listBookedProperties(viewer: Viewer): Promise<Reply<'listProperties'>> {
  const properties = await viewer.db
    .selectFrom('contracts')
    .select('propertyId as id')
    .select(propertyName.as('name'))
    .where(isInScope(viewer, {}))
    .where(wasBooked)
    .groupBy('propertyId')
    .orderBy(sql`bool_or(is_active) desc`)
    .orderBy('name')
    .execute();
  return { properties };
}

export async function listSites({ db, today }: Context<'staff'>): Promise<Reply<'listSites'>> {
  const sites = await db
    .selectFrom('contracts')
    .leftJoinLateral(
      (eb) =>
        eb
          .selectFrom('assignments')
          .select('presence')
          .whereRef('contractId', '=', 'contracts.id')
          .where('endedAt', 'is', null)
          .as('open'),
      (join) => join.onTrue(),
    )
    .select((eb) => [
      'propertyId',
      'companyId',
      propertyName.as('propertyName'),
      companyName.as('companyName'),
      eb.fn.min('startDate').as('startDate'),
      ...presenceCounts,
    ])
    .where('isActive', '=', true)
    .groupBy(['propertyId', 'companyId'])
    .orderBy(sql`min(start_date) > ${today}`)
    .orderBy('notArrived', 'desc')
    .orderBy('propertyName')
    .orderBy('companyName')
    .execute();
  return { sites };
}

export async function listCrews(
  { db }: Context<'staff'>,
  { companyId, propertyId }: { companyId: Id; propertyId: Id },
): Promise<Reply<'listCrews'>> {
  const crews = await db
    .selectFrom('assignments')
    .select(sql<string | null>`(select crew from workers where id = worker_id)`.as('name'))
    .select(presenceCounts)
    .where(isOpenAssignmentOf(companyId))
    .where('propertyId', '=', propertyId)
    .groupBy('name')
    .execute();
  return {
    crews: crews.sort((a, b) => (labelOrder(a.name ?? '') < labelOrder(b.name ?? '') ? -1 : 1)),
  };
}
