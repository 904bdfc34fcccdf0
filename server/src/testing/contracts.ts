import type { Day, Id } from '@housing/domain';
import type { Caller, Work } from '../platform/context';
import { addApprovedContract } from '../sample/contracts';
import { enrolStaff } from '../accounts/staff';

/** Any member of staff will do, so that tests which count staff's notices gain no reader. */
async function someStaff(work: Work): Promise<Caller<'staff'>> {
  const known = await work.db
    .selectFrom('users')
    .select('id')
    .where('role', '=', 'staff')
    .executeTakeFirst();
  const approver = { email: 'approver@example.com', name: 'Test Approver', isLead: false };
  return { role: 'staff', userId: known?.id ?? (await enrolStaff(work, approver)), isLead: false };
}

/** Books and approves, by default from today for three terms. */
export async function activeContract(
  server: { work: () => Work },
  company: { caller: Caller<'company'> },
  booking: { propertyId: Id; bedCount: number; startDate?: Day; terms?: number },
): Promise<Id> {
  const work = server.work();
  const { startDate = work.today, terms = 3 } = booking;
  const parties = { company: company.caller, staff: await someStaff(work) };
  return addApprovedContract(work, parties, { ...booking, startDate, terms });
}
