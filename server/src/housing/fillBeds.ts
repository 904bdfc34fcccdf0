import {
  type assignmentCalls,
  type CheckedInput,
  type Fill,
  type Id,
  type MessageCode,
  type Placements,
  planBeds,
  type PlannedRoom,
  type Skipped,
} from '@housing/domain';
import { once } from '../platform/idempotency';
import { notFound } from '../platform/refusal';
import { nameSkipped } from '../workers/nameSkipped';
import { type BookedBed, findBookedBeds } from './bookedBeds';
import {
  type Assigner,
  companyOf,
  findLodgers,
  lockCompanyOf,
  type Lodger,
  sortOut,
} from './lodgers';
import { placementsOf, placeWorkers, type Plan, wouldLoseBed } from './placeWorkers';

type FillInput = CheckedInput<typeof assignmentCalls.fill>;

/** A company's beds in order of place, and everyone who is selected or may be sleeping in them. */
async function survey(
  assigner: Assigner,
  companyId: Id,
  workerIds?: Id[],
): Promise<{ beds: BookedBed[]; lodgers: Lodger[] }> {
  const beds = await findBookedBeds(assigner, companyId);
  const occupantIds = beds.flatMap(({ occupantId }) => occupantId ?? []);
  const ids = workerIds && [...workerIds, ...occupantIds];
  return { beds, lodgers: await findLodgers(assigner, companyId, ids) };
}

function planInto(beds: BookedBed[], ready: Lodger[], lodgers: Lodger[]): [Plan, Skipped[]] {
  const byId = new Map(lodgers.map((lodger) => [lodger.id, lodger]));
  const residents = beds.flatMap(({ occupantId, roomId, propertyId }) => {
    const occupant = occupantId && byId.get(occupantId);
    return occupant ? [{ ...occupant, roomId, propertyId }] : [];
  });
  const free = beds.filter(({ occupantId, leavesOn }) => !occupantId && !leavesOn);
  const plan = planBeds(ready, free, residents);
  const unplaced = ready.filter((worker) => !plan.has(worker));
  return [plan, unplaced.map(({ id }) => ({ workerId: id, reason: 'noBed' }))];
}

async function planFill(
  assigner: Assigner,
  companyId: Id,
  { workerIds, contractId }: FillInput,
): Promise<[Plan, Skipped[]]> {
  const { beds, lodgers } = await survey(assigner, companyId, workerIds);
  const usable = contractId ? beds.filter((bed) => bed.contractId === contractId) : beds;
  if (contractId && usable.length === 0) throw notFound();
  const { ready, skipped } = sortOut(
    workerIds ?? lodgers.flatMap(({ id, bed }) => (bed ? [] : [id])),
    lodgers,
    ({ bed }) => (bed ? 'workerAlreadyHoused' : undefined),
  );
  const [plan, unplaced] = planInto(usable, ready, lodgers);
  return [plan, [...unplaced, ...skipped]];
}

function roomsOf(plan: Plan): PlannedRoom[] {
  const inOrder = [...plan].sort(
    ([, a], [, b]) =>
      Number(a.propertyId) - Number(b.propertyId) ||
      a.roomPosition - b.roomPosition ||
      a.position - b.position,
  );
  const rooms = new Map<Id, PlannedRoom>();
  for (const [{ name, crew }, { roomId: id, roomLabel, propertyName, label }] of inOrder) {
    const room = rooms.get(id) ?? { id, label: roomLabel, propertyName, beds: [] };
    room.beds.push({ label, name, crew });
    rooms.set(id, room);
  }
  return [...rooms.values()];
}

export async function fillBeds(outer: Assigner, input: FillInput): Promise<Fill> {
  if (input.dryRun) {
    const [plan, skipped] = await planFill(outer, await companyOf(outer, input), input);
    return nameSkipped(outer, { done: placementsOf(plan), skipped, rooms: roomsOf(plan) });
  }
  const outcome = await once(outer, async (assigner) => {
    const companyId = await lockCompanyOf(assigner, input);
    const [plan, skipped] = await planFill(assigner, companyId, input);
    await placeWorkers(assigner, companyId, plan);
    return { done: placementsOf(plan), skipped };
  });
  return nameSkipped(outer, outcome);
}

function objectionToMove(worker: Lodger, there: BookedBed): MessageCode | undefined {
  if (!worker.bed) return 'workerNotHoused';
  if (worker.bed.propertyId === there.propertyId) return 'workerAlreadyThere';
  return worker.gender === there.gender ? undefined : 'bedWrongGender';
}

/** Whoever finds no bed there keeps the one they have. */
export async function moveToProperty(
  outer: Assigner,
  { workerIds, propertyId }: CheckedInput<typeof assignmentCalls.move>,
): Promise<Placements> {
  const outcome = await once(outer, async (assigner) => {
    const companyId = await lockCompanyOf(assigner, { workerIds });
    const { beds, lodgers } = await survey(assigner, companyId, workerIds);
    const there = beds.filter((bed) => bed.propertyId === propertyId);
    const [anyBed] = there;
    if (!anyBed) throw notFound();
    const { ready, skipped } = sortOut(workerIds, lodgers, (worker) =>
      objectionToMove(worker, anyBed),
    );
    const [plan, unplaced] = planInto(there, ready, lodgers);
    for (const [worker, bed] of plan) {
      if (!wouldLoseBed(assigner.today, worker, bed)) continue;
      plan.delete(worker);
      unplaced.push({ workerId: worker.id, reason: 'bedNotStarted' });
    }
    await placeWorkers(assigner, companyId, plan);
    return { done: placementsOf(plan), skipped: [...unplaced, ...skipped] };
  });
  return nameSkipped(outer, outcome);
}
