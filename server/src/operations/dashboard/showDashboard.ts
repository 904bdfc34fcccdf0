import {
  endsSoon,
  monthlyTotalOf,
  percentOf,
  type BedFigures,
  type Dashboard,
} from '@housing/domain';
import { sql } from 'kysely';
import { fillableBedsOf, tallyContracts, type ContractTally } from '../../housing/contractTallies';
import type { Context } from '../../platform/context';
import { countWhere } from '../../platform/database/expressions';
import { workerCountOf } from '../../workers/workerQueries';

const isHeld = ({ status }: ContractTally): boolean => status === 'requested';

function sum(contracts: ContractTally[], count: (contract: ContractTally) => number): number {
  return contracts.reduce((total, contract) => total + count(contract), 0);
}

function bedFigures(contracts: ContractTally[]): BedFigures {
  const heldBeds = sum(contracts.filter(isHeld), ({ beds }) => beds);
  const bookedBeds = sum(contracts, ({ beds }) => beds) - heldBeds;
  const assignedBeds = sum(contracts, ({ assigned }) => assigned);
  const occupiedBeds = sum(contracts, ({ occupied }) => occupied);
  return {
    bookedBeds,
    assignedBeds,
    freeBeds: bookedBeds - assignedBeds,
    occupiedBeds,
    occupancyPercent: percentOf(occupiedBeds, bookedBeds),
    heldBeds,
  };
}

function idleLineOf(contract: ContractTally): Dashboard['idleContracts'] {
  const { id, propertyName, status } = contract;
  const bedCount = fillableBedsOf(contract);
  if (status !== 'active' || bedCount === 0) return [];
  return [{ id, propertyName, bedCount, monthlyHalalas: monthlyTotalOf(contract, bedCount) }];
}

function propertyRows(contracts: ContractTally[]): Dashboard['properties'] {
  const onePerProperty = new Map(contracts.map((contract) => [contract.propertyId, contract]));
  return [...onePerProperty.values()]
    .map(({ propertyId: id, propertyName: name, city }) => ({
      id,
      name,
      city,
      ...bedFigures(contracts.filter(({ propertyId }) => propertyId === id)),
    }))
    .sort((one, other) => other.bookedBeds - one.bookedBeds || Number(one.id) - Number(other.id));
}

export async function showDashboard(context: Context<'company'>): Promise<Dashboard> {
  const { db, caller, now, today } = context;
  const contracts = await tallyContracts(context);
  const counts = await db
    .selectFrom('maintenanceRequests')
    .where('companyId', '=', caller.companyId)
    .where('resolvedAt', 'is', null)
    .select([
      countWhere().as('openRequests'),
      countWhere(sql`due_at <= ${now}`).as('overdueRequests'),
      workerCountOf(caller.companyId).as('workers'),
    ])
    .executeTakeFirstOrThrow();

  const figures = bedFigures(contracts);
  const active = contracts.filter((contract) => !isHeld(contract));
  return {
    ...figures,
    ...counts,
    activeContracts: active.length,
    workersWithoutBed: counts.workers - figures.assignedBeds,
    workersNotArrived: sum(active, ({ startDate, expected }) =>
      startDate <= today ? expected : 0,
    ),
    idleContracts: active.flatMap(idleLineOf),
    endingContracts: active
      .filter(({ lastDay }) => endsSoon(today, lastDay))
      .map(({ id, propertyName, lastDay, beds }) => ({
        id,
        propertyName,
        lastDay,
        bedCount: beds,
      })),
    properties: propertyRows(contracts),
  };
}
