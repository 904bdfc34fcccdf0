import { offlineCopiesSlice } from './offlineCopies';

const listRead = (url: string) => ({
  type: 'api/executeQuery/fulfilled',
  meta: {
    requestId: url,
    requestStatus: 'fulfilled',
    arg: { endpointName: 'readPages', originalArgs: { url, keptOffline: true } },
  },
  payload: { pages: ['first page', 'second page'] },
});

test("a call keeps the first page of its latest 10 lists, and pushes out no other's", () => {
  const rooms = Array.from({ length: 50 }, (_, id) => `/properties/${id}/rooms?search=a${id}`);
  const copies = ['/requests', ...rooms].map(listRead).reduce(offlineCopiesSlice.reducer, {});
  const kept = ['/requests', ...rooms.slice(40)];
  expect(Object.entries(copies)).toEqual(kept.map((url) => [url, ['first page']]));
});
