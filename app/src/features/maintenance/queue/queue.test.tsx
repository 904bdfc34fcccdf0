import { assignmentCalls, requestCalls, workerCalls } from '@housing/domain';
import { act, screen, waitFor } from '@testing-library/react-native';
import { Directory, File, Paths } from 'expo-file-system';
import { t } from '@/i18n';
import { go } from '@/navigation/go';
import { pickPhotos } from '@/services/pickPhotos';
import {
  device,
  fill,
  openApp,
  restartApp,
  setConnected,
  standIn,
  tap,
  withStandIn,
} from '@/testing';

// The camera and the image editor are the device's.
jest.mock('@/services/pickPhotos', () => ({ pickPhotos: jest.fn() }));

withStandIn();

const ONE_PIXEL_PNG =
  'iVBORw0KGgoAAAANSUhEUgAAAAEAAAABCAYAAAAfFcSJAAAADUlEQVR42mNk+M9QDwADhgGAWjR9awAAAABJRU5ErkJggg==';

const shelved = () => {
  const shelf = new Directory(Paths.document, 'unsent-photos');
  return shelf.exists ? shelf.list() : [];
};

async function reportOffline(description: string) {
  const files = ['first.jpg', 'second.jpg'].map((name) => new File(Paths.cache, name));
  for (const file of files) {
    file.create({ overwrite: true });
    file.write(new Uint8Array(Buffer.from(ONE_PIXEL_PNG, 'base64')));
  }
  const picked = files.map(({ uri, name }) => ({ uri, name, mimeType: 'image/jpeg' }));
  jest.mocked(pickPhotos).mockResolvedValueOnce('denied').mockResolvedValueOnce(picked);

  await openApp('worker');
  await screen.findByText(t('maintenance.report'));
  act(() => setConnected(false));
  act(() => go.to('NewRequest'));
  await tap(t('maintenance.category.pest'));
  await fill(t('newRequest.description'), description);
  await tap(t('newRequest.takePhoto'));
  await screen.findByText(t('newRequest.cameraDenied'));
  await tap(t('newRequest.choosePhotos'));
  await tap(t('newRequest.send'));
  await screen.findByText(t('newRequest.queued'));
  for (const file of files) file.delete();
}

async function requestsSaying(description: string) {
  const { call } = await standIn.as('staff');
  const { items } = await call(requestCalls.list, {});
  const found = items.filter((request) => request.description === description);
  return Promise.all(found.map(({ id }) => call(requestCalls.show, { id })));
}

test('a queued request outlasts a restart, an emptied cache and a lost reply, and arrives once', async () => {
  await reportOffline('Ants along the window sill');
  await restartApp();
  act(() => go.to('Requests'));
  await screen.findByText(t('newRequest.queued'));

  device.network.losesNextReply = true;
  act(() => setConnected(true));
  await waitFor(() => expect(shelved()).toEqual([]));
  expect(device.network.losesNextReply).toBe(false);
  const arrived = await requestsSaying('Ants along the window sill');
  expect(arrived.map(({ photos, timeline }) => [photos.length, timeline.length])).toEqual([[2, 1]]);
});

test('the next user of the phone neither sees nor sends what was queued', async () => {
  await reportOffline('Moths inside the locker');
  screen.unmount();
  device.keychain.delete('token');
  act(() => setConnected(true));
  await act(() => new Promise((resolve) => setTimeout(resolve, 200)));
  await openApp();
  await tap(new RegExp(t('accounts.sample.company-small')));
  await waitFor(() => expect(shelved()).toEqual([]));
  await tap(t('menu.Maintenance'));
  await screen.findByText(t('maintenance.emptyTitle'));
  expect(screen.queryByText('Moths inside the locker')).toBeNull();
  expect(await requestsSaying('Moths inside the locker')).toEqual([]);
});

test('a refused request stays as not sent, with its text and the reason', async () => {
  await reportOffline('A wasp nest above the door');
  const company = await standIn.as('company-large');
  const { user } = await standIn.as('worker');
  const { items } = await company.call(workerCalls.list, { search: user.name });
  await company.call(assignmentCalls.release, { workerIds: items.map(({ id }) => id) });
  act(() => setConnected(true));
  await screen.findByText(t('newRequest.notSent'));
  expect(screen.getByText('A wasp nest above the door')).toBeTruthy();
  expect(screen.getByText(/once your company has given you a bed/)).toBeTruthy();

  await tap(t('common.discard'));
  await waitFor(() => expect(shelved()).toEqual([]));
});
