import fs from 'node:fs/promises';
import {
  accountCalls,
  certificateCalls,
  colleagueCalls,
  contractCalls,
  deletionCalls,
  documentCalls,
  inviteCalls,
  jobCalls,
  noticeCalls,
  propertyCalls,
  ratingCalls,
  requestCalls,
  workerCalls,
  type Id,
} from '@housing/domain';
import sharp from 'sharp';
import { describe, expect, it } from 'vitest';
import { claimAddress } from '../../accounts/users';
import { newCompany, newOwner, newStaff, signIn, type Actor } from '../../testing/accounts';
import type { Client } from '../../testing/client';
import { housedCrew } from '../../testing/housing';
import { signInWorker } from '../../testing/invites';
import { liveProperty, propertyFields } from '../../testing/properties';
import { useTestServer } from '../../testing/testServer';

const server = useTestServer();

const picture = sharp({ create: { width: 8, height: 8, channels: 3, background: 'teal' } });
const photo = { file: { name: 'photo.png', bytes: await picture.png().toBuffer() } };

/** The tables in which any column, of whatever type, holds the text. */
async function tablesHolding(text: string): Promise<string[]> {
  const { pool } = server.database;
  const tables = await pool.query("select tablename from pg_tables where schemaname = 'public'");
  const searches = tables.rows.map(
    ({ tablename }) =>
      `select '${tablename}' as name from ${tablename} t where strpos(t::text, $1) > 0`,
  );
  const { rows } = await pool.query(`${searches.join(' union ')} order by 1`, [text]);
  return rows.map(({ name }) => name);
}

const storedFiles = async () => (await fs.readdir(server.filesFolder)).sort();

/** Each text must be stored beforehand, so that its absence afterwards means something. */
async function expectErased(user: Actor, lead: Client, texts: (string | null)[]): Promise<void> {
  const traces = async () => {
    const stored = await Promise.all(texts.map((text) => tablesHolding(text!)));
    return texts.filter((_, index) => stored[index]!.length > 0);
  };
  await user.call(deletionCalls.request);
  expect((await user.refusal(accountCalls.showProfile)).status).toBe(401);
  expect(await traces()).toEqual(texts);
  await lead.call(deletionCalls.complete, { id: user.caller.userId });
  expect(await traces()).toEqual([]);
  expect((await lead.call(deletionCalls.list)).items).toEqual([]);
}

async function reportWithPhoto(reporter: Client, description: string, propertyId?: Id) {
  const report = { category: 'other', description, propertyId } as const;
  const { id } = await reporter.call(requestCalls.create, report, { idempotencyKey: description });
  await reporter.call(requestCalls.addPhoto, { id, position: 1 }, photo);
  return id;
}

/** A housed crew of two, with the report and photo of a worker who stays. */
async function camp(propertyId?: Id) {
  const [company, lead] = [await newCompany(server, 'Kept Contracting'), await newStaff(server)];
  const crew = await housedCrew(server, company, 2, { propertyId });
  const roomMate = await signInWorker(server, company, crew.workerIds[1]!);
  const keptRequestId = await reportWithPhoto(roomMate, 'A report that stays');
  return { ...crew, company, lead, keptRequestId, keptFiles: await storedFiles() };
}

