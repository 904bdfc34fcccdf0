import type { Day, OccupancyScope } from '@housing/domain';
import { type RawBuilder, sql } from 'kysely';
import type { Context } from '../../platform/context';
import { refuse } from '../../platform/refusal';

export type Viewer = Context<'company' | 'staff'>;

/** For a row of `contracts`, `check_events` or `daily_checks`. */
export function isInScope({ caller }: Viewer, { propertyId }: OccupancyScope): RawBuilder<boolean> {
  const isOwn = caller.role === 'company' ? sql`company_id = ${caller.companyId}` : sql`true`;
  return propertyId ? sql`${isOwn} and property_id = ${propertyId}` : sql`${isOwn}`;
}

/** For a row of `contracts`: its beds are booked, or once were. */
export const wasBooked = sql<boolean>`status in ('active', 'ending', 'ended')`;

export function checkRange({ from, to }: { from?: Day; to?: Day }): void {
  if (from && to && from > to) throw refuse('rangeBackwards', { field: 'to' });
}

export const companyName = sql<string>`(select name from companies where id = company_id)`;
