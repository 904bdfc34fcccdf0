import { contractCalls, midnightAfter, type Day, type Id } from '@housing/domain';
import { sql } from 'kysely';
import { changeContract, closeContracts, lockContracts } from '../contracts/changeContract';
import { readContracts, type Contract } from '../contracts/contractQueries';
import { announce, recordEvent } from '../contracts/history';
import { closeAssignments } from '../housing/closeAssignments';
import type { Work } from '../platform/context';
import { anyId, tableOf } from '../platform/database/expressions';
import { route } from '../platform/http/route';
import type { TimedRule } from '../platform/sweep';

export const withdrawalRoute = route(contractCalls.withdraw, (outer, { id }) =>
  changeContract(outer, id, 'withdraw', async (context, contract) => {
    await closeAssignments(context, { contractIds: [id] }, 'contractEnded');
    await closeContracts(context, [contract], { status: 'cancelled' });
    await recordEvent(context, 'contractEventWithdrawn', [contract]);
    await announce(context, [contract], { kind: 'noticeBookingWithdrawn', to: ['staff'] });
  }),
);

async function endContracts(work: Work, contracts: Contract[]): Promise<void> {
  if (contracts.length === 0) return;
  await closeAssignments(work, { contractIds: contracts.map(({ id }) => id) }, 'contractEnded');
  await closeContracts(work, contracts, { status: 'ended' });
  await recordEvent(work, 'contractEventEnded', contracts);
  await announce(work, contracts, { kind: 'noticeContractEnded', to: ['company', 'staff'] });
}

async function releaseLeavingBeds(work: Work, contracts: Contract[], day: Day): Promise<void> {
  const { db, now } = work;
  const left = await db
    .updateTable('contractBeds')
    .set({ releasedAt: now })
    .where('contractId', '=', anyId(contracts.map(({ id }) => id)))
    .where('leavesOn', '=', day)
    .where('releasedAt', 'is', null)
    .returning(['contractId', 'bedId'])
    .execute();
  if (left.length === 0) return;
  await closeAssignments(work, { bedIds: left.map(({ bedId }) => bedId) }, 'bedGivenBack');

  const counts = new Map<Id, number>();
  for (const { contractId } of left) counts.set(contractId, (counts.get(contractId) ?? 0) + 1);
  const shrunk = [...counts].map(([id, beds]) => ({ id, beds, values: { beds } }));
  await db
    .updateTable('contracts')
    .from(tableOf(shrunk, { id: 'bigint', beds: 'integer' }).as('shrunk'))
    .set((eb) => ({ bedCount: eb('bedCount', '-', eb.ref('shrunk.beds')) }))
    .whereRef('contracts.id', '=', 'shrunk.id')
    .execute();
  await recordEvent(work, 'contractEventBedsLeft', shrunk);
}

/** The contracts and beds whose last day has passed, earliest first. */
async function readPassedDays({ db, today }: Work): Promise<{ id: Id; day: Day }[]> {
  const { rows } = await sql<{ id: Id; day: Day }>`
    select id, last_day as day from contracts where is_active and last_day < ${today}
    union
    select contract_id, leaves_on from contract_beds
    where released_at is null and leaves_on < ${today}
    order by day
  `.execute(db);
  return rows;
}

/** After downtime each day is replayed at its own midnight, so that the records read the same. */
export const endContractsAndReturnBeds: TimedRule = {
  async run(work) {
    const passed = await readPassedDays(work);
    if (passed.length === 0) return;
    const isDue = sql<boolean>`contracts.id = ${anyId(passed.map(({ id }) => id))}`;
    const locked = await lockContracts(work, await readContracts(work, [isDue]));
    const active = locked.filter(({ status }) => status === 'active' || status === 'ending');
    for (const day of new Set(passed.map((row) => row.day))) {
      const atMidnight = { ...work, now: midnightAfter(day) };
      const ending = active.filter(({ lastDay }) => lastDay === day);
      await endContracts(atMidnight, ending);
      await releaseLeavingBeds(atMidnight, active, day);
    }
  },
};
