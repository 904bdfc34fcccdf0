import type { City, Day, Id } from '@housing/domain';
import { sql } from 'kysely';
import type { Context } from '../../platform/context';

export interface ContractTally {
  id: Id;
  status: 'requested' | 'active' | 'ending';
  startDate: Day;
  lastDay: Day;
  propertyId: Id;
  propertyName: string;
  city: City;
  /** Of the period that is running, or of the first one before the start. */
  perBedHalalas: number;
  beds: number;
  emptyLeavingBeds: number;
  assigned: number;
  occupied: number;
  expected: number;
}

/** One row for each of the company's held or active contracts, each counted through its index. */
export async function tallyContracts(context: Context<'company'>): Promise<ContractTally[]> {
  const { rows } = await sql<ContractTally>`
    select contracts.id, contracts.status, start_date, last_day, property_id,
      properties.name as property_name, properties.city, taken.*, housed.*,
      (
        select per_bed_halalas from contract_periods period
        where contract_id = contracts.id
          and period.start_date <= greatest(${context.today}::date, contracts.start_date)
        order by period.start_date desc limit 1
      ) as per_bed_halalas
    from contracts
    join properties on properties.id = property_id
    cross join lateral (
      select count(*)::int as beds,
        (count(*) filter (where leaves_on is not null and (
          select id from assignments where bed_id = contract_beds.bed_id and ended_at is null
        ) is null))::int as empty_leaving_beds
      from contract_beds where contract_id = contracts.id and released_at is null
    ) taken
    cross join lateral (
      select count(*)::int as assigned,
        (count(*) filter (where presence = 'in'))::int as occupied,
        (count(*) filter (where presence = 'expected'))::int as expected
      from assignments where contract_id = contracts.id and ended_at is null
    ) housed
    where company_id = ${context.caller.companyId}
      and (is_active or contracts.status = 'requested')
    order by last_day, contracts.id
  `.execute(context.db);
  return rows;
}
