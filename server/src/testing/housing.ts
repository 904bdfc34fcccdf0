import type { Id } from '@housing/domain';
import { fillBeds } from '../housing/fillBeds';
import type { Caller } from '../platform/context';
import { actingAs } from '../sample/accounts';
import type { Reachable } from './accounts';
import { activeContract } from './contracts';
import { liveProperty } from './properties';
import { addWorkers } from './workers';

/** Books `count` beds from today and fills them with new men, who have not yet checked in. */
export async function housedCrew(
  server: Reachable,
  company: { caller: Caller<'company'> },
  count: number,
  place: { propertyId?: Id } = {},
): Promise<{ workerIds: Id[]; contractId: Id; propertyId: Id }> {
  const rooms = count > 10 ? Array<number>(Math.ceil(count / 10)).fill(10) : undefined;
  const propertyId = place.propertyId ?? (await liveProperty(server, rooms && { rooms }));
  const contractId = await activeContract(server, company, { propertyId, bedCount: count });
  const workerIds = await addWorkers(server, company, count);
  await fillBeds(actingAs(server.work(), company.caller), { workerIds, contractId, dryRun: false });
  return { workerIds, contractId, propertyId };
}
