import {
  contractCalls,
  noticeCalls,
  unitCalls,
  type CallInput,
  type ContractDetail,
  type Day,
  type Id,
  type Notice,
} from '@housing/domain';
import type { Caller } from '../platform/context';
import { newCompany, newStaff, type Actor } from './accounts';
import type { Client } from './client';
import { liveProperty } from './properties';
import type { TestServer } from './testServer';

type Booking = CallInput<typeof contractCalls.book>;

export interface BookingScene {
  company: Actor<Caller<'company'>>;
  staff: Actor<Caller<'staff'>>;
  propertyId: Id;
  /** Four beds from today for one term, unless `changes` says otherwise. */
  booking: (changes?: Partial<Booking>) => Booking;
  request: (changes?: Partial<Booking>) => Promise<ContractDetail>;
  agree: (changes?: Partial<Booking>) => Promise<ContractDetail>;
  show: (id: Id) => Promise<ContractDetail>;
  freeBeds: () => Promise<number>;
  /** A new bed rate beside the fee of 50. */
  setRate: (effectiveFrom: Day, bedRateHalalas: number) => Promise<void>;
}

/** A company, a lead and a live property: by default for men, with 10 beds at 500 + 50. */
export async function bookingScene(
  server: TestServer,
  property?: Parameters<typeof liveProperty>[1],
): Promise<BookingScene> {
  const company = await newCompany(server);
  const staff = await newStaff(server);
  const propertyId = await liveProperty(server, property);
  const scene: BookingScene = {
    company,
    staff,
    propertyId,
    booking: (changes) => ({
      propertyId,
      bedCount: 4,
      startDate: server.work().today,
      terms: 1,
      ...changes,
    }),
    request: (changes) => company.call(contractCalls.book, scene.booking(changes)),
    async agree(changes) {
      const { id } = await scene.request(changes);
      return staff.call(contractCalls.approve, { id });
    },
    show: (id) => company.call(contractCalls.show, { id }),
    freeBeds: async () => (await company.call(unitCalls.show, { id: propertyId })).freeBeds,
    async setRate(effectiveFrom, bedRateHalalas) {
      const fees = JSON.stringify([{ name: 'Utilities', amountHalalas: 5000 }]);
      const perBedHalalas = bedRateHalalas + 5000;
      await server.database.db
        .insertInto('prices')
        .values({ propertyId, effectiveFrom, bedRateHalalas, fees, perBedHalalas })
        .execute();
    },
  };
  return scene;
}

export async function noticesOfKind(reader: Client, kind: string): Promise<Notice[]> {
  const { items } = await reader.call(noticeCalls.list, {});
  return items.filter((notice) => notice.kind === kind);
}
