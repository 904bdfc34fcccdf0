import {
  addDays,
  amenitySchema,
  complianceKindSchema,
  formatDay,
  HALALAS_PER_RIYAL,
  type Id,
  type Price,
} from '@housing/domain';
import { uploadCompliance } from '../documents/compliance';
import type { Context } from '../platform/context';
import { findProperty } from '../properties/access';
import { addProperty } from '../properties/editProperties';
import { setPrice } from '../properties/prices';
import { addPropertyPhoto } from '../properties/propertyPhotos';
import { approveProperty, submitProperty } from '../properties/review';
import { actingAs } from './accounts';
import { listings, type Listing } from './listings';
import { drawPaper } from './papers';
import { drawProperty } from './pictures';
import type { Scene } from './scene';

export interface SampleProperties {
  /** Men's properties of 420, 210 and 80 beds. */
  camps: [Id, Id, Id];
  women: Id;
}

/** Prices a property that is under review from today, and makes it live. */
export async function priceAndPublish(
  staff: Context<'staff'>,
  id: Id,
  price: Omit<Price, 'perBedHalalas'>,
): Promise<void> {
  await setPrice(staff, { id, effectiveFrom: staff.today, ...price });
  await approveProperty(staff, { id });
}

async function submitListing(scene: Scene, listing: Listing, daysAgo: number): Promise<Id> {
  const { name, city, district, pin, roomGroups, gender = 'male', licenceDays = 1126 } = listing;
  const variant = Object.values<Listing>(listings).indexOf(listing);
  const owner = actingAs(scene.daysAgo(daysAgo), scene.owner);
  const { id } = await addProperty(owner, {
    name,
    city,
    district,
    address: `شارع ${12 + variant * 7}، مبنى ${2140 + variant * 313}`,
    lat: pin[0],
    lon: pin[1],
    genderDesignation: gender,
    amenities: amenitySchema.options.filter((_, index) => index < 3 || (index + variant) % 3 > 0),
    licenceNo: `1445-${778 + variant * 19}`,
    licenceExpiry: addDays(scene.daysAgo(0).today, licenceDays),
    roomGroups,
  });
  for (const bytes of await drawProperty(variant)) {
    await addPropertyPhoto(owner, { id, file: { bytes } });
  }
  await submitProperty(owner, { id });
  return id;
}

async function addPapers(staff: Context<'staff'>, id: Id): Promise<void> {
  const { licenceNo, licenceExpiry, bedCount } = await findProperty(staff, id);
  const papers = {
    licence: ['Group housing licence', `Valid until ${formatDay(licenceExpiry, 'en')}`],
    inspection: ['Inspection report', `Passed on ${formatDay(staff.today, 'en')}`],
  };
  for (const kind of complianceKindSchema.options) {
    const facts = [
      `Licence ${licenceNo}, for ${bedCount} beds`,
      'Sample data: not a real document',
    ];
    const file = { name: `${kind}.pdf`, bytes: drawPaper([...papers[kind], ...facts]) };
    await uploadCompliance(staff, { id, kind, file });
  }
}

export async function addSampleProperties(scene: Scene): Promise<SampleProperties> {
  async function publish(listing: Listing): Promise<Id> {
    const id = await submitListing(scene, listing, 76);
    const staff = actingAs(scene.daysAgo(75), scene.staff);
    await addPapers(staff, id);
    await priceAndPublish(staff, id, {
      bedRateHalalas: listing.rateRiyals * HALALAS_PER_RIYAL,
      fees: [{ name: 'الخدمات · Utilities', amountHalalas: listing.feeRiyals * HALALAS_PER_RIYAL }],
    });
    return id;
  }

  const { sulay, mishal, khodariyah, safa, malaz, khumrah, sharai, noor } = listings;
  for (const unbooked of [malaz, khumrah, sharai]) await publish(unbooked);
  const booked: SampleProperties = {
    camps: [await publish(sulay), await publish(mishal), await publish(khodariyah)],
    women: await publish(safa),
  };
  await submitListing(scene, noor, 1);
  return booked;
}
