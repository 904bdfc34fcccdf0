import type { Id } from '@housing/domain';
import { sql } from 'kysely';
import { lockCompanies } from '../../accounts/lockCompanies';
import { recordEvent } from '../../contracts/history';
import { notify } from '../../notices/notify';
import type { Context } from '../../platform/context';
import { once } from '../../platform/idempotency';
import { notFound, refuse } from '../../platform/refusal';
import { lockProperties } from '../../properties/lockProperties';
import { findBookedBeds } from '../bookedBeds';
import { findLodgers } from '../lodgers';
import { placeWorkers } from '../placeWorkers';
import { bedsByStatus, visibleBeds, type VisibleBed } from './visibleBeds';

type Staff = Context<'staff'>;

interface BedPlace {
  id: Id;
  label: string;
  roomId: Id;
  roomLabel: string;
}

type Bed = VisibleBed & BedPlace & { propertyId: Id; propertyName: string };

function findBed(staff: Staff, id: Id): Promise<Bed> {
  return staff.db
    .selectFrom(visibleBeds(staff, sql`beds.id = ${id}`).as('bed'))
    .innerJoin('rooms', 'rooms.id', 'bed.roomId')
    .innerJoin('properties', 'properties.id', 'rooms.propertyId')
    .selectAll('bed')
    .select(['rooms.label as roomLabel', 'rooms.propertyId', 'properties.name as propertyName'])
    .executeTakeFirstOrThrow(notFound);
}

async function markBed({ db }: Staff, id: Id, outOfService: boolean): Promise<void> {
  await db.updateTable('beds').set({ outOfService }).where('id', '=', id).execute();
}

export async function takeOutOfService(staff: Staff, { id }: { id: Id }): Promise<void> {
  await lockProperties(staff, [(await findBed(staff, id)).propertyId]);
  if ((await findBed(staff, id)).contractId) throw refuse('bedInContract');
  await markBed(staff, id, true);
}

export async function restoreBed(staff: Staff, { id }: { id: Id }): Promise<void> {
  await lockProperties(staff, [(await findBed(staff, id)).propertyId]);
  await markBed(staff, id, false);
}

/** A free bed in the same room if there is one, otherwise in the nearest. */
function nearestFreeBed(staff: Staff, { propertyId, roomId }: Bed): Promise<BedPlace> {
  return staff.db
    .selectFrom('beds as bed')
    .innerJoin('rooms', 'rooms.id', 'bed.roomId')
    .select(['bed.id', 'bed.label', 'bed.roomId', 'rooms.label as roomLabel'])
    .where('bed.id', '=', sql<Id>`any(array(${bedsByStatus(staff, propertyId).free}))`)
    .orderBy(sql`abs(rooms.position - (select position from rooms where id = ${roomId}))`)
    .orderBy('rooms.position')
    .orderBy('bed.position')
    .limit(1)
    .executeTakeFirstOrThrow(() => refuse('noReplacementBed'));
}

/**
 * The two beds trade give-back days. The new one leaves when the old one would have; and if this
 * contract once gave the new one back, the old one now stands for that in past totals and charts.
 */
async function exchangeInContract(
  staff: Staff,
  contractId: Id,
  old: Bed,
  bedId: Id,
): Promise<void> {
  const { db, now } = staff;
  const givenBackOn = db
    .selectFrom('contractBeds')
    .select('leavesOn')
    .where((eb) => eb.and({ contractId, bedId }));
  await db
    .updateTable('contractBeds')
    .set({ releasedAt: now, leavesOn: givenBackOn })
    .where((eb) => eb.and({ contractId, bedId: old.id }))
    .execute();
  const taken = { takenAt: now, leavesOn: old.leavesOn, releasedAt: null };
  await db
    .insertInto('contractBeds')
    .values({ contractId, bedId, propertyId: old.propertyId, ...taken })
    .onConflict((conflict) => conflict.columns(['contractId', 'bedId']).doUpdateSet(taken))
    .execute();
}

async function moveWorker(staff: Staff, companyId: Id, workerId: Id, bedId: Id): Promise<void> {
  const [bed] = await findBookedBeds(staff, companyId, [bedId]);
  const [worker] = await findLodgers(staff, companyId, [workerId]);
  if (!bed || !worker) throw notFound();
  await placeWorkers(staff, companyId, new Map([[worker, bed]]));
}

export async function replaceBed(outer: Staff, { id }: { id: Id }): Promise<BedPlace> {
  const replacementId = await once(outer, async (staff) => {
    const { companyId, contractId, propertyId } = await findBed(staff, id);
    if (!companyId || !contractId) throw refuse('bedNotInContract');
    await lockCompanies(staff, [companyId]);
    await lockProperties(staff, [propertyId]);
    const old = await findBed(staff, id);
    if (old.contractId !== contractId) throw refuse('bedNotInContract');

    const bed = await nearestFreeBed(staff, old);
    await exchangeInContract(staff, contractId, old, bed.id);
    await markBed(staff, id, true);
    if (old.workerId) await moveWorker(staff, companyId, old.workerId, bed.id);

    const values = {
      property: old.propertyName,
      oldRoom: old.roomLabel,
      oldBed: old.label,
      room: bed.roomLabel,
      bed: bed.label,
    };
    await recordEvent(staff, 'contractEventBedReplaced', [{ id: contractId, values }]);
    const target = { type: 'contract', id: contractId } as const;
    await notify(staff, [{ to: { companyId }, kind: 'noticeBedReplaced', values, target }]);
    return bed.id;
  });
  const { label, roomId, roomLabel } = await findBed(outer, replacementId);
  return { id: replacementId, label, roomId, roomLabel };
}
