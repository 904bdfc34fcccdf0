import type { Gender, Id } from '../common';

export interface Sleeper {
  gender: Gender;
  crew: string | null;
  nationality: string;
}

export interface OpenBed {
  roomId: Id;
  propertyId: Id;
  gender: Gender;
  /** Beds of a lower tier are all used before any of a higher one. */
  tier: number;
}

type Resident = Pick<Sleeper, 'crew' | 'nationality'> & Pick<OpenBed, 'roomId' | 'propertyId'>;

/** A room or a property, as the plan fills it. */
interface Place {
  crews: Set<string | null>;
  nationalities: Set<string>;
  free: number;
}

/** A room's free beds of one tier. */
interface Space<Bed> {
  beds: Bed[];
  tier: number;
  gender: Gender;
  room: Place;
  property: Place;
}

function groupBy<Item>(items: readonly Item[], keyOf: (item: Item) => unknown): Item[][] {
  const groups = new Map<unknown, Item[]>();
  for (const item of items) {
    const key = keyOf(item);
    if (!groups.get(key)?.push(item)) groups.set(key, [item]);
  }
  return [...groups.values()];
}

function moveIn(places: Place[], { crew, nationality }: Omit<Sleeper, 'gender'>): void {
  for (const place of places) {
    place.crews.add(crew);
    place.nationalities.add(nationality);
  }
}

function spacesOf<Bed extends OpenBed>(
  beds: readonly Bed[],
  residents: readonly Resident[],
): Space<Bed>[] {
  const places = new Map<string, Place>();
  function placeAt(key: string): Place {
    const place = places.get(key) ?? { crews: new Set(), nationalities: new Set(), free: 0 };
    places.set(key, place);
    return place;
  }
  for (const resident of residents) {
    moveIn([placeAt(`room ${resident.roomId}`), placeAt(resident.propertyId)], resident);
  }
  return groupBy(beds, ({ roomId, tier }) => `${roomId} ${tier}`).map((group) => {
    const { roomId, propertyId, tier, gender } = group[0] as Bed;
    const property = placeAt(propertyId);
    property.free += group.length;
    return { beds: group, tier, gender, room: placeAt(`room ${roomId}`), property };
  });
}

/** Lower is better. Each wish outweighs all those after it. */
function drawback({ tier, room, property }: Space<unknown>, next: Sleeper, left: number): number {
  const { crew, nationality } = next;
  let score = tier * 32;
  if (crew !== null && !property.crews.has(crew)) score += property.free >= left ? 8 : 16;
  if (crew !== null && !room.crews.has(crew)) score += 4;
  if (!room.nationalities.has(nationality)) score += 2;
  if (room.nationalities.size === 0) score += 1;
  return score;
}

function bestSpace<Bed>(spaces: Space<Bed>[], next: Sleeper, left: number): Space<Bed> | undefined {
  let best: Space<Bed> | undefined;
  let least = Infinity;
  for (const space of spaces) {
    if (space.beds.length === 0 || space.gender !== next.gender) continue;
    const score = drawback(space, next, left);
    if (score < least) [best, least] = [space, score];
  }
  return best;
}

/**
 * Chooses beds so that crews, then nationalities, stay together and part-filled rooms are finished
 * first. Ties go to the earlier bed. Workers for whom no bed remains are left out.
 */
export function planBeds<Worker extends Sleeper, Bed extends OpenBed>(
  workers: readonly Worker[],
  beds: readonly Bed[],
  residents: readonly Resident[],
): Map<Worker, Bed> {
  const spaces = spacesOf(beds, residents);
  const plan = new Map<Worker, Bed>();
  for (const crew of groupBy(workers, ({ gender, crew }) => `${gender} ${crew ?? ''}`)) {
    const queue = groupBy(crew, ({ nationality }) => nationality).flat();
    let space: Space<Bed> | undefined;
    for (const [index, worker] of queue.entries()) {
      if (!space?.beds.length) space = bestSpace(spaces, worker, queue.length - index);
      if (!space) break;
      plan.set(worker, space.beds.shift() as Bed);
      space.property.free -= 1;
      moveIn([space.room, space.property], worker);
    }
  }
  return plan;
}
