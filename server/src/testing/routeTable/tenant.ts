import {
  assignmentCalls,
  certificateCalls,
  colleagueCalls,
  contractCalls,
  inviteCalls,
  jobCalls,
  noticeCalls,
  occupancyCalls,
  requestCalls,
  workerCalls,
  type Id,
  type WorkerFields,
} from '@housing/domain';
import { claimAddress } from '../../accounts/users';
import { newCompany, signIn } from '../accounts';
import type { Client } from '../client';
import { signInWorker } from '../invites';
import type { TestServer } from '../testServer';
import { last, MARKUP, type Landlord } from './landlord';
import { withFile } from './uploads';

export type Reports = Record<'requestId' | 'resolvedRequestId' | 'requestPhotoId' | 'jobId', Id>;

export interface Resident extends Record<`${'worker' | 'bed' | 'room' | 'certificate'}Id`, Id> {
  worker: Client;
  workerReports: Reports;
}

type Contracts = Record<'contractId' | 'requestedId' | 'endingId' | 'shrinkingId', Id>;
type People = Record<'colleagueId' | 'invitationId', Id> & { newcomer: Client };

export interface Tenant extends Contracts, People, Resident {
  company: Client;
  companyId: Id;
  companyReports: Reports;
  roommate: Resident;
  unhousedId: Id;
  inviteCode: string;
  vacantBedId: Id;
  noticeId: Id;
}

export interface Site {
  server: TestServer;
  staff: Client;
  landlord: Landlord;
}

type Manager = Awaited<ReturnType<typeof newCompany>>;

/** Every name and text carries its party's mark, so that a leak shows wherever it surfaces. */
function marked(mark: string): string {
  return `${MARKUP} ${mark}`;
}

let peopleMade = 0;

export const ID_NUMBER_START = '277777';

export function workerFields(mark: string): WorkerFields {
  const idNumber = ID_NUMBER_START + String(1000 + ++peopleMade);
  const name = `\u202e${marked(mark)}`;
  return { name, idNumber, nationality: 'BD', gender: 'male', phone: '0501234567', crew: '=A1' };
}

/** An open request with a photo, and a resolved one. */
export async function report(
  staff: Client,
  reporter: Client,
  roomId: Id,
  mark: string,
): Promise<Reports> {
  const { create, show, addPhoto } = requestCalls;
  const raise = async (category: 'ac' | 'other'): Promise<{ id: Id; jobId: Id }> => {
    const { id } = await reporter.call(create, { roomId, category, description: marked(mark) });
    return { id, jobId: (await staff.call(show, { id })).job?.id ?? '' };
  };
  const [open, resolved] = [await raise('ac'), await raise('other')];
  await staff.call(jobCalls.resolve, { jobIds: [resolved.jobId], note: marked(mark) });
  await reporter.call(addPhoto, { id: open.id, position: 1 }, await withFile(addPhoto));
  const requestPhotoId = last((await reporter.call(show, { id: open.id })).photos).id;
  return { requestId: open.id, jobId: open.jobId, resolvedRequestId: resolved.id, requestPhotoId };
}

async function bookBeds({ server, staff, landlord }: Site, company: Client): Promise<Contracts> {
  const request = (bedCount: number, propertyId = landlord.propertyId): Promise<{ id: Id }> =>
    company.call(contractCalls.book, {
      propertyId,
      bedCount,
      startDate: server.work().today,
      terms: 3,
    });
  const agree = async (bedCount: number, propertyId?: Id): Promise<Id> =>
    (await staff.call(contractCalls.approve, await request(bedCount, propertyId))).id;
  const contractId = await agree(5);
  const shrinkingId = await agree(2, landlord.annexId);
  await company.call(contractCalls.giveBack, { contractId: shrinkingId, bedCount: 1 });
  const ending = await company.call(contractCalls.cancel, { id: await agree(1) });
  return { contractId, shrinkingId, endingId: ending.id, requestedId: (await request(1)).id };
}

async function house(
  { server, staff }: Site,
  company: Manager,
  contractId: Id,
  mark: string,
): Promise<Resident> {
  const { id: workerId } = await company.call(workerCalls.add, workerFields(mark));
  const workerIds = [workerId];
  await company.call(assignmentCalls.fill, { workerIds, contractId });
  await staff.call(occupancyCalls.record, { type: 'in', workerIds });
  const certificateId = last((await staff.call(certificateCalls.issue, { workerIds })).done).id;
  const { bedId, roomId } = last((await company.call(workerCalls.show, { id: workerId })).history);
  const worker = await signInWorker(server, company, workerId);
  const workerReports = await report(staff, worker, roomId, mark);
  return { worker, workerId, bedId, roomId, certificateId, workerReports };
}

async function invitePeople({ server }: Site, company: Client, mark: string): Promise<People> {
  const invite = async (email: string): Promise<Omit<People, 'colleagueId'>> => {
    const { id: userId } = await claimAddress(server.work(), { email }, 'en');
    const { id: invitationId } = await company.call(colleagueCalls.invite, { email });
    return { invitationId, newcomer: await signIn(server, { role: 'newcomer', userId }) };
  };
  const { newcomer, invitationId: id } = await invite(`joined${++peopleMade}@example.com`);
  const colleague = await newcomer.call(colleagueCalls.acceptInvitation, {
    id,
    name: marked(mark),
  });
  return { colleagueId: colleague.id, ...(await invite(`invited${++peopleMade}@example.com`)) };
}

/** A company with one of every kind of record. */
export async function newTenant(site: Site, mark: string): Promise<Tenant> {
  const company = await newCompany(site.server, marked(mark));
  const contracts = await bookBeds(site, company);
  const resident = await house(site, company, contracts.contractId, mark);
  const roommate = await house(site, company, contracts.contractId, `${mark}Mate`);
  const { id: unhousedId } = await company.call(workerCalls.add, workerFields(mark));
  const choices = await company.call(assignmentCalls.bedChoices, { id: unhousedId, limit: 1 });
  return {
    company,
    companyId: company.caller.companyId,
    ...contracts,
    ...resident,
    ...(await invitePeople(site, company, mark)),
    companyReports: await report(site.staff, company, resident.roomId, `${mark}Office`),
    roommate,
    unhousedId,
    inviteCode: (await company.call(inviteCalls.invite, { id: unhousedId })).code,
    vacantBedId: last(choices.items).id,
    noticeId: last((await company.call(noticeCalls.list)).items.slice(0, 1)).id,
  };
}
