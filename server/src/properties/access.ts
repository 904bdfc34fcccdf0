import type { Id } from '@housing/domain';
import {
  expressionBuilder,
  sql,
  type Expression,
  type RawBuilder,
  type Selectable,
  type SqlBool,
} from 'kysely';
import type { Context, Work } from '../platform/context';
import type { Tables } from '../platform/database/tables';
import { notFound } from '../platform/refusal';

export type StoredProperty = Selectable<Tables['properties']>;
export type Viewer = Context<'company' | 'owner' | 'staff'>;

const eb = expressionBuilder<Tables, 'properties'>();

/** It shows in Browse, and takes bookings and renewals. */
export function isListed({ today }: Pick<Work, 'today'>): RawBuilder<boolean> {
  return sql`(properties.status = 'live' and properties.licence_expiry > ${today})`;
}

/** Owners see their own, staff all but drafts, and a company those listed or that it has booked. */
export function isVisibleTo(viewer: Viewer): Expression<SqlBool> {
  const { caller } = viewer;
  if (caller.role === 'owner') return eb('properties.ownerId', '=', caller.userId);
  if (caller.role === 'staff') return eb('properties.status', '<>', 'draft');
  const contracts = eb
    .selectFrom('contracts')
    .select('contracts.id')
    .whereRef('contracts.propertyId', '=', 'properties.id')
    .where('contracts.companyId', '=', caller.companyId);
  return eb.or([isListed(viewer), eb.exists(contracts)]);
}

/** Pass `lock` before changing it: the row is then read as it stands once locked. */
export function findProperty(
  viewer: Viewer,
  id: Id,
  { lock = false } = {},
): Promise<StoredProperty> {
  return viewer.db
    .selectFrom('properties')
    .selectAll()
    .where('id', '=', id)
    .where(isVisibleTo(viewer))
    .$if(lock, (query) => query.forNoKeyUpdate())
    .executeTakeFirstOrThrow(notFound);
}
