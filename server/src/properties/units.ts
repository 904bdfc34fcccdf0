import {
  idSchema,
  type CallReply,
  type CheckedInput,
  type Id,
  type Unit,
  type unitCalls,
} from '@housing/domain';
import { sql } from 'kysely';
import type { Work } from '../platform/context';
import { readCursor, toPage } from '../platform/database/paging';
import { notFound } from '../platform/refusal';
import { isListed, type Viewer } from './access';
import { describeProperty, ratingOf, SUMMARY_COLUMNS } from './describeProperty';

const LARGEST_SHOWN = 10;

export async function listUnits(
  work: Work,
  input: CheckedInput<typeof unitCalls.list>,
): Promise<CallReply<typeof unitCalls.list>> {
  const { city, gender, beds, maxPriceHalalas } = input;
  const perBed = sql<number>`(
    select per_bed_halalas from prices
    where property_id = properties.id and effective_from <= ${work.today}
    order by effective_from desc limit 1
  )`;
  const cover = sql<Id | null>`(
    select min(id) from property_photos where property_id = properties.id
  )`;
  let matching = work.db
    .selectFrom('properties')
    .select(SUMMARY_COLUMNS)
    .select([perBed.as('perBedHalalas'), cover.as('coverPhotoId')])
    .select((eb) => ratingOf(eb.ref('properties.id')).as('rating'))
    .where(isListed(work));
  if (city) matching = matching.where('city', '=', city);
  if (gender) matching = matching.where('genderDesignation', '=', gender);
  if (maxPriceHalalas) matching = matching.where(perBed, '<=', maxPriceHalalas);

  const after = readCursor(input, idSchema);
  const rows = await matching
    .where('freeBeds', '>=', beds ?? 0)
    .where('id', '>', after ?? '0')
    .orderBy('id')
    .limit(input.limit + 1)
    .execute();
  if (rows.length > 0 || after || !beds) {
    return { ...toPage(rows, input, ({ id }) => id), noneHasEnough: false };
  }
  const largest = await matching
    .where('freeBeds', '>', 0)
    .orderBy('freeBeds', 'desc')
    .orderBy('id')
    .limit(Math.min(LARGEST_SHOWN, input.limit))
    .execute();
  return { items: largest, next: null, noneHasEnough: largest.length > 0 };
}

export async function showUnit(viewer: Viewer, { id }: { id: Id }): Promise<Unit> {
  const { price, ...unit } = await describeProperty(viewer, id);
  if (!price) throw notFound();
  return { ...unit, price };
}
