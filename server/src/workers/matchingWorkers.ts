import { type Id, searchLabelOf, tidyCode, type WorkerFilter } from '@housing/domain';
import { type RawBuilder, type SelectQueryBuilder, sql } from 'kysely';
import type { Context } from '../platform/context';
import { anyId, isAmong } from '../platform/database/expressions';
import type { Tables } from '../platform/database/tables';
import { searchNameOf } from './storeWorkers';
import {
  companyInScope,
  headCountsOf,
  isOpenAssignmentOf,
  PRESENCE_OF_STATUS,
  workerCountOf,
} from './workerQueries';

type Viewer = Context<'company' | 'staff'>;
type Condition = RawBuilder<boolean>;

/** Fewer digits than this would match a good share of all ID and phone numbers. */
const MIN_DIGITS = 4;

function allOf(conditions: Condition[]): Condition {
  return sql`(${sql.join(conditions, sql` and `)})`;
}

function hasBed(companyId: Id, condition: Condition = sql`true`): Condition {
  const housed = sql<Id>`
    select worker_id from assignments where ${isOpenAssignmentOf(companyId)} and ${condition}`;
  return isAmong('workers.id', housed);
}

/** For a row of `workers`: the name holds every word of the search, in any order. */
export function isNamed(search: string): Condition {
  const words = searchNameOf(search).split(' ');
  return allOf(words.map((word) => sql`strpos(search_name, ${word}) > 0`));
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

interface Matches {
  matching: SelectQueryBuilder<Tables, 'workers', object>;
  /** How many there are, where that is known without reading them. */
  tally?: RawBuilder<number>;
}

/** The one definition of "matching", for the list, its count, "select all" and the export. */
export async function matchingWorkers(viewer: Viewer, filter: WorkerFilter): Promise<Matches> {
  const { search, propertyId, gender, crew, crews, status } = filter;
  const companyId = companyInScope(viewer.caller, filter.companyId);
  const ofWorker: Condition[] = [];
  const ofBed: Condition[] = [];
  if (gender) ofWorker.push(sql`gender = ${gender}`);
  if (crew) ofWorker.push(sql`crew = ${crew}`);
  if (crews) ofWorker.push(sql`crew = any(${[crews].flat()}::text[])`);
  if (search) ofWorker.push(await matchesSearch(viewer, companyId, search));
  if (propertyId) ofBed.push(sql`property_id = ${propertyId}`);
  if (status === 'left') ofWorker.push(sql`archived_at is not null`);
  else if (status && status !== 'noBed') ofBed.push(sql`presence = ${PRESENCE_OF_STATUS[status]}`);

  let matching = viewer.db.selectFrom('workers').where('companyId', '=', companyId);
  if (status !== 'left') matching = matching.where('archivedAt', 'is', null);
  if (ofWorker.length > 0) matching = matching.where(allOf(ofWorker));
  if (ofBed.length > 0) matching = matching.where(hasBed(companyId, allOf(ofBed)));
  if (status === 'noBed') matching = matching.where(sql<boolean>`not ${hasBed(companyId)}`);

  if (ofWorker.length > 0) return { matching };
  const housed = sql<number>`${headCountsOf(viewer.db, companyId)
    .where((eb) => eb.and(ofBed))
    .select(sql`coalesce(sum(people), 0)::int`.as('total'))}`;
  if (status === 'noBed')
    return { matching, tally: sql`(${workerCountOf(companyId)} - ${housed})` };
  return { matching, tally: ofBed.length > 0 ? housed : workerCountOf(companyId) };
}
