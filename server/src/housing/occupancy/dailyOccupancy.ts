import {
  type Day,
  daysBetween,
  MAX_CHART_DAYS,
  type OccupancyDay,
  type OccupancyScope,
} from '@housing/domain';
import { sql } from 'kysely';
import { refuse } from '../../platform/refusal';
import { checkRange, isInScope, type Viewer, wasBooked } from './scope';

/**
 * Counts back from today's people and beds, so it reads nothing older than the range. It is one
 * statement, so that a check-in which lands meanwhile is in both tallies or in neither.
 */
export async function dailyOccupancy(
  viewer: Viewer,
  input: OccupancyScope & { from: Day; to: Day },
): Promise<{ days: OccupancyDay[] }> {
  checkRange(input);
  const { from } = input;
  const lastOffset = daysBetween(from, input.to < viewer.today ? input.to : viewer.today);
  if (lastOffset >= MAX_CHART_DAYS) {
    throw refuse('rangeTooLong', { field: 'from', values: { limit: MAX_CHART_DAYS } });
  }
  const inScope = isInScope(viewer, input);
  const { rows } = await sql<OccupancyDay>`
    with booked as materialized (
      select id, start_date, last_day, bed_count from contracts
      where ${inScope} and ${wasBooked} and last_day >= ${from}
    ), spans as materialized (
      select start_date as first, last_day as last, bed_count as beds from booked
      union all
      select start_date, leaves_on, given_back.beds from booked, lateral (
        select leaves_on, count(*) as beds from contract_beds
        where contract_id = booked.id and leaves_on >= ${from} and released_at is not null group by 1
      ) given_back
    ), changes as materialized (
      select day as changed_on, sum(ins - outs) as net from daily_checks
      where ${inScope} and day > ${from} group by 1
    ), present as materialized (
      select coalesce(sum(people), 0) as people from head_counts
      where presence = 'in' and contract_id = any(array(select id from booked))
    )
    select day,
      (people - (select coalesce(sum(net), 0) from changes where changed_on > day))::int as occupied_beds,
      (select coalesce(sum(beds), 0) from spans where day between first and last)::int as booked_beds
    from present, (select ${from}::date + generate_series(0, ${lastOffset}::int) as day) days
    order by day`.execute(viewer.db);
  return { days: rows };
}
