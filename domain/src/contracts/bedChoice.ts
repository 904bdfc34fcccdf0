/**
 * Keeps a booking in as few rooms as possible: the tightest room that fits what remains, else the
 * room with most free beds. `rooms` holds each room's free beds, in label order, which breaks ties.
 */
export function chooseBeds<Bed>(rooms: readonly (readonly Bed[])[], count: number): Bed[] {
  const largestFirst = [...rooms].sort((a, b) => b.length - a.length);
  const chosen: Bed[] = [];
  for (const [index, room] of largestFirst.entries()) {
    const remainder = count - chosen.length;
    if (room.length >= remainder) {
      const tightest = largestFirst
        .slice(index)
        .reduce((best, next) =>
          next.length >= remainder && next.length < best.length ? next : best,
        );
      return [...chosen, ...tightest.slice(0, remainder)];
    }
    chosen.push(...room);
  }
  return chosen;
}
