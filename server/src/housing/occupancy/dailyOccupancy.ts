import {
  addDays,
  type Day,
  daysBetween,
  MAX_CHART_DAYS,
  type OccupancyDay,
  type OccupancyScope,
  startOfDay,
} from '@housing/domain';
import { type RawBuilder, sql } from 'kysely';
import { refuse } from '../../platform/refusal';
import { checkRange, isInScope, type Viewer, wasBooked } from './scope';

function riyadhDay(column: string): RawBuilder<Day> {
  return sql`(${sql.ref(column)} at time zone interval '+03:00')::date`;
}

/**
 * Counts back from who is in now, so it reads no event older than the range. It is one statement,
 * so that a check-in which lands meanwhile is in both the head count and the events, or in neither.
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
      select id, start_date, last_day from contracts
      where ${inScope} and ${wasBooked} and last_day >= ${from}
    ), spans as materialized (
      select span.* from booked, lateral (
        select greatest(start_date, ${riyadhDay('taken_at')}) as first,
          least(last_day, leaves_on, ${riyadhDay('released_at')} - 1) as last, count(*) as beds
        from contract_beds where contract_id = booked.id group by 1, 2
      ) span
    ), changes as materialized (
      select ${riyadhDay('at')} as changed_on, sum(case type when 'in' then 1 else -1 end) as net
      from check_events where ${inScope} and at >= ${startOfDay(addDays(from, 1))} group by 1
    ), present as materialized (
      select count(*) as people from assignments
      where ended_at is null and presence = 'in' and contract_id = any(array(select id from booked))
    )
    select day,
      (people - (select coalesce(sum(net), 0) from changes where changed_on > day))::int as occupied_beds,
      (select coalesce(sum(beds), 0) from spans where day between first and last)::int as booked_beds
    from present, (select ${from}::date + generate_series(0, ${lastOffset}::int) as day) days
    order by day`.execute(viewer.db);
  return { days: rows };
}
