import { inTransaction, type PublicContext } from '../platform/context';
import { countUses, DAY_MINUTES, spend, type Limit } from '../platform/limits';

const WRONG_IN_A_ROW: Limit = { name: 'wrong guesses', max: 100, minutes: 15 };
const WRONG_IN_A_DAY: Limit = { name: 'daily wrong guesses', max: 2000, minutes: DAY_MINUTES };

/** A whole camp may share one address, so each right code excuses this many of its typos. */
const TYPOS_EXCUSED = 3;

/**
 * Runs a try at a secret code as one transaction. A try that gives nothing was a wrong guess, and
 * stays counted against the client. One client's tries wait for each other, so none slips past.
 */
export function limitGuesses<Found>(
  outer: PublicContext,
  attempt: (context: PublicContext) => Promise<Found | undefined>,
): Promise<Found | undefined> {
  return inTransaction(outer, async (context) => {
    const client = context.clientAddress;
    await spend(context, WRONG_IN_A_DAY, client);
    await spend(context, WRONG_IN_A_ROW, client);
    const found = await attempt(context);
    if (found === undefined) return undefined;
    await countUses(context, WRONG_IN_A_DAY, client, -1);
    await countUses(context, WRONG_IN_A_ROW, client, -1 - TYPOS_EXCUSED);
    return found;
  });
}
