import { daysBetween, type Day } from '../common';
import type { PropertyStatus } from './schemas';

export const LICENCE_WARNING_DAYS = 30;

export function isEditable(status: PropertyStatus): boolean {
  return status === 'draft' || status === 'rejected';
}

/** Only a published property can have had a booking. */
export function isPublished(status: PropertyStatus): status is 'live' | 'suspended' {
  return status === 'live' || status === 'suspended';
}

export type LicenceState = 'valid' | 'expiring' | 'expired';

/** A licence is valid while its expiry is after today. */
export function licenceState(expiry: Day, today: Day): LicenceState {
  if (expiry <= today) return 'expired';
  return daysBetween(today, expiry) <= LICENCE_WARNING_DAYS ? 'expiring' : 'valid';
}

/** Rooms of one size, numbered upwards from the first label: `A-09`, `A-10`, `A-11`. */
export interface RoomGroup {
  firstLabel: string;
  roomCount: number;
  bedsPerRoom: number;
}

export interface RoomPlan {
  label: string;
  bedCount: number;
}

function labelAfter(label: string, steps: number): string {
  return label.replace(/\d+(?=\D*$)/, (digits) =>
    String(BigInt(digits) + BigInt(steps)).padStart(digits.length, '0'),
  );
}

export function roomsOf({ firstLabel, roomCount, bedsPerRoom }: RoomGroup): RoomPlan[] {
  return Array.from({ length: roomCount }, (_, index) => ({
    label: labelAfter(firstLabel, index),
    bedCount: bedsPerRoom,
  }));
}

/** The reverse of `roomsOf`, for rooms in label order. */
export function groupRooms(rooms: readonly RoomPlan[]): RoomGroup[] {
  const groups: RoomGroup[] = [];
  for (const { label, bedCount } of rooms) {
    const last = groups.at(-1);
    if (last?.bedsPerRoom === bedCount && labelAfter(last.firstLabel, last.roomCount) === label) {
      last.roomCount += 1;
    } else groups.push({ firstLabel: label, roomCount: 1, bedsPerRoom: bedCount });
  }
  return groups;
}

/** The all-in monthly price of one bed. */
export function perBedPrice(
  bedRateHalalas: number,
  fees: readonly { amountHalalas: number }[],
): number {
  return fees.reduce((sum, fee) => sum + fee.amountHalalas, bedRateHalalas);
}
