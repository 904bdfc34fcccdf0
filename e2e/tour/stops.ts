import type { SampleAccount } from '@housing/domain';
import type { ScreenName } from '../../app/src/navigation/params';
import {
  aContract,
  aHousedWorker,
  aProperty,
  aPropertyInReview,
  aRequest,
  aRoom,
  aUnit,
  openPicker,
  tapCardWith,
  tickFirstRow,
  type,
  type FindId,
  type Step,
} from './steps';

export type Visitor = SampleAccount | 'signed-out' | 'newcomer';
export type Screen = Exclude<ScreenName, 'Tabs'>;

export interface Stop {
  as: Visitor;
  id?: FindId;
  /** The way in, for a screen that has no address of its own. */
  via?: { screen: Screen; steps: Step[] };
  /** Further states, such as sheets. Each goes on from the one before, once its sheet is closed. */
  views?: Step[][];
}

const company = { as: 'company-large' } as const;
const newCompany = { as: 'company-new' } as const;
const staff = { as: 'staff' } as const;
const worker = { as: 'worker' } as const;
const owner = { as: 'owner' } as const;
const newcomer = { as: 'newcomer' } as const;

const openBed = tapCardWith('bedMap.bed', { label: '' });
const pasteRoster = type(
  'roster.pasteLabel',
  'Name,Iqama,Nationality,Gender\nOmar Saleh,2456789014,Egypt,male\nAli Khan,12,India,male',
);

/** Who visits each screen. The app's type check includes this table, so none can be left out. */
export const stops: Record<Screen, [Stop, ...Stop[]]> = {
  Welcome: [{ as: 'signed-out', views: [['accounts.sendCode']] }],
  Code: [
    {
      as: 'signed-out',
      via: {
        screen: 'Welcome',
        steps: ['accounts.byEmail', type('accounts.email', 'new@example.com'), 'accounts.sendCode'],
      },
    },
  ],
  InviteCode: [{ as: 'signed-out' }],
  RoleChoice: [{ ...newcomer, views: [['accounts.asOwner']] }],
  CompanyOnboarding: [
    { ...newcomer, views: [['accounts.createCompany'], [openPicker('common.city')]] },
  ],
  Account: [newcomer],

  Dashboard: [{ ...company, views: [['menu.More']] }, newCompany],
  Browse: [{ ...company, views: [['common.filters']] }],
  Unit: [{ ...company, id: aUnit }],
  BookBeds: [{ ...company, id: aUnit, views: [[type('contracts.bedCount', '4')]] }],
  Bookings: [company, newCompany],
  Contract: [
    {
      ...company,
      id: aContract('active'),
      views: [
        ['contracts.action.renew'],
        ['contracts.action.giveBack'],
        ['contracts.action.cancel'],
      ],
    },
    { ...staff, id: aContract('requested'), views: [['contracts.action.approve']] },
  ],
  Workers: [
    { ...company, views: [['common.filters'], [tickFirstRow], ['housing.moreActions']] },
    { as: 'company-small' },
    newCompany,
  ],
  WorkerDetail: [
    { ...company, id: aHousedWorker, views: [['housing.moveOrSwap'], ['housing.release']] },
  ],
  AddWorker: [company],
  EditWorker: [{ ...company, id: aHousedWorker }],
  ImportWorkers: [{ ...company, views: [[pasteRoster, 'roster.readPasted']] }],
  FillBeds: [company],
  BedMap: [company, staff],
  Room: [
    { ...company, id: aRoom, views: [[openBed]] },
    { ...staff, id: aRoom, views: [[openBed]] },
  ],
  Occupancy: [company, staff],
  Maintenance: [{ ...company, views: [['common.filters']] }, owner],
  Request: [
    { ...company, id: aRequest },
    { ...staff, id: aRequest },
    { ...worker, id: aRequest },
  ],
  NewRequest: [company, worker],
  FaultFigures: [staff],
  Documents: [{ ...company, views: [['documents.compliance']] }],
  Notices: [company, staff, worker, owner],
  Colleagues: [{ ...company, views: [['accounts.invite']] }],
  Profile: [{ ...company, views: [['deletion.request']] }, staff, worker, owner],

  Console: [{ ...staff, views: [['properties.all']] }],
  CheckInDesk: [staff],
  RollCall: [
    {
      ...staff,
      via: { screen: 'CheckInDesk', steps: [tapCardWith('occupancy.countIn', { number: '' })] },
      views: [[tickFirstRow]],
    },
  ],
  Jobs: [{ ...staff, views: [['jobs.assign'], ['jobs.resolve']] }],
  Contracts: [staff],
  Certificates: [staff],
  Staff: [{ ...staff, views: [['accounts.addStaff']] }],
  Deletions: [staff],

  WorkerHome: [worker],
  Requests: [worker],
  MyCertificate: [worker],
  RateUnit: [worker],

  Properties: [owner, staff],
  Property: [
    { ...owner, id: aProperty },
    { ...staff, id: aPropertyInReview, views: [['properties.setPrice']] },
  ],
  AddProperty: [owner],
  EditProperty: [{ ...owner, id: aProperty }],
};
