import { bedMapCalls, documentCalls, propertyCalls, type Id } from '@housing/domain';
import { newOwner } from '../accounts';
import type { Client } from '../client';
import { liveProperty, propertyFields } from '../properties';
import type { TestServer } from '../testServer';
import { withFile } from './uploads';

/** Something that a spreadsheet, Typst, a page, SQL or a message's template might act on. */
export const MARKUP = `=1+1 #panic("x") <b>*y*</b> ';-- $t(required)`;

export const PRICE = { bedRateHalalas: 50_000, fees: [{ name: MARKUP, amountHalalas: 5000 }] };
export const COMING_PRICE_DAY = '2028-01-01';

type Named = 'property' | 'annex' | 'draft' | 'inReview' | 'unitPhoto' | 'draftPhoto';
export type Landlord = Record<`${Named | 'document' | 'freeBed'}Id`, Id> & { owner: Client };

export function last<Item>(items: readonly Item[]): Item {
  const item = items.at(-1);
  if (item === undefined) throw new Error('The scene lacks a record');
  return item;
}

/** An owner with a property in each state. */
export async function newLandlord(server: TestServer, staff: Client): Promise<Landlord> {
  const { add, addPhoto, setPrice, submit } = propertyCalls;
  const { uploadCompliance, listCompliance } = documentCalls;
  const owner = await newOwner(server);
  const propertyId = await liveProperty(server, { owner, name: MARKUP, rooms: [12, 4], ...PRICE });
  const annexId = await liveProperty(server, { owner });
  const { id: draftId } = await owner.call(add, propertyFields);
  const { id: inReviewId } = await owner.call(add, propertyFields);
  await owner.call(submit, { id: inReviewId });
  await staff.call(setPrice, { id: inReviewId, effectiveFrom: server.work().today, ...PRICE });
  await staff.call(setPrice, { id: propertyId, effectiveFrom: COMING_PRICE_DAY, ...PRICE });

  const photoOf = async (id: Id): Promise<Id> =>
    (await owner.call(addPhoto, { id }, await withFile(addPhoto))).id;
  const licence = { id: propertyId, kind: 'licence' } as const;
  await staff.call(uploadCompliance, licence, await withFile(uploadCompliance));
  const files = (await staff.call(listCompliance)).items;
  const { id: spareRoomId } = last(
    (await staff.call(bedMapCalls.listRooms, { id: annexId })).items.slice(0, 1),
  );
  return {
    owner,
    propertyId,
    annexId,
    draftId,
    inReviewId,
    unitPhotoId: await photoOf(propertyId),
    draftPhotoId: await photoOf(draftId),
    documentId: last(files.flatMap(({ documents }) => documents)).id,
    freeBedId: last((await staff.call(bedMapCalls.showRoom, { id: spareRoomId })).beds).id,
  };
}
