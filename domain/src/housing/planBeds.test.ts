import { expect, test } from 'vitest';
import { type OpenBed, planBeds, type Sleeper } from './planBeds';

function room(roomId: string, size: number, facts: Partial<OpenBed> = {}): OpenBed[] {
  const bed = { roomId, propertyId: 'north', gender: 'male', tier: 0, ...facts } as const;
  return Array.from({ length: size }, () => ({ ...bed }));
}

function man(crew: string | null, nationality = 'IN'): Sleeper {
  return { gender: 'male', crew, nationality };
}

function roomsGiven(...[workers, ...rest]: Parameters<typeof planBeds>): (string | undefined)[] {
  const plan = planBeds(workers, ...rest);
  return workers.map((worker) => plan.get(worker)?.roomId);
}

test('crews stay together, and nationalities within them', () => {
  const workers = [
    ...[man('steel'), man('paint'), man('steel', 'NP')],
    ...[man('paint'), man('steel'), man('steel', 'NP')],
  ];
  const beds = [...room('a', 2), ...room('b', 2), ...room('c', 2)];
  expect(roomsGiven(workers, beds, [])).toEqual(['a', 'c', 'b', 'c', 'a', 'b']);
});

test('a latecomer joins his crew, and others finish a part-filled room before an empty one', () => {
  const residents = [
    { ...man('paint', 'EG'), roomId: 'b', propertyId: 'north' },
    { ...man('steel', 'EG'), roomId: 'c', propertyId: 'north' },
  ];
  const beds = [...room('a', 4), ...room('b', 1), ...room('c', 1)];
  expect(roomsGiven([man('steel'), man(null)], beds, residents)).toEqual(['c', 'b']);
});

test('a crew goes to the property that holds all of it', () => {
  const beds = [...room('a', 1), ...room('b', 2, { propertyId: 'south' })];
  expect(roomsGiven([man('steel'), man('steel')], beds, [])).toEqual(['b', 'b']);
});

test("a later tier is used last, and the other gender's beds never", () => {
  const women = room('w', 2, { gender: 'female', propertyId: 'south' });
  const beds = [...women, ...room('a', 1, { tier: 2 }), ...room('b', 1)];
  expect(roomsGiven([man(null), man(null), man(null)], beds, [])).toEqual(['b', 'a', undefined]);
});
