import {
  accountCalls,
  addMinutes,
  deletionCalls,
  ratingCalls,
  type Id,
  type Role,
} from '@housing/domain';
import { newCompany, newStaff } from '../accounts';
import type { Client } from '../client';
import type { TestServer } from '../testServer';
import { checkpoint, type Rewind } from './checkpoint';
import { last, newLandlord, type Landlord } from './landlord';
import { newTenant, report, type Reports, type Tenant } from './tenant';

interface Operator {
  staff: Client;
  technician: Client;
  technicianId: Id;
  staffReports: Reports;
  leaverId: Id;
  signInCode: string;
}

/** One user of each role, under the role's name, and the records that they share. */
export type Party = Landlord & Tenant & Operator;

export interface Scene {
  /** Its texts are marked `Ours`, `OursMate` (the room-mate's) and `OursOffice` (the manager's). */
  ours: Party;
  /** Another company in the same room of the same property, marked `Neighbour`. */
  neighbours: Party;
  /** Another company in another owner's property, marked `Stranger`. */
  strangers: Party;
  clientOf: (role: Role | 'public') => Client;
  rewind: Rewind;
}

export const SIGN_IN_EMAIL = 'arriving@example.com';

async function newOperator(server: TestServer, staff: Client, roomId: Id): Promise<Operator> {
  const technician = await newStaff(server, { isLead: false });
  // A second lead lets the first leave, and two leavers give their list a second page.
  await newStaff(server);
  const leavers = [await newCompany(server), await newCompany(server)];
  for (const leaver of leavers) await leaver.call(deletionCalls.request);
  await server.visitor.call(accountCalls.requestCode, { email: SIGN_IN_EMAIL });
  return {
    staff,
    technician,
    technicianId: technician.caller.userId,
    staffReports: await report(staff, staff, roomId, 'Internal'),
    leaverId: last(leavers).caller.userId,
    signInCode: last((await server.outbox()).map(({ text }) => /\d{6}/.exec(text)?.[0] ?? '')),
  };
}

/** What the tests that try every route work on. */
export async function buildScene(server: TestServer): Promise<Scene> {
  const staff = await newStaff(server);
  const landlord = await newLandlord(server, staff);
  const tenant = await newTenant({ server, staff, landlord }, 'Ours');
  const neighbour = await newTenant({ server, staff, landlord }, 'Neighbour');
  const otherLandlord = await newLandlord(server, staff);
  const stranger = await newTenant({ server, staff, landlord: otherLandlord }, 'Stranger');
  await neighbour.worker.call(ratingCalls.rate, { stars: 2, comment: 'Opinion' });
  const operator = await newOperator(server, staff, tenant.roomId);
  // So that a row which is written again differs from the one that was there.
  server.setClock(addMinutes(server.work().now, 1));
  const ours = { ...operator, ...landlord, ...tenant };
  return {
    ours,
    neighbours: { ...ours, ...neighbour },
    strangers: { ...ours, ...otherLandlord, ...stranger },
    clientOf: (role) => (role === 'public' ? server.visitor : ours[role]),
    rewind: await checkpoint(server),
  };
}
