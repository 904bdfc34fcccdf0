import { fillBeds } from '../housing/fillBeds';
import { actingAs } from './accounts';
import type { Scene } from './scene';
import type { SampleWorkers } from './workers';

/** The large company's newest workers still wait for beds. */
const WAITING = 10;

export async function houseSampleWorkers(scene: Scene, workers: SampleWorkers): Promise<void> {
  const housed = { ...workers, large: workers.large.slice(0, -WAITING) };
  for (const company of ['small', 'large', 'neighbour'] as const) {
    const manager = actingAs(scene.daysAgo(39), scene[company]);
    await fillBeds(manager, { workerIds: housed[company], dryRun: false });
  }
}
