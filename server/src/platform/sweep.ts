import { addMinutes, dayOf, midnightAfter, type Instant } from '@housing/domain';
import { sql } from 'kysely';
import { inTransaction, workAt, type Resources, type Work } from './context';

/** A rule that follows from row state and the time, so that running it twice changes nothing. */
export interface TimedRule {
  /** Runs in a transaction of its own, one process at a time. */
  run: (work: Work) => Promise<void>;
  /** When it next has work. A rule that turns at midnight needs none. */
  nextDue?: (work: Work) => Promise<Instant | null>;
}

export interface Sweep {
  /** Waits until nothing is due at this time. Costs no query while nothing is. */
  catchUp: (now: Instant) => Promise<void>;
  /**
   * A write that began before midnight may land after every process has made its midnight pass, and
   * leave a last day that is already over. So its own process runs the rules again before it replies.
   */
  afterWrite: (began: Instant, now: Instant) => Promise<void>;
  /** Makes the next `catchUp` run every rule, for when rows or the clock changed behind its back. */
  invalidate: () => void;
}

const SWEEP_LOCK = 1;

/**
 * Any process may add timed work at any moment, but apart from midnight no state falls due this
 * soon after it is written, so a pass's forecast holds for this long.
 */
const FORECAST_MINUTES = 1;

/** Runs every rule and gives the time until which nothing more falls due. */
async function runRules(work: Work, rules: readonly TimedRule[]): Promise<Instant> {
  let quietUntil = addMinutes(work.now, FORECAST_MINUTES);
  const note = (due?: Instant | null): void => {
    if (due && due > work.now && due < quietUntil) quietUntil = due;
  };
  note(midnightAfter(work.today));
  for (const rule of rules) {
    await inTransaction(work, async (locked) => {
      await sql`select pg_advisory_xact_lock(${SWEEP_LOCK})`.execute(locked.db);
      await rule.run(locked);
      note(await rule.nextDue?.(locked));
    });
  }
  return quietUntil;
}

export function createSweep(resources: Resources, rules: readonly TimedRule[]): Sweep {
  let quietUntil: Instant = '';
  let pass: Promise<Instant> | undefined;
  return {
    async catchUp(now) {
      while (now >= quietUntil) {
        pass ??= runRules(workAt(resources, now), rules).finally(() => (pass = undefined));
        quietUntil = await pass;
      }
    },
    async afterWrite(began, now) {
      if (dayOf(began) !== dayOf(now)) await runRules(workAt(resources, now), rules);
    },
    invalidate() {
      quietUntil = '';
    },
  };
}
