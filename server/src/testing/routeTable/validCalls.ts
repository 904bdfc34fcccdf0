import {
  accountCalls as accounts,
  assignmentCalls as assignments,
  bedMapCalls as bedMap,
  certificateCalls as certificates,
  colleagueCalls as colleagues,
  contractCalls as contracts,
  deletionCalls as deletions,
  documentCalls as documents,
  inviteCalls as invites,
  jobCalls as jobs,
  noticeCalls as notices,
  occupancyCalls as occupancy,
  propertyCalls as properties,
  ratingCalls as ratings,
  requestCalls as requests,
  rosterCalls as rosters,
  serviceCalls as service,
  staffCalls as staff,
  unitCalls as units,
  workerCalls as workers,
  type Call,
  type CallInput,
  type Role,
} from '@housing/domain';
import { propertyFields } from '../properties';
import { COMING_PRICE_DAY, PRICE } from './landlord';
import { SIGN_IN_EMAIL, type Party } from './scene';
import { workerFields } from './tenant';
import { ROSTER } from './uploads';

export type Input = Record<string, unknown>;
type Valid = [Call, Input];

function valid<C extends Call>(call: C, input: CallInput<C>): Valid {
  return [call, input];
}

function withId(id: string, ...calls: Call[]): Valid[] {
  return calls.map((call) => [call, { id }]);
}

const TODAY = '2027-07-01';
const name = 'Sara Ali';
const email = 'new@example.com';
const reason = 'Not this time';
const newWorker = workerFields('Ours');

function accountCalls(party: Party): Valid[] {
  const company = { name, crNumber: '7001234567', city: 'riyadh', contactName: name } as const;
  return [
    valid(service.signInAsSample, { account: 'worker' }),
    valid(accounts.requestCode, { email }),
    valid(accounts.requestCode, { phone: '0501234567' }),
    valid(accounts.verifyCode, { email: SIGN_IN_EMAIL, code: party.signInCode }),
    valid(invites.join, { code: party.inviteCode }),
    valid(accounts.onboardCompany, company),
    valid(accounts.onboardOwner, { name }),
    valid(colleagues.invite, { email }),
    valid(colleagues.acceptInvitation, { id: party.invitationId, name }),
    valid(colleagues.withdrawInvitation, { id: party.invitationId }),
    valid(colleagues.remove, { id: party.colleagueId }),
    valid(staff.add, { email, name }),
    valid(staff.change, { id: party.technicianId }),
    valid(notices.markRead, { upTo: party.noticeId }),
    valid(deletions.nameSuccessor, { id: party.leaverId, email, name }),
    valid(deletions.complete, { id: party.leaverId }),
  ];
}

function propertyCalls(party: Party): Valid[] {
  const { propertyId: id, draftId, inReviewId, unitPhotoId } = party;
  return [
    ...withId(id, units.show, ratings.list, properties.show, properties.addPhoto),
    valid(units.photo, { id: unitPhotoId }),
    valid(ratings.rate, { stars: 4, comment: 'Clean' }),
    valid(properties.add, propertyFields),
    valid(properties.edit, { id: draftId, ...propertyFields }),
    valid(properties.submit, { id: draftId }),
    valid(properties.removePhoto, { id, photoId: unitPhotoId }),
    valid(properties.renewLicence, { id, licenceNo: '1450-1', licenceExpiry: '2040-01-01' }),
    valid(properties.approve, { id: inReviewId }),
    valid(properties.reject, { id: inReviewId, reason }),
    valid(properties.setPrice, { id, effectiveFrom: TODAY, ...PRICE }),
    valid(properties.removePrice, { id, effectiveFrom: COMING_PRICE_DAY }),
    valid(documents.uploadCompliance, { id, kind: 'licence' }),
    valid(documents.compliancePdf, { id: party.documentId }),
  ];
}

