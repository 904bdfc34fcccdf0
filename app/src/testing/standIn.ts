import { randomInt } from 'node:crypto';
import {
  accountCalls,
  assignmentCalls,
  contractCalls,
  dayOf,
  inviteCalls,
  unitCalls,
  workerCalls,
  type Id,
} from '@housing/domain';
import { StandIn, type Account } from '../../../e2e/support/standIn';

/** Shared by every test of the run, so a test that changes data makes accounts of its own. */
export const standIn = new StandIn(String(process.env.EXPO_PUBLIC_API_URL), async () => undefined);

export const randomDigits = (count: number): string =>
  String(randomInt(10 ** (count - 1), 10 ** count));

export async function newCompany(): Promise<Account> {
  const crNumber = randomDigits(10);
  const account = await standIn.signIn(`manager${crNumber}@example.com`);
  const user = await account.call(accountCalls.onboardCompany, {
    name: `Contractor ${crNumber}`,
    crNumber,
    city: 'riyadh',
    contactName: 'Huda Saleh',
  });
  return { ...account, user };
}

/** A men's property with room for every test's booking. */
export async function roomyUnit(company: Account): Promise<{ id: Id; name: string }> {
  const { items } = await company.call(unitCalls.list, {});
  return items.reduce((most, unit) => (unit.freeBeds > most.freeBeds ? unit : most));
}

interface Resident extends Account {
  workerId: Id;
  company: Account;
  /** A fresh code to sign in with. */
  invite: () => Promise<string>;
}

/** A signed-in worker with a bed, in a company of his own. */
export async function newResident(): Promise<Resident> {
  const [company, staff] = await Promise.all([newCompany(), standIn.as('staff')]);
  const { id } = await company.call(contractCalls.book, {
    propertyId: (await roomyUnit(company)).id,
    bedCount: 1,
    startDate: dayOf(await standIn.now()),
    terms: 1,
  });
  await staff.call(contractCalls.approve, { id });
  const { id: workerId } = await company.call(workerCalls.add, {
    name: 'Imran Qureshi',
    idNumber: `2${randomDigits(9)}`,
    nationality: 'PK',
    gender: 'male',
  });
  await company.call(assignmentCalls.fill, { workerIds: [workerId] });
  const invite = async (): Promise<string> =>
    (await company.call(inviteCalls.invite, { id: workerId })).code;
  const session = await standIn.caller()(inviteCalls.join, { code: await invite() });
  return { ...session, call: standIn.caller(session.token), workerId, company, invite };
}
