import {
  addDays,
  addHours,
  assignmentCalls,
  contractCalls,
  dashboardCalls,
  occupancyCalls,
  percentOf,
  type Id,
} from '@housing/domain';
import fc from 'fast-check';
import { expect, it } from 'vitest';
import { newCompany, newStaff } from '../testing/accounts';
import { brokenInvariants } from '../testing/invariants';
import { liveProperty } from '../testing/properties';
import { useTestServer } from '../testing/testServer';
import { addWorkers } from '../testing/workers';

const server = useTestServer();
const ROOMS = [4, 3, 2];

async function createWorld() {
  await server.reset();
  const staff = await newStaff(server);
  const propertyIds = [];
  const companies = [];
  for (let made = 0; made < 2; made++) {
    propertyIds.push(await liveProperty(server, { rooms: ROOMS }));
    const client = await newCompany(server);
    companies.push({ client, workerIds: await addWorkers(server, client, 6) });
  }
  return { staff, propertyIds, companies };
}
type World = Awaited<ReturnType<typeof createWorld>>;

async function readRows() {
  const { db } = server.database;
  return {
    contracts: await db.selectFrom('contracts').selectAll().orderBy('id').execute(),
    taken: await db
      .selectFrom('contractBeds')
      .selectAll()
      .where('releasedAt', 'is', null)
      .orderBy('bedId')
      .execute(),
    open: await db
      .selectFrom('assignments')
      .selectAll()
      .where('endedAt', 'is', null)
      .orderBy('bedId')
      .execute(),
    events: await db.selectFrom('checkEvents').selectAll().orderBy('id').execute(),
  };
}

function pick<Item>(items: readonly Item[], seed: number): Item {
  return items[seed % items.length] as Item;
}

/** Every operation, aimed by two random numbers. Many are refused, as on a stale screen. */
async function operationsFor({ staff, propertyIds, companies }: World, a: number, b: number) {
  const { client, workerIds: everyone } = pick(companies, a >> 8);
  const { contracts, taken, open } = await readRows();
  const live = contracts.filter((it) => it.isActive || it.status === 'requested');
  const own = live.filter(({ companyId }) => companyId === client.caller.companyId);
  const id = pick(own, a)?.id ?? '1';
  const requestId = live.find(({ status }) => status === 'requested')?.id ?? id;
  const ownBeds = taken.filter((bed) => own.some((contract) => contract.id === bed.contractId));
  const bedId = pick(ownBeds, b)?.bedId ?? '1';
  const workerId = pick(everyone, a);
  const stays = open.filter(({ companyId }) => companyId === client.caller.companyId);
  const workerIds = everyone.filter((it, index) => it === workerId || (b >> index) & 1);
  const propertyId = pick(propertyIds, a);
  const startDate = addDays(server.work().today, pick([0, 0, 0, 3], b >> 4));
  const booking = { propertyId, startDate, bedCount: 1 + (b % 5), terms: 1 + (a % 5) };
  const jump = (hours: number) => server.travelTo(addHours(server.work().now, hours));
  return {
    book: () => client.send(contractCalls.book, booking),
    async agree() {
      const response = await client.send(contractCalls.book, booking);
      if (!response.ok) return response;
      return staff.send(contractCalls.approve, (await response.json()) as { id: Id });
    },
    approve: () => staff.send(contractCalls.approve, { id: requestId }),
    reject: () => staff.send(contractCalls.reject, { id: requestId, reason: 'Repairs' }),
    withdraw: () => client.send(contractCalls.withdraw, { id }),
    cancel: () => client.send(contractCalls.cancel, { id }),
    undoCancel: () => client.send(contractCalls.undoCancel, { id }),
    renew: () => client.send(contractCalls.renew, { id, terms: 1 }),
    giveBack: () =>
      client.send(contractCalls.giveBack, { bedIds: [pick(stays, b)?.bedId ?? bedId] }),
    undoGiveBack() {
      const shrinking = live.find((it) =>
        taken.some((bed) => bed.contractId === it.id && bed.leavesOn),
      );
      const holder = companies.find((it) => it.client.caller.companyId === shrinking?.companyId);
      return (holder?.client ?? client).send(contractCalls.undoGiveBack, {
        id: shrinking?.id ?? id,
      });
    },
    fill: () => client.send(assignmentCalls.fill, { workerIds }),
    assign: () => client.send(assignmentCalls.assign, { workerId, bedId }),
    swap() {
      const swapWith = open.find((it) => it.bedId === bedId)?.workerId;
      return client.send(assignmentCalls.assign, { workerId, bedId, swapWith });
    },
    move: () => client.send(assignmentCalls.move, { workerIds, propertyId }),
    release: () => client.send(assignmentCalls.release, { workerIds }),
    markLeft: () => client.send(assignmentCalls.markLeft, { workerIds: [workerId] }),
    checkIn: () => staff.send(occupancyCalls.record, { type: 'in', workerIds }),
    checkOut: () => staff.send(occupancyCalls.record, { type: 'out', workerIds }),
    waitHours: () => jump(1 + (b % 60)),
    waitDays: () => jump(24 * (1 + (b % 35))),
  };
}
type OperationName = keyof Awaited<ReturnType<typeof operationsFor>>;

