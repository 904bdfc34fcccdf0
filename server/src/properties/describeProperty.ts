import type { Id, Price, PropertyDescription } from '@housing/domain';
import { sql, type Expression, type RawBuilder } from 'kysely';
import type { Work } from '../platform/context';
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

/** Grouped rather than joined, so that no plan can compare every bed with every other. */
async function roomSizesOf({ db }: Work, id: Id): Promise<PropertyDescription['roomSizes']> {
  const { rows } = await sql<PropertyDescription['roomSizes'][number]>`
    select size as beds_per_room, (count(*) / size)::int as room_count,
      (count(*) filter (where is_free))::int as free_beds
    from (
      select count(*) over (partition by room_id)::int as size, is_free
      from (
        select max(room_id) as room_id, not bool_or(is_taken) as is_free
        from (
          select id, room_id, out_of_service as is_taken from beds where property_id = ${id}
          union all
          select bed_id, null, true from contract_beds
          where property_id = ${id} and released_at is null
        ) as marks
        group by id
      ) as states
    ) as sized
    group by size order by size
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
