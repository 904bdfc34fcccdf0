import type { Address, CheckedInput, Id, Page, staffCalls, StaffMember } from '@housing/domain';
import { sql } from 'kysely';
import type { Context, Work } from '../platform/context';
import { once } from '../platform/idempotency';
import { notFound, refuse } from '../platform/refusal';
import { closeSessionsOf } from './sessions';
import { changeUser, enrol } from './users';

export async function listStaff({ db }: Work): Promise<Page<StaffMember>> {
  const items = await db
    .selectFrom('users')
    .select(['id', 'name', 'phone', 'email', 'isLead'])
    .select(sql<boolean>`disabled_at is not null`.as('disabled'))
    .where('role', '=', 'staff')
    .where('deletionRequestedAt', 'is', null)
    .orderBy('id')
    .execute();
  return { items, next: null };
}

async function showStaffMember(work: Work, id: Id): Promise<StaffMember> {
  const member = (await listStaff(work)).items.find((each) => each.id === id);
  if (!member) throw notFound();
  return member;
}

/** The only way to a staff account: a lead's call, or the operator's `add-staff` command. */
export function enrolStaff(
  work: Work,
  { name, isLead, ...address }: Address & { name: string; isLead: boolean },
): Promise<Id> {
  return enrol(work, address, { role: 'staff', name, isLead });
}

export async function addStaff(
  context: Context<'staff'>,
  input: CheckedInput<typeof staffCalls.add>,
): Promise<StaffMember> {
  return showStaffMember(context, await once(context, (first) => enrolStaff(first, input)));
}

/** Locks the leads, so that two of them stepping down at once cannot leave none. */
export async function requireAnotherLead({ db }: Work, leavingId: Id): Promise<void> {
  const leads = await db
    .selectFrom('users')
    .select('id')
    .where('role', '=', 'staff')
    .where('isLead', '=', true)
    .where('isActive', '=', true)
    .orderBy('id')
    .forNoKeyUpdate()
    .execute();
  if (leads.every(({ id }) => id === leavingId)) throw refuse('lastLead');
}

export async function changeStaff(
  context: Context<'staff'>,
  { id, isLead, disabled }: CheckedInput<typeof staffCalls.change>,
): Promise<StaffMember> {
  await showStaffMember(context, id);
  if (disabled || isLead === false) await requireAnotherLead(context, id);
  const disabledAt = disabled ? context.now : null;
  await changeUser(context, id, { isLead, ...(disabled !== undefined && { disabledAt }) });
  if (disabled) await closeSessionsOf(context, [id]);
  return showStaffMember(context, id);
}