const WEIGHTS: Record<OperationName, number> = {
  book: 3,
  agree: 5,
  approve: 2,
  reject: 2,
  withdraw: 3,
  cancel: 2,
  undoCancel: 2,
  renew: 2,
  giveBack: 5,
  undoGiveBack: 2,
  fill: 5,
  assign: 2,
  swap: 2,
  move: 2,
  release: 1,
  markLeft: 1,
  checkIn: 4,
  checkOut: 1,
  waitHours: 2,
  waitDays: 3,
};

type Rows = Awaited<ReturnType<typeof readRows>>;

function expectNoLastDayPassed({ contracts, taken }: Rows) {
  const lastDays = [
    ...contracts.flatMap(({ isActive, lastDay }) => (isActive ? lastDay : [])),
    ...taken.flatMap(({ leavesOn }) => leavesOn ?? []),
  ];
  expect(lastDays.filter((day) => day < server.work().today)).toEqual([]);
}

/** Counts from bed rows and the log of check events, not from the stored counts. */
function recount({ contracts, taken, open, events }: Rows, company: Id) {
  const own = <Row extends { companyId: Id }>(rows: Row[]) =>
    rows.filter(({ companyId }) => companyId === company);
  const active = own(contracts).filter(({ isActive }) => isActive);
  const bookedBeds = taken.filter((bed) => active.some(({ id }) => id === bed.contractId)).length;
  const lastEvents = new Map(own(events).map(({ workerId, type }) => [workerId, type]));
  const occupiedBeds = [...lastEvents.values()].filter((type) => type === 'in').length;
  return {
    activeContracts: active.length,
    bookedBeds,
    assignedBeds: own(open).length,
    freeBeds: bookedBeds - own(open).length,
    occupiedBeds,
    occupancyPercent: percentOf(occupiedBeds, bookedBeds),
  };
}

async function expectInvariants({ companies }: World) {
  for (const { client } of companies) {
    const dashboard = await client.call(dashboardCalls.show);
    expect(dashboard).toMatchObject(recount(await readRows(), client.caller.companyId));
  }
  expectNoLastDayPassed(await readRows());
  expect(await brokenInvariants(server.database)).toEqual([]);
}

const names = Object.keys(WEIGHTS) as OperationName[];
const step = fc.tuple(
  fc.constantFrom(...names.flatMap((name) => Array<OperationName>(WEIGHTS[name]).fill(name))),
  fc.nat(1023),
  fc.nat(1023),
);

it('keeps beds, assignments and the dashboard consistent through random operations', async () => {
  const succeeded = new Set<OperationName>();
  const sequences = fc.asyncProperty(
    fc.array(fc.noBias(step), { minLength: 60, maxLength: 60 }),
    async (steps) => {
      const world = await createWorld();
      for (const [name, a, b] of steps) {
        const response = await (await operationsFor(world, a, b))[name]();
        if (response) expect([200, 404, 422], name).toContain(response.status);
        if (!response || response.ok) succeeded.add(name);
        await expectInvariants(world);
      }
    },
  );
  await fc.assert(sequences, {
    seed: Number(process.env.RANDOM_SEED ?? 650),
    numRuns: 6,
    endOnFailure: true,
  });
  expect([...succeeded].sort()).toEqual([...names].sort());
}, 300_000);
