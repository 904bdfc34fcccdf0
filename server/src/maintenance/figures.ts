import {
  addHours,
  FAULT_FIGURES_DAYS,
  percentOf,
  type FaultFigures,
  type Id,
  type Page,
  type PageInput,
  type RepeatFault,
} from '@housing/domain';
import { sql, type RawBuilder } from 'kysely';
import { anyId, countWhere } from '../platform/database/expressions';
import { pageAmong } from '../platform/database/paging';
import { propertyName } from '../properties/propertyName';
import { visibleTo, type Reader } from './scope';

const REPEATS_NAMED = 5;

type Repeat = RepeatFault & { propertyId: Id; among: number };

function isRecent({ now }: Reader): RawBuilder<boolean> {
  return sql`request.created_at > ${addHours(now, -24 * FAULT_FIGURES_DAYS)}`;
}

/** Requests that were resolved together, or are waiting together, are one occurrence of a fault. */
async function readRepeats(reader: Reader, propertyIds: Id[]): Promise<Repeat[]> {
  const { rows } = await sql<Repeat>`
    with occurrences as (
      select distinct property_id, room_id, category, resolved_at from maintenance_requests request
      where ${visibleTo(reader.caller)} and ${isRecent(reader)} and category <> 'other'
        and room_id is not null and (property_id = ${anyId(propertyIds)}) is true
    ), repeats as (
      select property_id, room_id, category, count(*)::int as times,
        (count(*) over (partition by property_id))::int as among,
        row_number() over (partition by property_id order by count(*) desc, room_id, category) as rank
      from occurrences group by 1, 2, 3 having count(*) > 1
    )
    select *, (select label from rooms where id = room_id) as room_label
    from repeats where rank <= ${REPEATS_NAMED} order by rank`.execute(reader.db);
  return rows;
}

export async function listFigures(reader: Reader, input: PageInput): Promise<Page<FaultFigures>> {
  const { db, caller, now } = reader;
  const isOpen = sql<boolean>`resolved_at is null`;
  const properties = await db
    .selectFrom('maintenanceRequests as request')
    .select([
      'propertyId as id',
      propertyName.as('name'),
      countWhere(isOpen).as('open'),
      countWhere(sql`${isOpen} and due_at <= ${now}`).as('overdue'),
      countWhere(sql`${isRecent(reader)} and resolved_at < due_at`).as('inTime'),
      countWhere(sql`${isRecent(reader)} and coalesce(resolved_at, ${now}) >= due_at`).as('late'),
    ])
    .where(visibleTo(caller))
    .where((eb) => eb.or([isOpen, isRecent(reader)]))
    .groupBy('propertyId')
    .orderBy('overdue', 'desc')
    .orderBy('name')
    .execute();

  const { items, next } = pageAmong(properties, input);
  const repeats = await readRepeats(
    reader,
    items.map(({ id }) => id),
  );
  const figures = items.map(({ inTime, late, ...property }) => {
    const repeatFaults = repeats.filter(({ propertyId }) => propertyId === property.id);
    const fixedInTimePercent = inTime + late === 0 ? null : percentOf(inTime, inTime + late);
    return {
      ...property,
      fixedInTimePercent,
      repeatFaults,
      repeatCount: repeatFaults[0]?.among ?? 0,
    };
  });
  return { items: figures, next };
}
