import type { Id, Price, PropertyDescription } from '@housing/domain';
import { sql, type Expression, type RawBuilder } from 'kysely';
import type { Work } from '../platform/context';
import { isAmong } from '../platform/database/expressions';
import { notFound } from '../platform/refusal';
import { isVisibleTo, type Viewer } from './access';
import { comingPrices, priceOn } from './prices';
import { photoIdsOf } from './propertyPhotos';

export const SUMMARY_COLUMNS = [
  'id',
  'name',
  'city',
  'district',
  'genderDesignation',
  'bedCount',
  'freeBeds',
  'licenceExpiry',
] as const;

export function ratingOf(propertyId: Expression<Id>): RawBuilder<PropertyDescription['rating']> {
  return sql`(
    select json_build_object('average', round(avg(stars), 1), 'count', count(*))
    from ratings where property_id = ${propertyId}
  )`;
}

async function roomSizesOf({ db }: Work, id: Id): Promise<PropertyDescription['roomSizes']> {
  const taken = sql<Id>`
    select bed_id from contract_beds where property_id = ${id} and released_at is null`;
  const { rows } = await sql<PropertyDescription['roomSizes'][number]>`
    select bed_count as beds_per_room, count(*)::int as room_count, sum(free)::int as free_beds
    from (
      select max(bed_count) as bed_count, sum(free) as free from (
        select id as room_id, bed_count, 0 as free from rooms where property_id = ${id}
        union all
        select room_id, null, 1 from beds
        where property_id = ${id} and not out_of_service and not ${isAmong('id', taken)}
      ) marks group by room_id
    ) sized
    group by bed_count order by bed_count
  `.execute(db);
  return rows;
}

/** What everyone who may see a property is told of it. */
export async function describeProperty(
  viewer: Viewer,
  id: Id,
): Promise<PropertyDescription & { price: Price | null }> {
  const property = await viewer.db
    .selectFrom('properties')
    .select([...SUMMARY_COLUMNS, 'status', 'address', 'lat', 'lon', 'licenceNo', 'amenities'])
    .select((eb) => ratingOf(eb.ref('properties.id')).as('rating'))
    .where('id', '=', id)
    .where(isVisibleTo(viewer))
    .executeTakeFirstOrThrow(notFound);
  return {
    ...property,
    photoIds: await photoIdsOf(viewer, id),
    roomSizes: await roomSizesOf(viewer, id),
    price: (await priceOn(viewer, id, viewer.today)) ?? null,
    comingPrices: await comingPrices(viewer, id),
  };
}
