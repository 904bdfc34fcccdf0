import type { City, Day, Gender, Id } from '@housing/domain';
import { sql } from 'kysely';
import { perBedOn } from '../contracts/periods';
import type { Context } from '../platform/context';

export interface ContractTally {
  id: Id;
  status: 'requested' | 'active' | 'ending';
  startDate: Day;
  lastDay: Day;
  propertyId: Id;
  propertyName: string;
  city: City;
  gender: Gender;
  /** Of the period that is running, or of the first one before the start. */
  perBedHalalas: number;
  beds: number;
  emptyLeavingBeds: number;
  assigned: number;
  occupied: number;
  expected: number;
}

/** One row for each of the company's held or active contracts. */
export async function tallyContracts(context: Context<'company'>): Promise<ContractTally[]> {
  const { rows } = await sql<ContractTally>`
    select contracts.id, contracts.status, start_date, last_day, property_id,
      properties.name as property_name, properties.city, gender_designation as gender,
      contracts.bed_count as beds, leaving.*, housed.*,
      ${perBedOn(context.today)} as per_bed_halalas
    from contracts
    join properties on properties.id = property_id
    cross join lateral (
      select count(*)::int as empty_leaving_beds from contract_beds
      where contract_id = contracts.id and leaves_on is not null and released_at is null
        and (select id from assignments where bed_id = contract_beds.bed_id and ended_at is null) is null
    ) leaving
    cross join lateral (
      select coalesce(sum(people), 0)::int as assigned,
        coalesce(sum(people) filter (where presence = 'in'), 0)::int as occupied,
        coalesce(sum(people) filter (where presence = 'expected'), 0)::int as expected
      from head_counts where contract_id = contracts.id
    ) housed
    where company_id = ${context.caller.companyId}
      and (is_active or contracts.status = 'requested')
    order by last_day, contracts.id
  `.execute(context.db);
  return rows;
}

/** Beds that are being given back are not filled. */
export function fillableBedsOf({
  status,
  beds,
  assigned,
  emptyLeavingBeds,
}: ContractTally): number {
  return status === 'requested' ? 0 : beds - assigned - emptyLeavingBeds;
}
