import {
  addHours,
  FAULT_FIGURES_DAYS,
  percentOf,
  type FaultFigures,
  type Id,
  type Page,
} from '@housing/domain';
import { sql } from 'kysely';
import { countWhere } from '../platform/database/expressions';
import { visibleTo, type Reader } from './scope';

/** Requests that were resolved together, or are waiting together, are one occurrence of a fault. */
const occurrences = sql<number>`count(distinct coalesce(resolved_at, 'infinity'))::int`;

export async function listFigures({ db, caller, now }: Reader): Promise<Page<FaultFigures>> {
  const isRecent = sql<boolean>`request.created_at > ${addHours(now, -24 * FAULT_FIGURES_DAYS)}`;
  const isOpen = sql<boolean>`resolved_at is null`;
  const requests = db.selectFrom('maintenanceRequests as request').where(visibleTo(caller));
  const properties = await requests
    .innerJoin('properties', 'properties.id', 'request.propertyId')
    .select(['properties.id', 'properties.name'])
    .select([
      countWhere(isOpen).as('open'),
      countWhere(sql`${isOpen} and due_at <= ${now}`).as('overdue'),
      countWhere(sql`${isRecent} and resolved_at < due_at`).as('inTime'),
      countWhere(sql`${isRecent} and coalesce(resolved_at, ${now}) >= due_at`).as('late'),
    ])
    .where((eb) => eb.or([isOpen, isRecent]))
    .groupBy('properties.id')
    .orderBy('overdue', 'desc')
    .orderBy('properties.name')
    .execute();
  const repeats = await requests
    .innerJoin('rooms', 'rooms.id', 'request.roomId')
    .select(['rooms.propertyId', 'rooms.id as roomId', 'rooms.label as roomLabel', 'category'])
    .select(occurrences.as('times'))
    .where(isRecent)
    .where('category', '<>', 'other')
    .groupBy(['rooms.id', 'category'])
    .having(occurrences, '>', 1)
    .orderBy('times', 'desc')
    .orderBy('rooms.position')
    .execute();

  const repeatsIn = new Map<Id, FaultFigures['repeatFaults']>(properties.map(({ id }) => [id, []]));
  for (const { propertyId, ...repeat } of repeats) repeatsIn.get(propertyId)?.push(repeat);
  const items = properties.map(({ inTime, late, ...property }) => ({
    ...property,
    fixedInTimePercent: inTime + late === 0 ? null : percentOf(inTime, inTime + late),
    repeatFaults: repeatsIn.get(property.id) ?? [],
  }));
  return { items, next: null };
}
