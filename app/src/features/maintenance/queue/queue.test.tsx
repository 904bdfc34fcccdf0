import { accountCalls, assignmentCalls, requestCalls, translate } from '@housing/domain';
import AsyncStorage from '@react-native-async-storage/async-storage';
import { screen, waitFor } from '@testing-library/react-native';
import { Directory, Paths } from 'expo-file-system';
import { Linking } from 'react-native';
import { t } from '@/i18n';
import { removeCachedFiles } from '@/services/files';
import {
  callsAnswered,
  closeApp,
  device,
  fill,
  goTo,
  newResident,
  openApp,
  restartApp,
  setConnected,
  tap,
} from '@/testing';

const FAULT = 'Ants along the window sill';
const PHOTO = { width: 4000, height: 3000 };

let worker: Awaited<ReturnType<typeof newResident>>;

beforeEach(async () => {
  worker = await newResident();
  await openApp(worker);
  await screen.findByText(t('maintenance.report'));
  await callsAnswered();
  setConnected(false);
  goTo('NewRequest');
  await tap(t('maintenance.category.pest'));
  await fill(t('newRequest.description'), FAULT);
});

const shelved = () => {
  const shelf = new Directory(Paths.document, 'unsent-photos');
  return shelf.exists ? shelf.list() : [];
};

async function queueWithTwoPhotos() {
  device.photos = [PHOTO, PHOTO];
  await tap(t('newRequest.choosePhotos'));
  await screen.findByLabelText(t('maintenance.photo', { number: 2 }));
  await tap(t('newRequest.send'));
  await screen.findByText(t('newRequest.queued'));
  expect(shelved()).toHaveLength(2);
}

/** The number of photos on each request that has reached the server. */
async function arrived({ company: { call } }: typeof worker) {
  const { items } = await call(requestCalls.list, {});
  const own = items.filter(({ description }) => description === FAULT);
  return Promise.all(
    own.map(async ({ id }) => (await call(requestCalls.show, { id })).photos.length),
  );
}

async function expireSessionAndSignInWith(invite: () => Promise<string>) {
  await worker.call(accountCalls.signOut, {});
  setConnected(true);
  await tap(t('invites.haveCode'));
  expect(device.keychain.size).toBe(0);
  await fill(t('invites.code'), await invite());
  await tap(t('accounts.signIn'));
  await screen.findByRole('tab', { name: t('menu.Requests') });
}

test('with the camera denied, the form offers settings and the request goes without photos', async () => {
  device.allowsCamera = false;
  await tap(t('newRequest.takePhoto'));
  await tap(t('newRequest.openSettings'));
  expect(Linking.openSettings).toHaveBeenCalled();
  setConnected(true);
  await tap(t('newRequest.send'));
  await waitFor(async () => expect(await arrived(worker)).toEqual([0]));
});

test('a queued request outlasts a restart, an emptied cache and a lost reply, and arrives once', async () => {
  await queueWithTwoPhotos();
  await removeCachedFiles();
  await restartApp();
  goTo('Requests');
  await screen.findByText(t('newRequest.queued'));

  device.losesNextReply = true;
  setConnected(true);
  await waitFor(() => expect(device.losesNextReply).toBe(false));
  await restartApp();
  await waitFor(() => expect(shelved()).toEqual([]));
  expect(await arrived(worker)).toEqual([2]);
});

test('a queued request outlasts a 401, and is sent when the same user signs in again', async () => {
  await queueWithTwoPhotos();
  await expireSessionAndSignInWith(worker.invite);
  await waitFor(() => expect(shelved()).toEqual([]));
  expect(await arrived(worker)).toEqual([2]);
});

test("the next user of the phone neither sends the first one's queue nor sees what was saved", async () => {
  await queueWithTwoPhotos();
  const saved = () => AsyncStorage.getItem('persist:housing');
  await waitFor(async () => expect(await saved()).toContain(FAULT));
  expect(await saved()).toContain(worker.company.user.companyName);
  const next = await newResident();
  await expireSessionAndSignInWith(next.invite);
  await callsAnswered();
  await closeApp();

  expect(await saved()).not.toContain(FAULT);
  expect(await saved()).not.toContain(worker.company.user.companyName);
  expect([...shelved(), ...Paths.cache.list()]).toEqual([]);
  expect([...(await arrived(worker)), ...(await arrived(next))]).toEqual([]);
});

test('a refused request stays as not sent, with its text and the reason, until it is discarded', async () => {
  await queueWithTwoPhotos();
  await worker.company.call(assignmentCalls.release, { workerIds: [worker.workerId] });
  setConnected(true);
  await screen.findByText(t('newRequest.notSent'));
  expect(screen.getByText(FAULT)).toBeOnTheScreen();
  expect(screen.getByText(translate('en', 'faultNeedsBed'))).toBeOnTheScreen();

  await tap(t('common.discard'));
  await waitFor(() => expect(shelved()).toEqual([]));
});
