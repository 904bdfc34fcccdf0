import { type Id, searchLabelOf, tidyCode, type WorkerFilter } from '@housing/domain';
import { type RawBuilder, type SelectQueryBuilder, sql } from 'kysely';
import type { Context } from '../platform/context';
import { anyId, isAmong } from '../platform/database/expressions';
import type { Tables } from '../platform/database/tables';
import { searchNameOf } from './storeWorkers';
import { companyInScope, isOpenAssignmentOf, PRESENCE_OF_STATUS } from './workerQueries';

type Viewer = Context<'company' | 'staff'>;
type Condition = RawBuilder<boolean>;

/** Fewer digits than this would match a good share of all ID and phone numbers. */
const MIN_DIGITS = 4;

function hasBed(companyId: Id, condition: Condition = sql`true`): Condition {
  const housed = sql<Id>`
    select worker_id from assignments where ${isOpenAssignmentOf(companyId)} and ${condition}`;
  return isAmong('workers.id', housed);
}

/** For a row of `workers`: the name holds every word of the search, in any order. */
export function isNamed(search: string): Condition {
  const words = searchNameOf(search).split(' ');
  return sql`(${sql.join(
    words.map((word) => sql`strpos(search_name, ${word}) > 0`),
    sql` and `,
  )})`;
}

/** The rooms with exactly this label or, where there are none, those whose label holds it. */
async function roomsLabelled({ db }: Viewer, companyId: Id, search: string): Promise<Id[]> {
  const wanted = searchLabelOf(search);
  const { rows } = await sql<{ id: Id; isExact: boolean }>`
    select id, search_label = ${wanted} as is_exact from rooms
    where strpos(search_label, ${wanted}) > 0 and property_id = any(array(
      select property_id from contracts where company_id = ${companyId} and is_active
    ))`.execute(db);
  const exact = rows.filter(({ isExact }) => isExact);
  // Letters alone are part of too many labels, and are more likely part of a name.
  return (exact.length === 0 && /\d/.test(wanted) ? rows : exact).map(({ id }) => id);
}

async function matchesSearch(viewer: Viewer, companyId: Id, search: string): Promise<Condition> {
  const ways = [isNamed(search)];

  const digits = tidyCode(search).replace(/[+()]/g, '');
  if (/^\d+$/.test(digits) && digits.length >= MIN_DIGITS) {
    const asPhone = digits.replace(/^(?:(?:00)?9660?|0)(?=5)/, '+966');
    ways.push(
      sql`strpos(id_number, ${digits}) > 0`,
      sql`strpos(phone, ${digits}) > 0 or starts_with(phone, ${asPhone})`,
    );
  }

  const roomIds = await roomsLabelled(viewer, companyId, search);
  if (roomIds.length > 0) {
    const bedIds = sql`array(select id from beds where room_id = ${anyId(roomIds)})`;
    ways.push(hasBed(companyId, sql`bed_id = any(${bedIds})`));
  }
  return sql`(${sql.join(ways, sql` or `)})`;
}

/** The one definition of "matching", for the list, its count, "select all" and the export. */
export async function matchingWorkers(
  viewer: Viewer,
  filter: WorkerFilter,
): Promise<{ matching: SelectQueryBuilder<Tables, 'workers', object> }> {
  const { search, propertyId, gender, crew, crews, status } = filter;
  const companyId = companyInScope(viewer.caller, filter.companyId);
  let matching = viewer.db
    .selectFrom('workers')
    .where('companyId', '=', companyId)
    .where('archivedAt', status === 'left' ? 'is not' : 'is', null);
  if (gender) matching = matching.where('gender', '=', gender);
  if (crew) matching = matching.where('crew', '=', crew);
  if (crews) matching = matching.where('crew', '=', sql<string>`any(${[crews].flat()}::text[])`);
  if (propertyId) matching = matching.where(hasBed(companyId, sql`property_id = ${propertyId}`));
  if (status === 'noBed') matching = matching.where(sql<boolean>`not (${hasBed(companyId)})`);
  else if (status && status !== 'left') {
    matching = matching.where(hasBed(companyId, sql`presence = ${PRESENCE_OF_STATUS[status]}`));
  }
  if (search) matching = matching.where(await matchesSearch(viewer, companyId, search));
  return { matching };
}
