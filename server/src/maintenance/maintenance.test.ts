import {
  addMinutes,
  deletionCalls,
  isolateCode,
  isolateName,
  jobCalls,
  noticeCalls,
  requestCalls,
  staffCalls,
  type Id,
  type NewRequest,
} from '@housing/domain';
import sharp from 'sharp';
import { describe, expect, test } from 'vitest';
import { newCompany, newOwner, newStaff, signIn } from '../testing/accounts';
import { housedCrew } from '../testing/housing';
import { signInWorker } from '../testing/invites';
import { liveProperty } from '../testing/properties';
import { at, useTestServer } from '../testing/testServer';
import { addWorkers } from '../testing/workers';

const server = useTestServer();
const warmRoom: NewRequest = { category: 'ac', description: 'The air conditioner is not cooling.' };

/** Room-mates in the first of two rooms. */
async function camp(headCount = 1) {
  const company = await newCompany(server);
  const propertyId = await liveProperty(server, { rooms: [8, 10] });
  const { workerIds } = await housedCrew(server, company, headCount, { propertyId });
  const workers = [];
  for (const id of workerIds) workers.push(await signInWorker(server, company, id));
  const lead = await newStaff(server);
  const jobIds = async () => (await lead.call(jobCalls.list)).items.map(({ id }) => id);
  const resolveAll = async () =>
    lead.call(jobCalls.resolve, { jobIds: await jobIds(), note: 'Gas refilled' });
  return { company, propertyId, workers, worker: workers[0]!, lead, jobIds, resolveAll };
}

async function photoFile() {
  const picture = sharp({ create: { width: 900, height: 600, channels: 3, background: 'red' } });
  const bytes = await picture
    .withExif({ IFD3: { GPSLatitudeRef: 'N' } })
    .jpeg()
    .toBuffer();
  return { file: { name: 'photo.jpg', bytes } };
}

describe('the 24-hour clock', () => {
  test('turns overdue at exactly 24 hours, and a late fix stays late in the figures', async () => {
    const { company, worker, lead, resolveAll } = await camp();
    await server.travelTo(at('07-02 10:00'));
    const { id, dueAt } = await worker.call(requestCalls.create, warmRoom);
    expect(dueAt).toBe(at('07-03 10:00'));

    await server.travelTo(at('07-03 09:59:59'));
    expect((await worker.call(requestCalls.show, { id })).overdue).toBe(false);
    await server.travelTo(at('07-03 10:00:00'));
    expect((await worker.call(requestCalls.show, { id })).overdue).toBe(true);
    const { items } = await lead.call(noticeCalls.list, {}, { language: 'ar' });
    expect(items[0]?.text).toMatch(/^تأخر إصلاح عطل التكييف في الغرفة/);

    await server.travelTo(at('07-03 12:00'));
    await resolveAll();
    expect((await company.call(requestCalls.list, { status: 'overdue' })).items).toEqual([]);
    expect((await company.call(requestCalls.figures)).items).toMatchObject([
      { open: 0, overdue: 0, fixedInTimePercent: 0, repeatFaults: [] },
    ]);

    await worker.call(requestCalls.create, warmRoom);
    await server.travelTo(at('07-03 13:00'));
    await resolveAll();
    expect((await company.call(requestCalls.figures)).items).toMatchObject([
      { fixedInTimePercent: 50, repeatFaults: [{ category: 'ac', times: 2 }], repeatCount: 1 },
    ]);
  });

  test('"Not fixed" reopens with the same due time for 72 hours, then it closes', async () => {
    const { company, worker, lead, resolveAll } = await camp();
    const { id, dueAt } = await worker.call(requestCalls.create, warmRoom);
    expect((await worker.refusal(requestCalls.reopen, { id })).code).toBe('requestNotResolved');
    await resolveAll();
    expect((await company.refusal(requestCalls.reopen, { id })).status).toBe(404);

    await server.travelTo(at('07-04 08:59:59'));
    const reopened = await worker.call(requestCalls.reopen, { id });
    expect(reopened).toMatchObject({ status: 'open', dueAt, overdue: true, resolvedAt: null });
    expect((await lead.call(jobCalls.list)).items).toMatchObject([{ dueAt, overdue: true }]);

    await resolveAll();
    await server.travelTo(at('07-07 08:59:59'));
    expect((await worker.refusal(requestCalls.reopen, { id })).code).toBe('requestClosed');
    const { timeline } = await worker.call(requestCalls.show, { id });
    expect(timeline.map(({ kind }) => kind).join()).toBe(
      'created,resolved,reopened,resolved,closed',
    );
  });
});

