import {
  type assignmentCalls,
  type BedChoice,
  type CallReply,
  type CheckedInput,
  idSchema,
  latinDigits,
  type Page,
  searchForm,
} from '@housing/domain';
import { type RawBuilder, sql } from 'kysely';
import { z } from 'zod';
import type { Context } from '../platform/context';
import { countWhere } from '../platform/database/expressions';
import { readCursor, toPage } from '../platform/database/paging';
import { notFound } from '../platform/refusal';
import { bookedBeds, isFillable } from './bookedBeds';
import { type Assigner, companyOf, findLodgers } from './lodgers';

const placeSchema = z.tuple([z.boolean(), idSchema, z.int32(), z.int32()]);

const occupant = sql<BedChoice['occupant']>`(
  select json_build_object('id', workers.id::text, 'name', name)
  from workers where workers.id = occupant_id
)`;

function mentions(search: string): RawBuilder<boolean> {
  return sql`(
    strpos(lower(concat_ws(' ', room_label, label, property_name)), lower(${latinDigits(search)})) > 0
    or (select strpos(search_name, ${searchForm(search)}) > 0 from workers where workers.id = occupant_id)
  )`;
}

/** The worker's own property comes first. */
export async function listBedChoices(
  assigner: Assigner,
  input: CheckedInput<typeof assignmentCalls.bedChoices>,
): Promise<Page<BedChoice>> {
  const { db, today } = assigner;
  const companyId = await companyOf(assigner, { workerIds: [input.id] });
  const [worker] = await findLodgers(assigner, companyId, [input.id]);
  if (!worker) throw notFound();
  const after = readCursor(input, placeSchema);
  const isElsewhere = sql<boolean>`property_id is distinct from ${worker.bed?.propertyId ?? null}`;
  const place = sql`${isElsewhere}, property_id, room_position, position`;

  let query = db
    .selectFrom(bookedBeds(assigner, companyId).as('beds'))
    .select(['id', 'label', 'roomLabel', 'propertyName', 'startDate', 'leavesOn'])
    .select(['propertyId', 'roomPosition', 'position'])
    .select([occupant.as('occupant'), isElsewhere.as('isElsewhere')])
    .where('gender', '=', worker.gender)
    .where((eb) => (input.taken ? eb('occupantId', '<>', worker.id) : eb('occupantId', 'is', null)))
    .orderBy(place)
    .limit(input.limit + 1);
  if (worker.bed && worker.bed.startDate <= today) query = query.where('startDate', '<=', today);
  if (input.search) query = query.where(mentions(input.search));
  if (after) query = query.where(sql<boolean>`(${place}) > (${sql.join(after)})`);
  return toPage(await query.execute(), input, (bed) => [
    bed.isElsewhere,
    bed.propertyId,
    bed.roomPosition,
    bed.position,
  ]);
}

export async function listVacancies(
  manager: Context<'company'>,
): Promise<CallReply<typeof assignmentCalls.vacancies>> {
  const items = await manager.db
    .selectFrom(bookedBeds(manager, manager.caller.companyId).as('beds'))
    .select(['propertyId as id', 'propertyName as name', 'gender'])
    .select(countWhere().as('freeBeds'))
    .where(isFillable)
    .groupBy(['propertyId', 'propertyName', 'gender'])
    .orderBy('propertyId')
    .execute();
  return { items, next: null };
}
