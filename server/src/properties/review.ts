import {
  isPublished,
  type CheckedInput,
  type Day,
  type Id,
  type MessageCode,
  type propertyCalls,
} from '@housing/domain';
import type { Updateable } from 'kysely';
import { notify, type Audience, type NewNotice } from '../notices/notify';
import type { Context, Work } from '../platform/context';
import type { Tables } from '../platform/database/tables';
import { once } from '../platform/idempotency';
import { refuse } from '../platform/refusal';
import { findProperty, type StoredProperty } from './access';
import { lockEditable } from './editProperties';
import { priceOn } from './prices';

const NO_RENEWAL = { renewalNo: null, renewalExpiry: null };

export function propertyNotice(
  { id, name, licenceExpiry }: Pick<StoredProperty, 'id' | 'name' | 'licenceExpiry'>,
  kind: MessageCode,
  to: Audience,
): NewNotice {
  const values = { property: name, expiry: licenceExpiry };
  return { to, kind, values, target: { type: 'property', id } };
}

/** Changes the property and tells the other side: staff of an owner's step, the owner of theirs. */
async function takeStep(
  context: Context,
  property: StoredProperty,
  kind: MessageCode,
  change: Updateable<Tables['properties']>,
): Promise<object> {
  await context.db
    .updateTable('properties')
    .set({ rejectReason: null, ...change })
    .where('id', '=', property.id)
    .execute();
  const to = context.caller.role === 'owner' ? 'staff' : { userId: property.ownerId };
  await notify(context, [propertyNotice(property, kind, to)]);
  return {};
}

function requireUnexpired({ today }: Work, expiry: Day): void {
  if (expiry <= today) throw refuse('licenceExpiryPassed', { field: 'licenceExpiry' });
}

export async function submitProperty(context: Context<'owner'>, { id }: { id: Id }): Promise<void> {
  await once(context, async (owner) => {
    const property = await lockEditable(owner, id);
    requireUnexpired(owner, property.licenceExpiry);
    return takeStep(owner, property, 'propertySubmitted', { status: 'review' });
  });
}

export async function renewLicence(
  context: Context<'owner'>,
  { id, licenceNo, licenceExpiry }: CheckedInput<typeof propertyCalls.renewLicence>,
): Promise<void> {
  await once(context, async (owner) => {
    const property = await findProperty(owner, id, { lock: true });
    if (!isPublished(property.status)) throw refuse('propertyNotPublished');
    requireUnexpired(owner, licenceExpiry);
    if (licenceExpiry <= property.licenceExpiry) {
      const values = { expiry: property.licenceExpiry };
      throw refuse('licenceNotExtended', { field: 'licenceExpiry', values });
    }
    const renewal = { renewalNo: licenceNo, renewalExpiry: licenceExpiry };
    return takeStep(owner, property, 'licenceSubmitted', renewal);
  });
}

async function lockForReview(staff: Context<'staff'>, id: Id): Promise<StoredProperty> {
  const property = await findProperty(staff, id, { lock: true });
  if (property.status !== 'review' && !property.renewalNo) throw refuse('propertyNotInReview');
  return property;
}

export async function approveProperty(
  context: Context<'staff'>,
  { id }: { id: Id },
): Promise<void> {
  await once(context, async (staff) => {
    const property = await lockForReview(staff, id);
    const licenceExpiry = property.renewalExpiry ?? property.licenceExpiry;
    requireUnexpired(staff, licenceExpiry);
    if (!(await priceOn(staff, id, staff.today))) throw refuse('propertyNeedsPrice');
    return takeStep(staff, property, property.renewalNo ? 'licenceAccepted' : 'propertyPublished', {
      ...NO_RENEWAL,
      status: 'live',
      licenceNo: property.renewalNo ?? property.licenceNo,
      licenceExpiry,
    });
  });
}

export async function rejectProperty(
  context: Context<'staff'>,
  { id, reason: rejectReason }: CheckedInput<typeof propertyCalls.reject>,
): Promise<void> {
  await once(context, async (staff) => {
    const property = await lockForReview(staff, id);
    return property.renewalNo
      ? takeStep(staff, property, 'licenceRejected', { ...NO_RENEWAL, rejectReason })
      : takeStep(staff, property, 'propertyRejected', { status: 'rejected', rejectReason });
  });
}
