import type { Id } from '@housing/domain';
import { insertWorkers } from '../workers/storeWorkers';
import { generatePeople } from './people';
import type { Scene } from './scene';

/** Each company's workers, crew by crew. */
export type SampleWorkers = Record<'small' | 'large' | 'neighbour', Id[]>;

export async function addSampleWorkers(scene: Scene): Promise<SampleWorkers> {
  const work = scene.daysAgo(70);
  const women = generatePeople(6, { gender: 'female', seed: 6 });
  return {
    small: await insertWorkers(work, scene.small.companyId, women),
    large: await insertWorkers(work, scene.large.companyId, generatePeople(650, { seed: 650 })),
    neighbour: await insertWorkers(
      work,
      scene.neighbour.companyId,
      generatePeople(12, { seed: 12 }),
    ),
  };
}
