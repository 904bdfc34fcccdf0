import type { Database } from '../platform/database/connect';

const TAKEN = 'contract_beds where released_at is null';
const OPEN = 'assignments where ended_at is null';

/** The rows in which a stored tally differs from a fresh count. */
function miscounted(tally: string, count: string): string {
  const stored = `select * from ${tally} where people <> 0`;
  return `((${stored} except ${count}) union all (${count} except ${stored})) differences`;
}

/** For each rule, the rows that would break it. */
const BREACHES = {
  'a bed is in one contract': `${TAKEN} group by bed_id having count(*) > 1`,
  'a bed holds one worker': `${OPEN} group by bed_id having count(*) > 1`,
  'a worker has one bed': `${OPEN} group by worker_id having count(*) > 1`,
  'free beds are those in service and in no contract': `properties where free_beds <> (
    select count(*) from beds where property_id = properties.id and not out_of_service
      and id not in (select bed_id from ${TAKEN}))`,
  'a live contract holds its beds, and a closed one none': `contracts
    where (select count(*) from ${TAKEN} and contract_id = contracts.id)
      <> case when is_active or status = 'requested' then bed_count else 0 end`,
  'a contract has a price and a history': `contracts
    where id not in (select contract_id from contract_periods)
      or id not in (select contract_id from contract_events)`,
  "a worker's bed is in the company's active contract": `${OPEN} and (
    (contract_id, company_id) not in (select id, company_id from contracts where is_active)
    or (contract_id, bed_id) not in (select contract_id, bed_id from ${TAKEN}))`,
  'the head counts are those of the open assignments': miscounted(
    'head_counts',
    `select contract_id, presence, count(*) from ${OPEN} group by 1, 2`,
  ),
  'the crew counts are those of the workers': miscounted(
    'crew_counts',
    'select company_id, archived_at is not null, crew, count(*) from workers group by 1, 2, 3',
  ),
};

/** Names the rules about beds, contracts and assignments that the stored rows break. */
export async function brokenInvariants({ pool }: Database): Promise<string[]> {
  const tests = Object.values(BREACHES).map((rows) => `exists (select from ${rows})`);
  const { rows } = await pool.query<boolean[]>({
    text: `select ${tests.join()}`,
    rowMode: 'array',
  });
  return Object.keys(BREACHES).filter((_, index) => rows[0]?.[index]);
}
