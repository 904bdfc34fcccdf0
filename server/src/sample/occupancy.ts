import type { CheckType, Id } from '@housing/domain';
import { recordChecks } from '../housing/occupancy/recordChecks';
import { actingAs } from './accounts';
import type { Scene } from './scene';
import type { SampleWorkers } from './workers';

const BUS_SIZE = 50;
/** One whole crew of the large company is still expected. */
const LATE_CREW = { from: 320, to: 360 };
const DAYS_OF_LEAVE = 6;
const LEAVE_PARTY = 3;

async function housedAmong({ daysAgo }: Scene, workerIds: Id[]): Promise<Id[]> {
  const open = await daysAgo(0)
    .db.selectFrom('assignments')
    .select('workerId')
    .where('endedAt', 'is', null)
    .execute();
  const housed = new Set(open.map(({ workerId }) => workerId));
  return workerIds.filter((id) => housed.has(id));
}

/** A bus a day fills the camps. From then on, a few go on leave as earlier ones come back. */
export async function addSampleCheckIns(scene: Scene, workers: SampleWorkers): Promise<void> {
  const record = (days: number, type: CheckType, workerIds: Id[]): Promise<unknown> =>
    recordChecks(actingAs(scene.daysAgo(days), scene.staff), { type, workerIds });

  await record(34, 'in', [...workers.small, ...workers.neighbour]);
  const onTime = workers.large.filter(
    (_, place) => place < LATE_CREW.from || place >= LATE_CREW.to,
  );
  const arriving = await housedAmong(scene, onTime);
  for (let bus = 0; bus * BUS_SIZE < arriving.length; bus++) {
    await record(33.6 - bus, 'in', arriving.slice(bus * BUS_SIZE, (bus + 1) * BUS_SIZE));
  }

  const partyOf = (days: number): Id[] =>
    arriving.filter((_, place) => place % 37 === 36 - days).slice(-LEAVE_PARTY - (days % 3));
  for (let days = 18; days >= 0; days -= 2) {
    if (days + DAYS_OF_LEAVE <= 18) await record(days + 0.2, 'in', partyOf(days + DAYS_OF_LEAVE));
    await record(days + 0.1, 'out', partyOf(days));
  }
}
