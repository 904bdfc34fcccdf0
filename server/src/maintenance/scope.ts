import type { Id } from '@housing/domain';
import { sql, type RawBuilder, type SqlBool } from 'kysely';
import type { Caller, Context } from '../platform/context';

export type Staff = Context<'staff'>;
export type Reporter = Context<'company' | 'worker' | 'staff'>;
export type Reader = Context<'company' | 'worker' | 'staff' | 'owner'>;

/** Which rows of `maintenance_requests as request` the caller may see. */
export function visibleTo(caller: Reader['caller']): RawBuilder<SqlBool> {
  switch (caller.role) {
    case 'staff':
      return sql`true`;
    case 'company':
      return sql`request.company_id = ${caller.companyId}`;
    case 'worker':
      return sql`request.raised_by = ${caller.userId}`;
    case 'owner':
      return sql`request.property_id in (select id from properties where owner_id = ${caller.userId})`;
  }
}

/** A person's name or words, which owners never see. */
export function personal(caller: Caller, column: string): RawBuilder<string | null> {
  return caller.role === 'owner' ? sql`null::text` : sql.ref(column);
}

/** A user's name, unless they have asked for their profile to be deleted. */
export function nameOf(caller: Caller, userIdColumn: string): RawBuilder<string | null> {
  return sql`(
    select nullif(${personal(caller, 'users.name')}, '') from users
    where users.id = ${sql.ref<Id>(userIdColumn)} and deletion_requested_at is null
  )`;
}