describe('a completed deletion', () => {
  it("erases a worker's login, phone, photos and comments, and keeps their bed and certificate", async () => {
    const { company, lead, workerIds, keptFiles } = await camp();
    const id = workerIds[0]!;
    const fields = await company.call(workerCalls.show, { id });
    const [name, phone] = ['Rafiq Islam', '+966507770001'];
    await company.call(workerCalls.edit, { ...fields, name, phone });
    const { done } = await lead.call(certificateCalls.issue, { workerIds: [id] });
    const worker = await signInWorker(server, company, id);
    await reportWithPhoto(worker, 'My locker is broken');
    await worker.call(ratingCalls.rate, { stars: 2, comment: 'Too noisy for me' });
    expect(await storedFiles()).toHaveLength(keptFiles.length + 2);

    await expectErased(worker, lead, [phone, 'My locker is broken', 'Too noisy for me']);
    expect(await storedFiles()).toEqual(keptFiles);
    expect(await tablesHolding(name)).toEqual(['workers']);
    expect(await tablesHolding('A report that stays')).toEqual(['maintenance_requests']);
    expect((await company.call(certificateCalls.list)).items).toMatchObject(done);
    const returned = await signInWorker(server, company, id);
    expect((await returned.call(inviteCalls.showHome)).stay).not.toBeNull();
    expect((await returned.call(requestCalls.list)).items).toEqual([]);
  });

  it("erases a manager's name, address and reports, and keeps the company and its contract", async () => {
    const { company, lead, propertyId, contractId, keptFiles } = await camp();
    const { name, email } = await company.call(accountCalls.showProfile);
    await reportWithPhoto(company, 'The gate sticks', propertyId);
    await company.call(contractCalls.renew, { id: contractId, terms: 1 });
    await server.visitor.call(accountCalls.requestCode, { email: email! });

    await expectErased(company, lead, [name, email, 'The gate sticks']);
    expect(await storedFiles()).toEqual(keptFiles);
    expect(await lead.call(contractCalls.show, { id: contractId })).toMatchObject({
      status: 'active',
      companyName: 'Kept Contracting',
      assignedWorkers: 2,
    });
  });

  it("erases an owner's photos and unpublished properties, and keeps the one that is let", async () => {
    const owner = await newOwner(server);
    const { lead, propertyId, contractId, keptFiles } = await camp(
      await liveProperty(server, { owner }),
    );
    const { name, email } = await owner.call(accountCalls.showProfile);
    const unlisted = { name: 'Family Villa', address: '9 Private Lane', licenceNo: '1450-001' };
    const { id } = await owner.call(propertyCalls.add, { ...propertyFields, ...unlisted });
    await owner.call(propertyCalls.submit, { id });
    await owner.call(propertyCalls.addPhoto, { id: propertyId }, photo);
    await lead.call(propertyCalls.addPhoto, { id }, photo);
    await lead.call(propertyCalls.setPrice, {
      id,
      effectiveFrom: '2027-07-01',
      bedRateHalalas: 100,
      fees: [],
    });
    const licence = { file: { name: 'licence.pdf', bytes: '%PDF-1.7' } };
    await lead.call(documentCalls.uploadCompliance, { id, kind: 'licence' }, licence);

    await expectErased(owner, lead, [name, email, ...Object.values(unlisted)]);
    expect(await storedFiles()).toEqual(keptFiles);
    expect((await lead.call(propertyCalls.list)).items).toMatchObject([{ id: propertyId }]);
    expect((await lead.call(contractCalls.show, { id: contractId })).status).toBe('active');
  });

  it("erases a staff member's name, address, photos and notes, and keeps what they decided", async () => {
    const { lead, propertyId, keptRequestId, keptFiles } = await camp();
    const member = await newStaff(server, { isLead: false });
    const name = 'Imran Siddiqui';
    await server.database.db
      .updateTable('users')
      .set({ name })
      .where('id', '=', member.caller.userId)
      .execute();
    const { email } = await member.call(accountCalls.showProfile);
    await member.call(propertyCalls.addPhoto, { id: propertyId }, photo);
    await reportWithPhoto(member, 'The yard lamp is out', propertyId);
    const jobIds = (await member.call(jobCalls.list)).items.map(({ id }) => id);
    await member.call(jobCalls.resolve, { jobIds, note: 'Call me if it recurs' });

    await expectErased(member, lead, [name, email, 'The yard lamp is out', 'Call me if it recurs']);
    expect(await storedFiles()).toEqual(keptFiles);
    expect((await lead.call(requestCalls.show, { id: keptRequestId })).status).toBe('resolved');
  });

  it('erases the address of someone who never chose a role, and invitations to it', async () => {
    const [company, lead] = [await newCompany(server), await newStaff(server)];
    const email = 'nora@example.com';
    const { id } = await claimAddress(server.work(), { email }, 'en');
    await company.call(colleagueCalls.invite, { email });
    await expectErased(await signIn(server, { role: 'newcomer', userId: id }), lead, [email]);
  });
});

it('asks staff for a successor to a sole manager', async () => {
  const [manager, staff] = [await newCompany(server), await newStaff(server)];
  const { userId: id } = manager.caller;
  await manager.call(deletionCalls.request);
  expect((await staff.call(noticeCalls.list)).items).toMatchObject([{ kind: 'successorNeeded' }]);
  expect((await staff.call(deletionCalls.list)).items).toMatchObject([
    { id, dueOn: '2027-07-31', needsSuccessor: true },
  ]);
  await staff.call(deletionCalls.nameSuccessor, { id, name: 'Huda', email: 'huda@example.com' });
  expect((await staff.call(deletionCalls.list)).items).toMatchObject([{ needsSuccessor: false }]);
});

it('erases nobody who has not asked, and keeps the last lead', async () => {
  const [manager, lead] = [await newCompany(server), await newStaff(server)];
  const refusal = await lead.refusal(deletionCalls.complete, { id: manager.caller.userId });
  expect(refusal.status).toBe(404);
  expect((await lead.refusal(deletionCalls.request)).code).toBe('lastLead');
});
