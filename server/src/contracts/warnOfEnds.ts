import { END_WARNING_DAYS } from '@housing/domain';
import { sql } from 'kysely';
import { anyId } from '../platform/database/expressions';
import type { TimedRule } from '../platform/sweep';
import { readContracts } from './contractQueries';
import { announce } from './history';

/** A warning that was missed during downtime is given late, and several missed ones only once. */
export const warnOfEnds: TimedRule = {
  async run(work) {
    const { db, today } = work;
    // A contract that someone is changing waits for the next pass, so this takes part in no deadlock.
    const { rows } = await sql<{ id: string }>`
      update contracts set warned_on = ${today} where id in (
        select id from contracts
        where is_active and last_day <= ${today}::date + ${END_WARNING_DAYS[0]}::int
          and exists (
            select from unnest(${END_WARNING_DAYS}::int[]) as days
            where last_day - days <= ${today} and (warned_on is null or warned_on < last_day - days)
          )
        for no key update skip locked
      )
      returning id
    `.execute(db);
    if (rows.length === 0) return;
    const isDue = sql<boolean>`contracts.id = ${anyId(rows.map(({ id }) => id))}`;
    await announce(work, await readContracts(work, [isDue]), {
      kind: 'noticeContractEndsSoon',
      to: ['company', 'staff'],
      bySender: true,
    });
  },
};
