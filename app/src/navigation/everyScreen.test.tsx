import {
  bedMapCalls,
  contractCalls,
  occupancyCalls,
  propertyCalls,
  requestCalls,
  unitCalls,
  workerCalls,
  type Id,
  type SampleAccount,
} from '@housing/domain';
import { act, screen } from '@testing-library/react-native';
import { BackHandler } from 'react-native';
import { t } from '@/i18n';
import { callsAnswered, goTo, openApp, standIn, tap } from '@/testing';
import type { Account } from '../../../e2e/support/standIn';
import { go, navigationRef } from './go';
import { menuFor } from './menus';
import type { ScreenParams } from './params';

// One platform draws them in Arabic, so that both catalogues are tried in the time of one.
jest.mock('expo-localization', () => ({
  getLocales: () => [{ languageCode: process.env.EXPO_OS === 'android' ? 'ar' : 'en' }],
}));

type Screens = Partial<ScreenParams>;

const first = async (page: Promise<{ items: { id: Id }[] }>) => ({ id: (await page).items[0]!.id });

/** The screens that each role reaches from those in its menu. */
const deeperScreens: Partial<Record<SampleAccount, (account: Account) => Promise<Screens>>> = {
  'company-large': async ({ call }) => ({
    Unit: await first(call(unitCalls.list, {})),
    BookBeds: await first(call(unitCalls.list, {})),
    Contract: await first(call(contractCalls.list, {})),
    WorkerDetail: await first(call(workerCalls.list, {})),
    EditWorker: await first(call(workerCalls.list, {})),
    AddWorker: undefined,
    FillBeds: undefined,
    NewRequest: undefined,
  }),
  staff: async ({ call }) => ({
    Request: await first(call(requestCalls.list, {})),
    Room: await first(
      call(bedMapCalls.listRooms, await first(call(bedMapCalls.listProperties, {}))),
    ),
    RollCall: { site: (await call(occupancyCalls.listSites, {})).items[0]!, status: 'in' },
    FaultFigures: undefined,
  }),
  owner: async ({ call }) => ({
    Property: await first(call(propertyCalls.list, {})),
    EditProperty: await first(call(propertyCalls.list, {})),
    AddProperty: undefined,
  }),
  worker: async () => ({ MyCertificate: undefined, RateUnit: undefined }),
};

/** What a browser draws and a phone refuses: an HTML element, or text outside a Text. */
function webOnlyParts(node: typeof screen.root, isInText = false): string[] {
  const isHost = typeof node.type === 'string';
  if (isHost && /^[a-z]/.test(node.type as string)) return [`<${node.type}>`];
  const holdsText = isHost ? (node.type as string) === 'Text' : isInText;
  return node.children.flatMap((child) =>
    typeof child === 'string' ? (holdsText ? [] : [child]) : webOnlyParts(child, holdsText),
  );
}

test.each(Object.entries(deeperScreens))('%s opens each screen', async (name, findDeeper) => {
  const account = await standIn.as(name as SampleAccount);
  const { tabs, more } = menuFor(account.user);
  const inMenu = Object.fromEntries([...tabs, ...more].map((entry) => [entry, undefined]));
  await openApp(account);
  for (const target of Object.entries({ ...inMenu, ...(await findDeeper(account)) })) {
    goTo(...(target as [any, any]));
    await callsAnswered();
    expect(navigationRef.getCurrentRoute()?.name).toBe(target[0]);
    const faults = [
      ...webOnlyParts(screen.UNSAFE_root),
      ...screen.queryAllByText(t('common.retry')),
    ];
    expect({ [target[0]]: faults.map(String) }).toEqual({ [target[0]]: [] });
    if (!(tabs as string[]).includes(target[0])) act(go.back);
  }
});

test('a sheet covers its own screen only, and the back button closes it', async () => {
  const listen = jest.spyOn(BackHandler, 'addEventListener');
  const account = await standIn.as('company-large');
  const { id } = (await account.call(workerCalls.list, {})).items.find(({ bed }) => bed)!;
  const sheet = { name: t('housing.moveOrSwap') };
  await openApp(account);
  goTo('WorkerDetail', { id });
  await tap(sheet.name);
  await callsAnswered();
  // Screen readers find nothing but the sheet.
  expect(screen.getByRole('heading', sheet)).toBeOnTheScreen();
  expect(screen.queryAllByRole('button', sheet).length).toBe(0);

  goTo('Profile');
  expect(screen.queryAllByRole('heading', sheet).length).toBe(0);
  act(go.back);
  await screen.findByRole('heading', sheet);
  act(() => expect((listen.mock.lastCall![1] as () => boolean)()).toBe(true));
  await screen.findByRole('button', sheet);
});
