import {
  addDays,
  monthlyTotalOf,
  noticeEndsOn,
  type ContractDetail,
  type ContractPeriod,
  type Day,
  type Id,
} from '@housing/domain';
import { sql } from 'kysely';
import type { Work } from '../platform/context';
import { countWhere } from '../platform/database/expressions';
import { priceOn } from '../properties/prices';
import { actionsOpenTo } from './contractActions';
import { findContract, toRow, type Contract, type Party } from './contractQueries';
import { readHistory } from './history';

/** Beds given back together. */
interface Departure {
  leavesOn: Day;
  hasLeft: boolean;
  beds: number;
}

function readDepartures({ db }: Work, contractId: Id): Promise<Departure[]> {
  return db
    .selectFrom('contractBeds')
    .select([
      'leavesOn',
      sql<boolean>`bool_and(released_at is not null)`.as('hasLeft'),
      countWhere().as('beds'),
    ])
    .where('contractId', '=', contractId)
    .where('leavesOn', 'is not', null)
    .groupBy('leavesOn')
    .orderBy('leavesOn')
    .$narrowType<{ leavesOn: Day }>()
    .execute();
}

/** How many beds the contract had, or will have, on a day. `bedCount` is today's. */
function bedsOn(day: Day, { bedCount }: Contract, departures: Departure[]): number {
  return departures.reduce((count, { leavesOn, hasLeft, beds }) => {
    if (hasLeft) return leavesOn >= day ? count + beds : count;
    return leavesOn < day ? count - beds : count;
  }, bedCount);
}

async function readPeriods(
  { db, today }: Work,
  contract: Contract,
  departures: Departure[],
): Promise<ContractPeriod[]> {
  const periods = await db
    .selectFrom('contractPeriods')
    .select(['startDate', 'terms', 'bedRateHalalas', 'fees', 'perBedHalalas'])
    .select(sql<Day>`least(end_date, ${contract.lastDay}::date)`.as('endDate'))
    .where('contractId', '=', contract.id)
    .where('startDate', '<=', contract.lastDay)
    .orderBy('startDate')
    .execute();
  return periods.map((period) => {
    const [, nearestDay = today] = [period.startDate, today, period.endDate].sort();
    const bedCount = bedsOn(nearestDay, contract, departures);
    return { ...period, bedCount, monthlyTotalHalalas: monthlyTotalOf(period, bedCount) };
  });
}

async function quoteRenewal(
  work: Work,
  contract: Contract,
  periods: ContractPeriod[],
  departures: Departure[],
): Promise<ContractDetail['renewal']> {
  const startDate = addDays(contract.endDate, 1);
  const price = await priceOn(work, contract.propertyId, startDate);
  if (!price) return null;
  const bedCount = bedsOn(startDate, contract, departures);
  return {
    ...price,
    startDate,
    termsSoFar: periods.reduce((sum, { terms }) => sum + terms, 0),
    bedCount,
    monthlyTotalHalalas: monthlyTotalOf(price, bedCount),
  };
}

export async function showContract(context: Party, { id }: { id: Id }): Promise<ContractDetail> {
  const contract = await findContract(context, id);
  const departures = await readDepartures(context, id);
  const periods = await readPeriods(context, contract, departures);
  const { assignedWorkers } = await context.db
    .selectFrom('headCounts')
    .select(sql<number>`coalesce(sum(people), 0)::int`.as('assignedWorkers'))
    .where('contractId', '=', id)
    .executeTakeFirstOrThrow();
  const actions = actionsOpenTo(context.caller.role, contract);
  const leaving = departures.filter(({ hasLeft }) => !hasLeft);
  const leavingBeds = leaving.reduce((sum, { beds }) => sum + beds, 0);
  return {
    ...toRow(contract),
    assignedWorkers,
    leavingBeds,
    savingHalalas: monthlyTotalOf(contract.nextMonth, leavingBeds),
    departures: leaving,
    periods,
    history: await readHistory(context, id),
    actions,
    cancelWouldEndOn: actions.includes('cancel')
      ? noticeEndsOn(context.today, contract.endDate)
      : null,
    renewal: actions.includes('renew')
      ? await quoteRenewal(context, contract, periods, departures)
      : null,
  };
}
