import {
  addDays,
  type CallReply,
  type CheckedInput,
  type Id,
  inLabelOrder,
  type occupancyCalls,
  type OccupancyScope,
  type Page,
  type Presence,
  searchForm,
  type Site,
} from '@housing/domain';
import { type AliasedRawBuilder, sql } from 'kysely';
import type { Context } from '../../platform/context';
import { pageAmong } from '../../platform/database/paging';
import { isOpenAssignmentOf, PRESENCE_OF_STATUS } from '../../workers/workerQueries';
import { propertyName } from '../../properties/propertyName';
import { companyName, isInScope, type Viewer, wasBooked } from './scope';

type Reply<Name extends keyof typeof occupancyCalls> = CallReply<(typeof occupancyCalls)[Name]>;

/** Reaches further back than a new event can be dated. */
const REVISION_DAYS = 3;

/** Over rows that each stand for so many people. */
function sumByPresence(people = sql`people`): AliasedRawBuilder<number, keyof Presence>[] {
  return (['in', 'onLeave', 'notArrived'] as const).map((status) => {
    const hasStatus = sql`presence = ${PRESENCE_OF_STATUS[status]}`;
    return sql<number>`coalesce(sum(${people}) filter (where ${hasStatus}), 0)::int`.as(status);
  });
}

export function showOccupancy(viewer: Viewer, scope: OccupancyScope): Promise<Reply<'now'>> {
  const inScope = isInScope(viewer, scope);
  const recentEvents = sql`select coalesce(sum(ins + outs), 0) from daily_checks
    where ${inScope} and day >= ${addDays(viewer.today, -REVISION_DAYS)}`;
  return viewer.db
    .selectFrom('contracts')
    .innerJoin('headCounts', 'contractId', 'contracts.id')
    .select(sumByPresence())
    .select(sql<string>`concat(${viewer.today}::text, '.', (${recentEvents}))`.as('revision'))
    .where('isActive', '=', true)
    .where(inScope)
    .executeTakeFirstOrThrow();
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

export async function listSites(
  staff: Context<'staff'>,
  input: CheckedInput<typeof occupancyCalls.listSites>,
): Promise<Page<Site>> {
  const sites = await staff.db
    .selectFrom('contracts')
    .leftJoin('headCounts', 'contractId', 'contracts.id')
    .select(['propertyId', 'companyId'])
    .select([propertyName.as('propertyName'), companyName.as('companyName')])
    .select((eb) => eb.fn.min('startDate').as('startDate'))
    .select(sumByPresence())
    .where('isActive', '=', true)
    .groupBy(['propertyId', 'companyId'])
    .orderBy(sql`min(start_date) > ${staff.today}`)
    .orderBy('notArrived', 'desc')
    .orderBy('propertyName')
    .orderBy('companyName')
    .execute();
  const words = searchForm(input.search ?? '').split(' ');
  const matches = sites.filter((site) => {
    const names = searchForm(`${site.propertyName} ${site.companyName}`);
    return words.every((word) => names.includes(word));
  });
  return pageAmong(matches, input);
}

export async function listCrews(
  { db }: Context<'staff'>,
  { companyId, propertyId }: { companyId: Id; propertyId: Id },
): Promise<Reply<'listCrews'>> {
  // A full join is always one pass over each side, never a lookup for each worker.
  const { rows: crews } = await sql<Reply<'listCrews'>['crews'][number]>`
    select crew as name, ${sql.join(sumByPresence(sql`1`))}
    from (select id, crew from workers where company_id = ${companyId}) workers
    full join (
      select worker_id, presence from assignments
      where ${isOpenAssignmentOf(companyId)} and property_id = ${propertyId}
    ) housed on worker_id = id
    group by crew having count(presence) > 0`.execute(db);
  return { crews: inLabelOrder(crews, ({ name }) => name ?? '') };
}
