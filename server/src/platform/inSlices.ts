import { setImmediate } from 'node:timers/promises';

const SLICE = 500;

/** Visits thousands of items while other people's requests keep moving. */
export async function mapInSlices<Item, Result>(
  items: readonly Item[],
  visit: (item: Item) => Result,
): Promise<Result[]> {
  const results: Result[] = [];
  for (const item of items) {
    if (results.push(visit(item)) % SLICE === 0) await setImmediate();
  }
  return results;
}
