import {
  type assignmentCalls,
  type BedChoice,
  type CallReply,
  type CheckedInput,
  type Day,
  type Id,
  idSchema,
  latinDigits,
  type Page,
  searchLabelOf,
} from '@housing/domain';
import { type RawBuilder, sql } from 'kysely';
import { z } from 'zod';
import type { Context } from '../platform/context';
import { type IdSet, isAmong } from '../platform/database/expressions';
import { readCursor, toPage } from '../platform/database/paging';
import { notFound } from '../platform/refusal';
import { isNamed } from '../workers/matchingWorkers';
import { assignedBedsOf, bedsOf, isEmptyIn } from './bedSets';
import { bookedBeds } from './bookedBeds';
import { fillableBedsOf, tallyContracts } from './contractTallies';
import { type Assigner, companyOf, findLodgers, type Lodger } from './lodgers';

const placeSchema = z.tuple([z.boolean(), idSchema]);

const occupant = sql<BedChoice['occupant']>`(
  select json_build_object('id', workers.id::text, 'name', name)
  from workers where workers.id = occupant_id
)`;

/** Those for the worker's gender. Whoever has a bed tonight is offered none that starts later. */
function contractsFor({ gender, bed }: Lodger, companyId: Id, today: Day): IdSet {
  return sql`select id from contracts where company_id = ${companyId} and is_active
    and (select gender_designation from properties where id = property_id) = ${gender}
    and ${bed && bed.startDate <= today ? sql`start_date <= ${today}` : sql`true`}`;
}

/** For a row of `contract_beds`: its property, room or occupant is what was searched for. */
function mentions(search: string, companyId: Id, contracts: IdSet): RawBuilder<boolean> {
  const properties = sql`any(array(select property_id from contracts where id in (${contracts})))`;
  const namedProperties = sql<Id>`select id from properties
    where id = ${properties} and strpos(lower(name), lower(${latinDigits(search)})) > 0`;
  const bedsOfRooms = sql<Id>`select id from beds where room_id = any(array(
    select id from rooms
    where property_id = ${properties} and strpos(search_label, ${searchLabelOf(search)}) > 0
  ))`;
  const bedsOfWorkers = sql<Id>`
    select (select bed_id from assignments where worker_id = workers.id and ended_at is null)
    from workers where company_id = ${companyId} and ${isNamed(search)}`;
  return sql`(${isAmong('property_id', namedProperties)}
    or ${isAmong('bed_id', bedsOfRooms)} or ${isAmong('bed_id', bedsOfWorkers)})`;
}

/** The worker's own property comes first. The page is cut before any label is looked up. */
export async function listBedChoices(
  assigner: Assigner,
  input: CheckedInput<typeof assignmentCalls.bedChoices>,
): Promise<Page<BedChoice>> {
  const { db, today } = assigner;
  const companyId = await companyOf(assigner, { workerIds: [input.id] });
  const [worker] = await findLodgers(assigner, companyId, [input.id]);
  if (!worker) throw notFound();
  const after = readCursor(input, placeSchema);
  const contracts = contractsFor(worker, companyId, today);
  const isElsewhere = sql<boolean>`property_id is distinct from ${worker.bed?.propertyId ?? null}`;
  const isWanted = sql<boolean>`${input.search ? mentions(input.search, companyId, contracts) : sql`true`}
    and ${after ? sql`(${isElsewhere}, bed_id) > (${sql.join(after)})` : sql`true`}`;
  const choices = input.taken
    ? assignedBedsOf(contracts, sql`${isWanted} and worker_id <> ${worker.id}`)
    : bedsOf(contracts, sql`${isWanted} and ${isEmptyIn(contracts)}`);
  const cut = await sql<{ bedId: Id }>`
    ${choices} order by ${isElsewhere}, bed_id limit ${input.limit + 1}`.execute(db);

  const bedIds = cut.rows.map(({ bedId }) => bedId);
  const beds = await db
    .selectFrom(bookedBeds(assigner, companyId, bedIds).as('beds'))
    .select(['id', 'label', 'roomLabel', 'propertyName', 'startDate', 'leavesOn'])
    .select([occupant.as('occupant'), isElsewhere.as('isElsewhere')])
    .orderBy('isElsewhere')
    .orderBy('id')
    .execute();
  return toPage(beds, input, (bed) => [bed.isElsewhere, bed.id]);
}

type Vacancies = CallReply<typeof assignmentCalls.vacancies>;

export async function listVacancies(manager: Context<'company'>): Promise<Vacancies> {
  const properties = new Map<Id, Vacancies['items'][number]>();
  for (const contract of await tallyContracts(manager)) {
    const { propertyId: id, propertyName: name, gender } = contract;
    const freeBeds = (properties.get(id)?.freeBeds ?? 0) + fillableBedsOf(contract);
    if (freeBeds > 0) properties.set(id, { id, name, gender, freeBeds });
  }
  return { items: [...properties.values()], next: null };
}
