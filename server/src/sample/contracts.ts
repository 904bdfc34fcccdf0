import { addDays, type CheckedInput, type contractCalls, type Id } from '@housing/domain';
import { approveRequest } from '../contracts/answerRequests';
import { bookBeds } from '../contracts/bookBeds';
import type { Caller, Work } from '../platform/context';
import { actingAs } from './accounts';
import type { SampleProperties } from './properties';
import type { Scene } from './scene';

export async function addApprovedContract(
  work: Work,
  { company, staff }: { company: Caller<'company'>; staff: Caller<'staff'> },
  booking: CheckedInput<typeof contractCalls.book>,
): Promise<Id> {
  const { id } = await bookBeds(actingAs(work, company), booking);
  await approveRequest(actingAs(work, staff), { id });
  return id;
}

export async function addSampleContracts(
  scene: Scene,
  { camps: [first, second, third], women }: SampleProperties,
): Promise<void> {
  const agreed = [
    { company: scene.large, propertyId: first, bedCount: 400, terms: 6 },
    { company: scene.large, propertyId: second, bedCount: 200, terms: 3 },
    { company: scene.large, propertyId: third, bedCount: 50, terms: 2 },
    { company: scene.small, propertyId: women, bedCount: 6, terms: 3 },
    { company: scene.neighbour, propertyId: first, bedCount: 12, terms: 4 },
  ];
  const { today: startDate } = scene.daysAgo(40);
  for (const { company, ...booking } of agreed) {
    const parties = { company, staff: scene.staff };
    await addApprovedContract(scene.daysAgo(42), parties, { ...booking, startDate });
  }

  const earlier = scene.daysAgo(0.2);
  await bookBeds(actingAs(earlier, scene.neighbour), {
    propertyId: third,
    bedCount: 18,
    startDate: addDays(earlier.today, 7),
    terms: 3,
  });
}
