import { staffCalls } from '@housing/domain';
import { changeStaff } from '../accounts/staff';
import { handBackJobs } from '../maintenance/workJobs';
import { route } from '../platform/http/route';

export const staffChangeRoute = route(staffCalls.change, async (lead, change) => {
  const member = await changeStaff(lead, change);
  if (member.disabled) await handBackJobs(lead, member.id);
  return member;
});