describe('jobs', () => {
  test('eight reports of one fault are one job, one notice per lead and one note', async () => {
    const { company, propertyId, workers, lead } = await camp(8);
    const otherLead = await newStaff(server);
    const technician = await newStaff(server, { isLead: false });
    for (const [turn, worker] of workers.entries()) {
      await server.travelTo(addMinutes(at('07-02 13:00'), turn * 5));
      await worker.call(requestCalls.create, warmRoom);
    }
    await server.travelTo(at('07-02 18:00'));
    for (let pair = 0; pair < 36; pair++) {
      await company.call(requestCalls.create, { ...warmRoom, propertyId });
      await workers[0]!.call(requestCalls.create, { ...warmRoom, category: 'other' });
    }

    await server.travelTo(at('07-03 13:11'));
    const first = await lead.call(jobCalls.list);
    const rest = await lead.call(jobCalls.list, { cursor: first.next! });
    expect(new Set([...first.items, ...rest.items].map(({ id }) => id)).size).toBe(73);
    expect(first.counts).toMatchObject({ all: 73, overdue: 1 });
    expect(first.items[0]).toMatchObject({ requestCount: 8, dueAt: at('07-03 13:00') });
    expect((await lead.call(requestCalls.figures)).items).toMatchObject([{ open: 80, overdue: 3 }]);
    const { counts } = await company.call(requestCalls.list, { status: 'closed' });
    expect(counts).toEqual({ unresolved: 80, overdue: 3, open: 80, assigned: 0, in_progress: 0 });
    expect((await lead.call(jobCalls.listIds, { category: 'ac' })).ids).toHaveLength(37);

    await server.travelTo(at('07-03 14:00'));
    const told = [lead, otherLead, technician].map(async (member) => {
      const { items } = await member.call(noticeCalls.list);
      return items.filter(({ kind }) => kind === 'jobOverdue').length;
    });
    expect(await Promise.all(told)).toEqual([1, 1, 0]);
    const sent = (await server.outbox()).filter(({ text }) => text.startsWith('تأخر إصلاح'));
    expect(sent).toHaveLength(2);

    await lead.call(jobCalls.resolve, { jobIds: [first.items[0]!.id], note: 'Gas refilled' });
    expect((await company.call(requestCalls.list, { status: 'resolved' })).items).toHaveLength(8);
    const { roomLabel, propertyName } = first.items[0]!;
    expect((await workers[7]!.call(noticeCalls.list)).items[0]?.text).toContain(
      `Fixed: the air conditioning fault in room ${isolateCode(roomLabel!)}, ${isolateName(propertyName)}.`,
    );
    const shared = first.items.find((job) => job.roomLabel === null)!;
    await lead.call(jobCalls.resolve, { jobIds: [shared.id], note: 'Gas refilled' });
    expect((await company.call(noticeCalls.list)).items[0]?.text).toContain('in a shared area,');
  });

  test('simultaneous reports share a job, and a replay adds nothing', async () => {
    const { workers, worker, lead } = await camp(3);
    await Promise.all(
      [...workers, worker].map((each) =>
        each.call(requestCalls.create, warmRoom, { idempotencyKey: 'same-report' }),
      ),
    );
    expect((await lead.call(jobCalls.list)).items).toMatchObject([{ requestCount: 3 }]);
  });

  test.each(['is disabled', 'asks for deletion'])(
    'go back to the queue when their technician %s',
    async (how) => {
      const { worker, lead, jobIds } = await camp();
      const technician = await newStaff(server, { isLead: false });
      const { id } = await worker.call(requestCalls.create, warmRoom);
      await technician.call(jobCalls.start, { jobIds: await jobIds() });

      if (how === 'asks for deletion') await technician.call(deletionCalls.request);
      else await lead.call(staffCalls.change, { id: technician.caller.userId, disabled: true });
      expect((await lead.call(jobCalls.list)).counts).toMatchObject({ unassigned: 1, started: 0 });
      expect(await worker.call(requestCalls.show, { id })).toMatchObject({
        status: 'open',
        staffName: null,
      });
    },
  );

  test('are assigned, started and resolved in bulk, skipping those already resolved', async () => {
    const { company, worker, lead, jobIds: listJobIds } = await camp();
    const technician = await newStaff(server, { isLead: false });
    const { id } = await worker.call(requestCalls.create, warmRoom);
    await worker.call(requestCalls.create, { ...warmRoom, category: 'pest' });
    const jobIds = await listJobIds();

    const toManager = { jobIds, staffId: company.caller.userId };
    expect((await lead.refusal(jobCalls.assign, toManager)).code).toBe('jobStaffUnavailable');
    await lead.call(jobCalls.assign, { jobIds, staffId: technician.caller.userId });
    expect((await technician.call(jobCalls.list, { only: 'mine' })).items).toHaveLength(2);
    expect((await lead.call(jobCalls.list, { only: 'mine' })).items).toEqual([]);

    await technician.call(jobCalls.start, { jobIds });
    await technician.call(jobCalls.start, { jobIds });
    expect((await worker.call(requestCalls.create, warmRoom)).status).toBe('in_progress');
    await technician.call(jobCalls.resolve, { jobIds: [jobIds[0]!], note: 'Gas refilled' });
    expect(await lead.call(jobCalls.resolve, { jobIds, note: 'Sprayed' })).toEqual({
      done: [jobIds[1]],
      skipped: [{ jobId: jobIds[0], reason: 'jobAlreadyResolved' }],
    });
    const request = await worker.call(requestCalls.show, { id });
    expect(request.resolutionNote).toBe('Gas refilled');
    expect(request.timeline.map(({ kind }) => kind).join()).toBe(
      'created,assigned,started,resolved',
    );
  });
});