function contractCalls(party: Party): Valid[] {
  const { annexId: propertyId, contractId, requestedId } = party;
  return [
    valid(contracts.quote, { propertyId, startDate: TODAY }),
    valid(contracts.book, { propertyId, startDate: TODAY, bedCount: 1, terms: 1 }),
    ...withId(contractId, contracts.show, contracts.cancel, documents.contractPdf),
    ...withId(requestedId, contracts.approve, contracts.withdraw),
    valid(contracts.reject, { id: requestedId, reason }),
    valid(contracts.undoCancel, { id: party.endingId }),
    valid(contracts.undoGiveBack, { id: party.shrinkingId }),
    valid(contracts.renew, { id: contractId, terms: 1 }),
    valid(contracts.giveBack, { contractId, bedCount: 1 }),
    valid(contracts.giveBack, { bedIds: [party.bedId] }),
  ];
}

function workerCalls({ companyId, workerId: id, unhousedId, certificateId }: Party): Valid[] {
  const workerIds = [id, unhousedId];
  return [
    ...[workers.list, workers.listIds, workers.count].map((call) => valid(call, { companyId })),
    ...withId(id, workers.show, invites.invite, assignments.bedChoices),
    valid(workers.add, newWorker),
    valid(workers.edit, { id, ...newWorker }),
    valid(workers.setCrew, { workerIds, crew: 'Steel' }),
    valid(rosters.importText, { text: ROSTER }),
    valid(invites.planSlips, { workerIds }),
    valid(invites.printSlips, { workerIds }),
    valid(certificates.issue, { workerIds }),
    valid(certificates.pdf, { id: certificateId }),
    valid(certificates.selectionPdf, { ids: [certificateId] }),
  ];
}

function housingCalls(party: Party): Valid[] {
  const { companyId, propertyId, workerId, bedId, roommate } = party;
  const workerIds = [workerId];
  return [
    valid(assignments.fill, { workerIds: [party.unhousedId] }),
    valid(assignments.fill, { companyId }),
    valid(assignments.assign, { workerId, bedId: party.vacantBedId, fromBedId: bedId }),
    valid(assignments.assign, { workerId, bedId: roommate.bedId, swapWith: roommate.workerId }),
    valid(assignments.move, { workerIds, propertyId: party.annexId }),
    valid(assignments.release, { workerIds }),
    valid(assignments.markLeft, { workerIds }),
    ...withId(propertyId, bedMap.countBeds, bedMap.listRooms),
    ...withId(party.freeBedId, bedMap.takeOutOfService, bedMap.restore),
    valid(bedMap.showRoom, { id: party.roomId }),
    valid(bedMap.replace, { id: bedId }),
    valid(occupancy.record, { type: 'out', workerIds }),
    valid(occupancy.daily, { from: TODAY, to: TODAY }),
    valid(occupancy.listCrews, { companyId, propertyId }),
  ];
}

function maintenanceCalls(party: Party, role: Role | 'public'): Valid[] {
  const reporter = role === 'staff' || role === 'company' ? role : 'worker';
  const { requestId, resolvedRequestId, requestPhotoId, jobId } = party[`${reporter}Reports`];
  const fault = { category: 'pest', description: 'Ants by the door' } as const;
  return [
    valid(requests.reported, { id: party.roomId }),
    valid(requests.create, { ...fault, roomId: party.roomId }),
    valid(requests.create, { ...fault, propertyId: party.propertyId }),
    valid(requests.list, {}),
    valid(requests.list, { jobId }),
    valid(requests.show, { id: requestId }),
    valid(requests.reopen, { id: resolvedRequestId }),
    valid(requests.addPhoto, { id: requestId, position: 2 }),
    valid(requests.photo, { id: requestPhotoId }),
    valid(requests.rooms, { id: party.propertyId }),
    valid(jobs.assign, { jobIds: [jobId], staffId: party.technicianId }),
    valid(jobs.start, { jobIds: [jobId] }),
    valid(jobs.resolve, { jobIds: [jobId], note: 'Sprayed' }),
  ];
}

/** Inputs with which a call succeeds on a party's records. A call that needs none is not listed. */
export function validInputs(call: Call, party: Party, role: Role | 'public'): Input[] {
  const inputs = [
    accountCalls,
    propertyCalls,
    contractCalls,
    workerCalls,
    housingCalls,
    maintenanceCalls,
  ]
    .flatMap((list) => list(party, role))
    .flatMap(([listed, input]) => (listed === call ? [input] : []));
  return inputs.length > 0 ? inputs : [{}];
}
