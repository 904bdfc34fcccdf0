import {
  contractCalls,
  occupancyCalls,
  propertyCalls,
  unitCalls,
  type Id,
  type Language,
  type SampleAccount,
} from '@housing/domain';
import type { App } from '../support/app';
import type { Account } from '../support/standIn';

export interface Shot {
  account: SampleAccount;
  /** An address in the web app, such as `Workers`, or a way to find one. */
  screen: string | ((account: Account) => Promise<string>);
  language?: Language;
  act?: (app: App, account: Account) => Promise<void>;
}

const firstOf = async (page: Promise<{ items: { id: Id }[] }>): Promise<Id | undefined> =>
  (await page).items[0]?.id;

const as =
  (account: SampleAccount) =>
  (screen: Shot['screen'], more?: Partial<Shot>): Shot => ({ account, screen, ...more });

const manager = as('company-large');
const worker = as('worker');
const owner = as('owner');
const staff = as('staff');
const inArabic = { language: 'ar' } as const;

/** The pictures under docs/, each a row of screens. */
export const strips: Record<string, Shot[]> = {
  'screens.png': [
    manager('Dashboard'),
    manager('BedMap'),
    manager('Workers', inArabic),
    manager('Occupancy', inArabic),
  ],
  'guides/company-booking.webp': [
    manager('Browse'),
    manager(async ({ call }) => `BookBeds/${await firstOf(call(unitCalls.list, {}))}`, {
      act: (app) => app.field(app.t('contracts.bedCount')).fill('8'),
    }),
    manager('FillBeds'),
    manager(async ({ call }) => `Contract/${await firstOf(call(contractCalls.list, {}))}`),
  ],
  'guides/company-running.webp': [
    manager('Dashboard'),
    manager('Workers'),
    manager('Occupancy'),
    manager('Maintenance'),
  ],
  'guides/worker.webp': [
    worker('WorkerHome'),
    worker('NewRequest', { act: (app) => app.tap(app.t('maintenance.category.ac')) }),
    worker('MyCertificate'),
    worker('WorkerHome', inArabic),
  ],
  'guides/owner.webp': [
    owner('Properties'),
    owner(async ({ call }) => `Property/${await firstOf(call(propertyCalls.list, {}))}`),
    owner('AddProperty'),
    owner('Maintenance'),
  ],
  'guides/staff.webp': [
    staff('Console'),
    staff('CheckInDesk', {
      act: async (app, { call }) => {
        const { items: sites } = await call(occupancyCalls.listSites, {});
        const expected = Math.max(...sites.map(({ notArrived }) => notArrived));
        await app.tap(app.t('occupancy.expected', { number: expected }));
      },
    }),
    staff('Jobs'),
    staff('Certificates'),
  ],
};
