import { addMinutes, CODE_LENGTH, translate, type Address, type Session } from '@housing/domain';
import { inTransaction, type PublicContext } from '../platform/context';
import { DAY_MINUTES, spend, type Limit } from '../platform/limits';
import { refuse } from '../platform/refusal';
import { randomCode, sha256 } from '../platform/secrets';
import { queueMessages, requireChannelTo } from '../platform/senders/outbox';
import { openSession } from './sessions';
import { addressField, addressText, claimAddress } from './users';

const CODE_MINUTES = 5;
const MAX_TRIES = 5;

const HOURLY_PER_CLIENT: Limit = { name: 'codes per client', max: 60, minutes: 60 };
const DAILY_PER_CLIENT: Limit = { name: 'daily codes per client', max: 200, minutes: DAY_MINUTES };
const HOURLY_PER_PAIR: Limit = { name: 'codes per pair', max: 5, minutes: 60 };
const DAILY_PER_PAIR: Limit = { name: 'daily codes per pair', max: 8, minutes: DAY_MINUTES };
/** More than one client may ask for, so that a single stranger cannot lock the address's owner out. */
const DAILY_PER_ADDRESS: Limit = { name: 'daily codes per address', max: 15, minutes: DAY_MINUTES };

/** Or else one stranger could spoil every code that an address is sent, by using up its tries. */
const TRIES_PER_PAIR: Limit = { name: 'daily tries per pair', max: 25, minutes: DAY_MINUTES };

async function countRequest(context: PublicContext, address: string): Promise<void> {
  const client = context.clientAddress;
  await spend(context, DAILY_PER_CLIENT, client);
  await spend(context, HOURLY_PER_CLIENT, client);
  await spend(context, DAILY_PER_PAIR, `${client} ${address}`);
  await spend(context, HOURLY_PER_PAIR, `${client} ${address}`);
  await spend(context, DAILY_PER_ADDRESS, address);
}

/** Known and unknown addresses take the same steps, and get the same reply. */
export async function requestCode(context: PublicContext, input: Address): Promise<void> {
  const { db, now, language } = context;
  const address = addressText(input);
  requireChannelTo(context, address);
  await countRequest(context, address);

  const code = randomCode('0123456789', CODE_LENGTH);
  const fresh = {
    codeHash: sha256(address + code),
    tries: 0,
    expiresAt: addMinutes(now, CODE_MINUTES),
  };
  await db
    .insertInto('signInCodes')
    .values({ address, ...fresh })
    .onConflict((conflict) => conflict.column('address').doUpdateSet(fresh))
    .execute();
  const user = await db
    .selectFrom('users')
    .select('id')
    .where(addressField(input), '=', address)
    .executeTakeFirst();
  const sentFor = user?.id ?? null;
  const text = translate(language, 'codeMessage', { code });
  await queueMessages(context, [{ address, language, text, sentFor }], CODE_MINUTES);
}

export async function verifyCode(
  outer: PublicContext,
  input: Address & { code: string },
): Promise<Session> {
  const address = addressText(input);
  // Counted before the transaction, so that a wrong try stays counted.
  await spend(outer, TRIES_PER_PAIR, `${outer.clientAddress} ${address}`);
  const attempt = await outer.db
    .updateTable('signInCodes')
    .set((eb) => ({ tries: eb('tries', '+', 1) }))
    .where('address', '=', address)
    .where('tries', '<', MAX_TRIES)
    .where('expiresAt', '>', outer.now)
    .returning('address')
    .executeTakeFirst();
  if (!attempt) throw refuse('codeWrong', { field: 'code' });

  return inTransaction(outer, async (context) => {
    await context.db
      .deleteFrom('signInCodes')
      .where('address', '=', address)
      .where('codeHash', '=', sha256(address + input.code))
      .returning('address')
      .executeTakeFirstOrThrow(() => refuse('codeWrong', { field: 'code' }));
    const user = await claimAddress(context, input, context.language);
    if (!user.isActive) throw refuse('accountClosed', { field: 'code' });
    return openSession(context, user.id);
  });
}