describe('who may report and see what', () => {
  test('workers and companies report only where they are housed', async () => {
    const { company, propertyId, worker, lead } = await camp();
    const rooms = (await lead.call(requestCalls.rooms, { id: propertyId })).items;
    const elsewhere = { ...warmRoom, roomId: rooms[1]!.id };
    expect((await worker.refusal(requestCalls.create, elsewhere)).code).toBe('faultOnlyOwnRoom');
    expect((await company.refusal(requestCalls.create, elsewhere)).code).toBe('faultPlaceNotYours');
    const stranger = await newCompany(server);
    const sharedArea = { ...warmRoom, propertyId };
    expect((await stranger.refusal(requestCalls.create, sharedArea)).status).toBe(422);

    const [unhoused] = await addWorkers(server, company, 1);
    const newHire = await signInWorker(server, company, unhoused as Id);
    expect((await newHire.refusal(requestCalls.create, elsewhere)).code).toBe('faultNeedsBed');
  });

  test('others see a category and a status at most, and owners no person or text', async () => {
    const { propertyId, workers, worker, resolveAll } = await camp(2);
    const neighbour = await newCompany(server);
    await housedCrew(server, neighbour, 1, { propertyId });
    const { id } = await worker.call(requestCalls.create, warmRoom);
    await worker.call(requestCalls.addPhoto, { id, position: 1 }, await photoFile());
    const [photo] = (await worker.call(requestCalls.show, { id })).photos;

    for (const other of [workers[1]!, neighbour]) {
      expect((await other.refusal(requestCalls.show, { id })).status).toBe(404);
      expect((await other.refusal(requestCalls.photo, photo!)).status).toBe(404);
      expect((await other.call(requestCalls.list)).items).toEqual([]);
      const [room] = (await other.call(requestCalls.rooms, { id: propertyId })).items;
      const { items } = await other.call(requestCalls.reported, { id: room!.id });
      expect(items).toEqual([{ category: 'ac', status: 'open' }]);
    }

    await resolveAll();
    const { ownerId } = await server.database.db
      .selectFrom('properties')
      .select('ownerId')
      .executeTakeFirstOrThrow();
    const owner = await signIn(server, { role: 'owner', userId: ownerId });
    const hidden = { staffName: null, note: null };
    expect(await owner.call(requestCalls.show, { id })).toMatchObject({
      status: 'resolved',
      description: null,
      reporterName: null,
      staffName: null,
      resolutionNote: null,
      photos: [],
      timeline: [hidden, hidden],
    });
    expect((await owner.refusal(requestCalls.photo, photo!)).status).toBe(403);
    expect((await (await newOwner(server)).refusal(requestCalls.show, { id })).status).toBe(404);
  });

  test('a photo sent twice is stored once, without its location', async () => {
    const { company, worker } = await camp();
    const { id } = await worker.call(requestCalls.create, warmRoom);
    const upload = await photoFile();
    for (const position of [1, 1, 2]) {
      await worker.call(requestCalls.addPhoto, { id, position }, upload);
    }
    const third = { id, position: 3 };
    const text = { file: { name: 'photo.jpg', bytes: 'not a picture' } };
    expect((await worker.refusal(requestCalls.addPhoto, third, text)).status).toBe(422);
    expect((await company.refusal(requestCalls.addPhoto, third, upload)).status).toBe(404);

    const { photos, timeline } = await company.call(requestCalls.show, { id });
    expect([photos.length, timeline.length]).toEqual([2, 1]);
    const stored = await sharp(await company.call(requestCalls.photo, photos[0]!)).metadata();
    expect([stored.width, stored.exif]).toEqual([900, undefined]);
  });
});
