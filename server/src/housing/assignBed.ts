import type { assignmentCalls, CheckedInput, Id, Placements } from '@housing/domain';
import { once } from '../platform/idempotency';
import { notFound, refuse } from '../platform/refusal';
import { findBookedBeds } from './bookedBeds';
import { type Assigner, findLodgers, lockCompanyOf, type Lodger } from './lodgers';
import { placementsOf, placeWorkers, type Plan, wouldLoseBed } from './placeWorkers';

type AssignInput = CheckedInput<typeof assignmentCalls.assign>;

async function planAssignment(
  assigner: Assigner,
  companyId: Id,
  [worker, colleague]: [Lodger, Lodger | undefined],
  { bedId, fromBedId, swapWith }: AssignInput,
): Promise<Plan> {
  const ownBedId = worker.bed?.id ?? null;
  if (worker.hasLeft) throw refuse('workerHasLeft');
  if (fromBedId !== undefined && fromBedId !== ownBedId) throw refuse('workerBedChanged');

  const beds = await findBookedBeds(assigner, companyId, ownBedId ? [bedId, ownBedId] : [bedId]);
  const target = beds.find(({ id }) => id === bedId);
  if (!target) throw refuse('bedNotBooked', { field: 'bedId' });
  const plan: Plan = new Map([[worker, target]]);
  if (target.occupantId) {
    const ownBed = beds.find(({ id }) => id === ownBedId);
    if (!ownBed || !colleague || target.occupantId !== swapWith) {
      throw refuse('bedTaken', { field: 'bedId' });
    }
    plan.set(colleague, ownBed);
  }
  for (const [mover, bed] of plan) {
    if (mover.gender !== bed.gender) throw refuse('bedWrongGender', { field: 'bedId' });
    if (wouldLoseBed(assigner.today, mover, bed)) throw refuse('bedNotStarted', { field: 'bedId' });
  }
  return plan;
}

export function assignBed(outer: Assigner, input: AssignInput): Promise<Placements> {
  const { workerId, bedId, swapWith } = input;
  return once(outer, async (assigner) => {
    const companyId = await lockCompanyOf(assigner, { workerIds: [workerId] });
    const lodgers = await findLodgers(assigner, companyId, [workerId, swapWith ?? workerId]);
    const [worker, colleague] = [workerId, swapWith].map((id) =>
      lodgers.find((lodger) => lodger.id === id),
    );
    if (!worker) throw notFound();
    // A double tap finds the worker already there.
    if (worker.bed?.id === bedId) return { done: [{ workerId, bedId }], skipped: [] };
    const plan = await planAssignment(assigner, companyId, [worker, colleague], input);
    await placeWorkers(assigner, companyId, plan);
    return { done: placementsOf(plan), skipped: [] };
  });
}
