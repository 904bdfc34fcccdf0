import { type RawBuilder, sql } from 'kysely';
import { type IdSet, isAmong } from '../platform/database/expressions';

/** The beds that these contracts hold now. */
export function bedsOf(contracts: IdSet, condition: RawBuilder<boolean> = sql`true`): IdSet {
  return sql`select bed_id from contract_beds
    where contract_id = any(array(${contracts})) and released_at is null and ${condition}`;
}

/** The beds of these contracts that have a worker. */
export function assignedBedsOf(
  contracts: IdSet,
  condition: RawBuilder<boolean> = sql`true`,
): IdSet {
  return sql`select bed_id from assignments
    where contract_id = any(array(${contracts})) and ended_at is null and ${condition}`;
}

/** For a row of `contract_beds`. */
export function isEmptyIn(contracts: IdSet): RawBuilder<boolean> {
  return sql`not ${isAmong('bed_id', assignedBedsOf(contracts))}`;
}
