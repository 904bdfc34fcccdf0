import type { FaultCategory, Id, NewRequest } from '@housing/domain';
import { listPlaces, listRooms } from '../maintenance/places';
import { createRequest } from '../maintenance/raiseRequests';
import { showRequest } from '../maintenance/readRequests';
import type { Reporter } from '../maintenance/scope';
import { assignJobs, resolveJobs, startJobs } from '../maintenance/workJobs';
import type { Caller } from '../platform/context';
import { actingAs } from './accounts';
import type { Scene } from './scene';

const FAULTS: { category: FaultCategory; description: string; note: string }[] = [
  { category: 'ac', description: 'المكيّف يعمل لكنه لا يبرّد.', note: 'عُبّئ الغاز ونُظّف الفلتر' },
  {
    category: 'plumbing',
    description: 'Water is leaking under the basin.',
    note: 'Replaced the trap',
  },
  {
    category: 'electrical',
    description: 'المقبس بجانب الباب لا يعمل.',
    note: 'استُبدل المقبس واختُبر',
  },
  {
    category: 'furniture',
    description: 'The ladder of the bunk bed is loose.',
    note: 'Tightened and tested',
  },
  { category: 'pest', description: 'توجد صراصير قرب الخزائن.', note: 'رُشّت الغرفة' },
];

interface Story {
  reporter: Reporter['caller'];
  place: Pick<NewRequest, 'propertyId' | 'roomId'>;
  fault: number;
  hoursAgo: number;
  /** Left out, the request is still waiting. */
  hoursToFix?: number;
  isStarted?: boolean;
}

async function play(scene: Scene, story: Story): Promise<void> {
  const { note, ...fault } = FAULTS[story.fault % FAULTS.length] as (typeof FAULTS)[number];
  const after = <C extends Caller>(hours: number, caller: C): ReturnType<typeof actingAs<C>> =>
    actingAs(scene.daysAgo((story.hoursAgo - hours) / 24), caller);
  const { id } = await createRequest(after(0, story.reporter), { ...story.place, ...fault });
  if (!story.hoursToFix && !story.isStarted) return;

  const { job } = await showRequest(after(0, scene.staff), { id });
  const jobIds = [job?.id as Id];
  await assignJobs(after(0.5, scene.staff), { jobIds, staffId: scene.staff.userId });
  await startJobs(after(1.5, scene.staff), { jobIds });
  if (story.hoursToFix) await resolveJobs(after(story.hoursToFix, scene.staff), { jobIds, note });
}

/** A few rooms of each of the company's properties. */
async function someRooms(scene: Scene, company: Caller<'company'>): Promise<Story['place'][]> {
  const context = actingAs(scene.daysAgo(0), company);
  const places: Story['place'][] = [];
  for (const { id } of (await listPlaces(context)).items) {
    const rooms = (await listRooms(context, { id })).items.slice(-4);
    places.push(...rooms.map((room) => ({ propertyId: id, roomId: room.id })));
  }
  return places;
}

/** Four weeks of fixed faults, some late or repeated, and a queue with one overdue job. */
export async function addSampleRequests(scene: Scene, worker: Caller<'worker'>): Promise<void> {
  const rooms = await someRooms(scene, scene.large);
  const inRoom = (turn: number): Pick<Story, 'reporter' | 'place'> => ({
    reporter: scene.large,
    place: rooms[(turn * 5) % rooms.length] as Story['place'],
  });
  const fixed = Array.from({ length: 14 }, (_, turn) => ({
    ...inRoom(turn % 10),
    fault: turn,
    hoursAgo: 660 - turn * 45,
    hoursToFix: turn % 6 === 2 ? 27 : 3 + turn,
  }));
  const stories: Story[] = [
    ...fixed,
    { reporter: worker, place: {}, fault: 1, hoursAgo: 50, hoursToFix: 6 },
    { ...inRoom(1), fault: 0, hoursAgo: 27, isStarted: true },
    { ...inRoom(1), fault: 0, hoursAgo: 22 },
    { ...inRoom(2), fault: 1, hoursAgo: 21.2, isStarted: true },
    { ...inRoom(3), place: { propertyId: rooms[0]?.propertyId }, fault: 2, hoursAgo: 9.4 },
    { ...inRoom(4), fault: 4, hoursAgo: 5.1 },
    { reporter: worker, place: {}, fault: 3, hoursAgo: 2.3 },
  ];
  for (const story of stories) await play(scene, story);
}
