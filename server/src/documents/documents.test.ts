import { assignmentCalls, certificateCalls, contractCalls, documentCalls } from '@housing/domain';
import { describe, expect, test } from 'vitest';
import { newCompany, newStaff } from '../testing/accounts';
import { textOfPdf } from '../testing/downloads';
import { housedCrew } from '../testing/housing';
import { signInWorker } from '../testing/invites';
import { liveProperty } from '../testing/properties';
import { at, useTestServer } from '../testing/testServer';
import { addWorkers } from '../testing/workers';

const server = useTestServer();
const { issue, list, listNeedingIds, pdf, selectionPdf, showMine } = certificateCalls;

async function certifiedCrew(count: number, propertyId?: string) {
  const [company, staff] = [await newCompany(server), await newStaff(server)];
  const crew = await housedCrew(server, company, count, { propertyId });
  const { done } = await staff.call(issue, { workerIds: crew.workerIds });
  return { ...crew, company, staff, done, first: done[0]! };
}

const pagesOf = (bytes: Buffer) => bytes.toString('latin1').match(/\/Type\s*\/Page\b/g)?.length;

describe('certificates', { timeout: 60_000 }, () => {
  test('are issued once per assignment, and only to workers with a bed', async () => {
    const { company, staff, workerIds, done } = await certifiedCrew(2);
    const [bedless = ''] = await addWorkers(server, company, 1);
    expect(new Set(done.map(({ number }) => number)).size).toBe(2);
    expect(await staff.call(issue, { workerIds: [...workerIds, bedless] })).toEqual({
      done,
      skipped: [{ workerId: bedless, reason: 'certificateNeedsBed' }],
    });
    expect((await company.call(list, { search: done[1]!.number })).items).toMatchObject([done[1]]);
    expect(pagesOf(await company.call(selectionPdf, { ids: done.map(({ id }) => id) }))).toBe(2);
  });

  test('follow renewal and cancellation under one number, and are revoked at the end', async () => {
    const { company, contractId: id, first } = await certifiedCrew(1);
    const { endDate } = await company.call(contractCalls.renew, { id, terms: 2 });
    expect((await company.call(list)).items).toMatchObject([{ ...first, validUntil: endDate }]);
    await server.travelTo(at('07-15'));
    await company.call(contractCalls.cancel, { id });
    await server.travelTo(at('07-31 23:59:59'));
    expect((await company.call(list)).items).toMatchObject([
      { ...first, validUntil: '2027-07-31' },
    ]);
    await server.travelTo(at('08-01 00:00'));
    expect((await company.call(list)).items).toEqual([]);
    expect((await company.call(list, { status: 'revoked' })).items).toMatchObject([
      { ...first, status: 'revoked' },
    ]);
  });

  test('are revoked by a move, which lists the worker as needing one', async () => {
    const { company, staff, first } = await certifiedCrew(1);
    const worker = await signInWorker(server, company, first.workerId);
    expect((await worker.call(showMine)).certificate).toMatchObject(first);
    const printed = async () => textOfPdf(await company.call(pdf, { id: first.id }));
    expect(await printed()).not.toContain('REVOKED');
    const other = await housedCrew(server, company, 1);
    await company.call(assignmentCalls.release, { workerIds: other.workerIds });
    await company.call(assignmentCalls.move, {
      workerIds: [first.workerId],
      propertyId: other.propertyId,
    });
    expect(await worker.call(showMine)).toEqual({ certificate: null });
    expect(await printed()).toContain('REVOKED');
    expect(await staff.call(listNeedingIds)).toEqual({ ids: [first.workerId] });
  });

  test('are needed by the workers of every company, who come in pages', async () => {
    const staff = await newStaff(server);
    const one = await housedCrew(server, await newCompany(server), 2);
    const other = await housedCrew(server, await newCompany(server), 1);
    const page = await staff.call(certificateCalls.listNeeding, { limit: 2 });
    const rest = await staff.call(certificateCalls.listNeeding, { cursor: page.next! });
    expect(page.items.map(({ workerId }) => workerId)).toEqual(one.workerIds);
    expect(rest).toMatchObject({ items: [{ workerId: other.workerIds[0] }], next: null });
  });

  test('are not issued once the licence has expired', async () => {
    const [company, staff] = [await newCompany(server), await newStaff(server)];
    const propertyId = await liveProperty(server, { licenceExpiry: '2027-07-20' });
    const { workerIds } = await housedCrew(server, company, 1, { propertyId });
    await server.travelTo(at('07-20 00:00'));
    expect(await staff.call(issue, { workerIds })).toMatchObject({
      done: [],
      skipped: [{ reason: 'certificateLicenceLapsed' }],
    });
    expect(await staff.call(listNeedingIds)).toEqual({ ids: [] });
  });

  test('and contracts are hidden from a neighbouring company and from room-mates', async () => {
    const { company, propertyId, contractId, first, done } = await certifiedCrew(2);
    const neighbour = await certifiedCrew(1, propertyId);
    const worker = await signInWorker(server, company, first.workerId);
    expect(pagesOf(await worker.call(pdf, { id: first.id }))).toBe(1);
    expect((await worker.refusal(pdf, { id: done[1]!.id })).status).toBe(404);
    expect((await neighbour.company.refusal(pdf, { id: first.id })).status).toBe(404);
    expect((await neighbour.company.call(list)).items).toMatchObject(neighbour.done);
    expect(pagesOf(await company.call(documentCalls.contractPdf, { id: contractId }))).toBe(1);
    expect(
      (await neighbour.company.refusal(documentCalls.contractPdf, { id: contractId })).status,
    ).toBe(404);
  });
});

test('a licence that staff upload reaches only the companies with beds there', async () => {
  const { uploadCompliance, listCompliance, compliancePdf } = documentCalls;
  const { company, staff, propertyId } = await certifiedCrew(1);
  const licence = { id: propertyId, kind: 'licence' } as const;
  const file = (bytes: string) => ({ file: { name: 'licence.pdf', bytes } });
  await staff.call(uploadCompliance, licence, file('%PDF-1.7 old'));
  await staff.call(uploadCompliance, licence, file('%PDF-1.7 new'));
  expect((await staff.refusal(uploadCompliance, licence, file('<html>'))).code).toBe(
    'documentNotPdf',
  );

  const documents = (await company.call(listCompliance)).items.flatMap((item) => item.documents);
  expect(documents).toMatchObject([{ kind: 'licence', uploadedOn: '2027-07-01' }]);
  const id = documents[0]!.id;
  expect(String(await company.call(compliancePdf, { id }))).toBe('%PDF-1.7 new');
  const stranger = await newCompany(server);
  expect((await stranger.call(listCompliance)).items).toEqual([]);
  expect((await stranger.refusal(compliancePdf, { id })).status).toBe(404);
});
