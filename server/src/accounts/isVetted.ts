import type { Id } from '@housing/domain';
import { sql } from 'kysely';
import type { Work } from '../platform/context';

/** Staff, and those whose booking or property staff have approved. Anyone else just signed up. */
export async function isVetted({ db }: Pick<Work, 'db'>, userId: Id): Promise<boolean> {
  const vetted = await db
    .selectFrom('users')
    .select('id')
    .where('id', '=', userId)
    .where(
      sql<boolean>`(role = 'staff'
        or exists (select from contracts where company_id = users.company_id
          and status in ('active', 'ending', 'ended'))
        or exists (select from properties where owner_id = users.id
          and status in ('live', 'suspended')))`,
    )
    .executeTakeFirst();
  return vetted !== undefined;
}
