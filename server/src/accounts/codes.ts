import { addMinutes, CODE_LENGTH, translate, type Address, type Session } from '@housing/domain';
import { inTransaction, type PublicContext } from '../platform/context';
import { spend, type Limit } from '../platform/limits';
import { refuse } from '../platform/refusal';
import { randomCode, sha256 } from '../platform/secrets';
import { queueMessages } from '../platform/senders/outbox';
import { openSession } from './sessions';
import { addressText, claimAddress } from './users';

const CODE_MINUTES = 5;
const MAX_TRIES = 5;

const PER_ADDRESS_HOURLY: Limit = { name: 'codes per address', max: 5, minutes: 60 };
const PER_ADDRESS_DAILY: Limit = { name: 'daily codes per address', max: 10, minutes: 24 * 60 };
const PER_CLIENT: Limit = { name: 'codes per client', max: 60, minutes: 60 };

/** Never looks at who has the address, so known and unknown ones get the same reply. */
export async function requestCode(context: PublicContext, input: Address): Promise<void> {
  const { db, now, language } = context;
  const address = addressText(input);
  await spend(context, PER_CLIENT, context.clientAddress);
  await spend(context, PER_ADDRESS_HOURLY, address);
  await spend(context, PER_ADDRESS_DAILY, address);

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
  const text = translate(language, 'codeMessage', { code });
  await queueMessages(context, [{ address, language, text }], CODE_MINUTES);
}

export async function verifyCode(
  outer: PublicContext,
  input: Address & { code: string },
): Promise<Session> {
  const address = addressText(input);
  // Counted before the transaction, so that a wrong try stays counted.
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
