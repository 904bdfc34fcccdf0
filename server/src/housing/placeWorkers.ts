import type { Id, Placements } from '@housing/domain';
import { tableOf } from '../platform/database/expressions';
import type { BookedBed } from './bookedBeds';
import { closeAssignments } from './closeAssignments';
import type { Assigner, Lodger } from './lodgers';

export type Plan = Map<Lodger, BookedBed>;

export function placementsOf(plan: Plan): Placements['done'] {
  return [...plan].map(([worker, bed]) => ({ workerId: worker.id, bedId: bed.id }));
}

/** Someone with a bed to sleep in tonight must not lose it for one that starts later. */
export function wouldLoseBed(today: string, { bed }: Lodger, target: BookedBed): boolean {
  return bed !== null && bed.startDate <= today && target.startDate > today;
}

/** Carries out a checked plan. Whoever only changes beds within a property stays checked in. */
export async function placeWorkers(assigner: Assigner, companyId: Id, plan: Plan): Promise<void> {
  const entries = [...plan];
  const workerIds = entries.flatMap(([worker]) => (worker.bed ? [worker.id] : []));
  const staying = new Set(
    entries.flatMap(([{ id, bed }, next]) => (bed?.propertyId === next.propertyId ? [id] : [])),
  );
  const closed = await closeAssignments(assigner, { workerIds }, 'moved', staying);
  const presences = new Map(closed.map(({ workerId, presence }) => [workerId, presence]));

  const rows = entries.map(([{ id: workerId }, bed]) => ({
    workerId,
    companyId,
    bedId: bed.id,
    contractId: bed.contractId,
    propertyId: bed.propertyId,
    presence: staying.has(workerId) ? presences.get(workerId) : 'expected',
    assignedAt: assigner.now,
    assignedBy: assigner.caller.userId,
  }));
  const types = {
    workerId: 'bigint',
    companyId: 'bigint',
    bedId: 'bigint',
    contractId: 'bigint',
    propertyId: 'bigint',
    presence: 'text',
    assignedAt: 'timestamptz',
    assignedBy: 'bigint',
  } as const;
  await assigner.db
    .insertInto('assignments')
    .columns(Object.keys(types) as (keyof typeof types)[])
    .expression(tableOf(rows, types))
    .execute();
}
