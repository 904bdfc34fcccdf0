import { requestCalls } from '@housing/domain';
import { sessionToken } from '@/services/token';
import { standIn } from '@/testing/standIn';
import { api } from './api';
import { openStore } from './createStore';

test('of a long list, only the first page is saved', async () => {
  sessionToken.save((await standIn.as('staff')).token);
  const { store } = await openStore([]);
  const read = { url: `${requestCalls.list.path}?limit=1`, keptOffline: true };
  const { initiate } = api.endpoints.readPages;
  await store.dispatch(initiate(read));
  const { data } = await store.dispatch(initiate(read, { direction: 'forward' }));
  expect(data?.pages).toHaveLength(2);
  expect(store.getState().offlineCopies[read.url]).toEqual(data?.pages.slice(0, 1));
});
