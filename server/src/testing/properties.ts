import type { Day, Gender, Id, Price, PropertyFields } from '@housing/domain';
import { inTransaction, type Caller, type Work } from '../platform/context';
import { addProperty } from '../properties/editProperties';
import { submitProperty } from '../properties/review';
import { actingAs, addOwner } from '../sample/accounts';
import { priceAndPublish } from '../sample/properties';

export const propertyFields: PropertyFields = {
  name: 'Test Residence',
  city: 'riyadh',
  district: 'Al Sulay',
  address: '12 Harun Al Rashid Road',
  lat: 24.65,
  lon: 46.83,
  genderDesignation: 'male',
  amenities: ['ac', 'wifi'],
  licenceNo: '1445-778',
  licenceExpiry: '2035-01-01',
  roomGroups: [{ firstLabel: '101', roomCount: 2, bedsPerRoom: 5 }],
};

interface LivePropertyOptions extends Partial<Omit<Price, 'perBedHalalas'>> {
  /** Beds per room. */
  rooms?: number[];
  /** By default 101, 102 and so on. */
  roomLabels?: string[];
  gender?: Gender;
  licenceExpiry?: Day;
  name?: string;
  city?: PropertyFields['city'];
  owner?: { caller: Caller<'owner'> };
}

let propertiesMade = 0;

/** By default a men's property with 10 free beds at 500.00 + 50.00. It leaves no notices behind. */
export function liveProperty(
  server: { work: () => Work },
  options: LivePropertyOptions = {},
): Promise<Id> {
  const { rooms = [6, 4], bedRateHalalas = 50_000 } = options;
  const { fees = [{ name: 'Utilities', amountHalalas: 5000 }] } = options;
  return inTransaction(server.work(), async (work) => {
    const caller =
      options.owner?.caller ?? (await addOwner(work, `landlord${++propertiesMade}`, 'Test Owner'));
    const owner = actingAs(work, caller);
    const { id } = await addProperty(owner, {
      ...propertyFields,
      name: options.name ?? propertyFields.name,
      city: options.city ?? propertyFields.city,
      genderDesignation: options.gender ?? 'male',
      licenceExpiry: options.licenceExpiry ?? propertyFields.licenceExpiry,
      roomGroups: rooms.map((bedsPerRoom, index) => ({
        firstLabel: options.roomLabels?.[index] ?? String(101 + index),
        roomCount: 1,
        bedsPerRoom,
      })),
    });
    await submitProperty(owner, { id });
    // No staff account is made, because one would receive the notices that tests count.
    const reviewer = actingAs(work, {
      role: 'staff',
      userId: caller.userId,
      isLead: false,
    } as const);
    await priceAndPublish(reviewer, id, { bedRateHalalas, fees });
    await work.db
      .deleteFrom('notices')
      .where((eb) => eb.and({ targetType: 'property', targetId: id }))
      .execute();
    return id;
  });
}
