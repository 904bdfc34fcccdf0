import {
  addDays,
  addHours,
  contractRowSchema,
  HOLD_HOURS,
  lastDayOfMonth,
  monthlyTotalOf,
  type ContractRow,
  type Day,
  type Id,
} from '@housing/domain';
import { sql, type Expression, type SqlBool } from 'kysely';
import type { Context, Work } from '../platform/context';
import { notFound } from '../platform/refusal';
import { isListed } from '../properties/access';
import { perBedOn } from './periods';

export type Party = Context<'company' | 'staff'>;

export interface Contract extends ContractRow {
  perBedHalalas: number;
  /** The price that a bed which is given back today no longer costs. */
  nextMonth: { perBedHalalas: number };
  licenceExpiry: Day;
  propertyIsOpen: boolean;
  /** Its latest period has not started. */
  isRenewedAhead: boolean;
  isGivingBack: boolean;
}

/** A condition on `contracts`: a company reaches only its own. */
export function inScope({ caller }: Party): Expression<SqlBool> {
  return caller.role === 'staff' ? sql`true` : sql`contracts.company_id = ${caller.companyId}`;
}

export async function readContracts(
  { db, today }: Work,
  conditions: Expression<SqlBool>[],
  page?: { order: 'asc' | 'desc'; limit: number },
): Promise<Contract[]> {
  const rows = await db
    .selectFrom('contracts')
    .innerJoin('companies', 'companies.id', 'contracts.companyId')
    .innerJoin('properties', 'properties.id', 'contracts.propertyId')
    .select(['contracts.id', 'contracts.status', 'contracts.bedCount', 'contracts.rejectReason'])
    .select(['startDate', 'endDate', 'cancelEffective', 'lastDay', 'requestedAt'])
    .select(['companyId', 'companies.name as companyName'])
    .select(['propertyId', 'properties.name as propertyName', 'properties.city'])
    .select([
      'genderDesignation',
      isListed({ today }).as('propertyIsOpen'),
      'licenceExpiry',
      perBedOn(today).as('perBedHalalas'),
      perBedOn(addDays(lastDayOfMonth(today), 1)).as('perBedNextMonth'),
      sql<boolean>`(
        select max(period.start_date) > ${today} from contract_periods period
        where contract_id = contracts.id
      )`.as('isRenewedAhead'),
      sql<boolean>`(
        select true from contract_beds
        where contract_id = contracts.id and leaves_on is not null and released_at is null limit 1
      ) is true`.as('isGivingBack'),
    ])
    .where((eb) => eb.and(conditions))
    .orderBy('contracts.id', page?.order ?? 'asc')
    .limit(page?.limit ?? null)
    .execute();
  return rows.map(({ perBedNextMonth, ...row }) => ({
    ...row,
    nextMonth: { perBedHalalas: perBedNextMonth },
    hasStarted: ['active', 'ending', 'ended'].includes(row.status) && row.startDate <= today,
    monthlyTotalHalalas: monthlyTotalOf(row, row.bedCount),
    holdEndsAt: row.status === 'requested' ? addHours(row.requestedAt, HOLD_HOURS) : null,
  }));
}

export async function findContract(context: Party, id: Id): Promise<Contract> {
  const [contract] = await readContracts(context, [inScope(context), sql`contracts.id = ${id}`]);
  if (!contract) throw notFound();
  return contract;
}

export function toRow(contract: Contract): ContractRow {
  return contractRowSchema.parse(contract);
}
