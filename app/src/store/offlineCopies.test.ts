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

test('only the first page of the latest 40 lists is saved', () => {
  const urls = Array.from({ length: 41 }, (_, index) => `/list?search=${index}`);
  const copies = urls.map(listRead).reduce(offlineCopiesSlice.reducer, {});
  expect(Object.entries(copies)).toEqual(urls.slice(1).map((url) => [url, ['first page']]));
});
