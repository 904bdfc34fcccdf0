import { sql } from 'kysely';
import { addRating } from '../properties/ratings';
import type { Scene } from './scene';

const OPINIONS = [
  { stars: 5, comment: 'الغرف نظيفة والصيانة سريعة.' },
  { stars: 4, comment: 'Good kitchen, but the laundry is busy on Fridays.' },
  { stars: 4, comment: null },
  { stars: 5, comment: 'Quiet at night, and the bus stops at the gate.' },
  { stars: 3, comment: 'الإنترنت ضعيف في المساء.' },
];

/** A few residents of each property rate it. The sample worker is left free to. */
export async function addSampleRatings(scene: Scene): Promise<void> {
  const work = scene.daysAgo(1);
  const properties = await work.db
    .selectFrom('assignments')
    .innerJoin('workers', 'workers.id', 'assignments.workerId')
    .select(sql<string[]>`array_agg(workers.id::text order by workers.id)`.as('residents'))
    .where('presence', '=', 'in')
    .where('endedAt', 'is', null)
    .where('userId', 'is', null)
    .groupBy('propertyId')
    .orderBy('propertyId')
    .execute();
  for (const [place, { residents }] of properties.entries()) {
    for (const opinion of OPINIONS.slice(0, OPINIONS.length - place)) {
      const workerId = residents.pop();
      if (workerId) await addRating(work, workerId, opinion);
    }
  }
}
