import type { MessageCode } from '@housing/domain';
import { sql } from 'kysely';
import { notify } from '../notices/notify';
import type { Work } from '../platform/context';
import { anyId } from '../platform/database/expressions';
import type { TimedRule } from '../platform/sweep';
import type { StoredProperty } from '../properties/access';
import { needsNewLicence } from '../properties/managedProperties';
import { propertyNotice } from '../properties/review';

function tellOwnerAndStaff(
  work: Work,
  properties: StoredProperty[],
  kind: MessageCode,
): Promise<void> {
  const notices = properties.flatMap((property) => [
    { ...propertyNotice(property, kind, { userId: property.ownerId }), bySender: true },
    propertyNotice(property, kind, 'staff'),
  ]);
  return notify(work, notices);
}

/** Warns once of each licence that nears its expiry, and suspends the property when it comes. */
export const watchLicences: TimedRule = {
  async run(work) {
    const due = await work.db
      .selectFrom('properties')
      .selectAll()
      .where('status', '=', 'live')
      .where(needsNewLicence(work))
      .where((eb) =>
        eb('licenceExpiry', '<=', work.today).or(
          'warnedExpiry',
          'is distinct from',
          eb.ref('licenceExpiry'),
        ),
      )
      .orderBy('id')
      .forNoKeyUpdate()
      .execute();
    if (due.length === 0) return;

    await work.db
      .updateTable('properties')
      .set((eb) => ({
        warnedExpiry: eb.ref('licenceExpiry'),
        status: sql`case when licence_expiry <= ${work.today} then 'suspended' else status end`,
      }))
      .where('id', '=', anyId(due.map(({ id }) => id)))
      .execute();
    const lapsed = due.filter(({ licenceExpiry }) => licenceExpiry <= work.today);
    const expiring = due.filter(({ licenceExpiry }) => licenceExpiry > work.today);
    await tellOwnerAndStaff(work, expiring, 'licenceExpiresSoon');
    await tellOwnerAndStaff(work, lapsed, 'propertySuspendedForLicence');
  },
};
