import { z } from 'zod';
import {
  call,
  citySchema,
  daySchema,
  emptySchema,
  genderSchema,
  idSchema,
  lineField,
  pageFields,
  pageOf,
} from '../common';

/**
 * `free` is what the caller can still give out: to a company, its own empty bed, which staff see
 * as `booked`. `notArrived` and `onLeave` are booked beds whose worker is not checked in.
 */
export const bedStatusSchema = z.enum([
  'free',
  'notArrived',
  'occupied',
  'onLeave',
  'booked',
  'held',
  'outOfService',
]);
export type BedStatus = z.infer<typeof bedStatusSchema>;

const mapRoomSchema = z.object({
  id: idSchema,
  label: z.string(),
  bedCount: z.int(),
  /** Of the beds that the caller may see, in their order. */
  statuses: z.array(bedStatusSchema),
});
export type MapRoom = z.infer<typeof mapRoomSchema>;

const namedSchema = z.object({ id: idSchema, name: z.string() });

const mapBedSchema = z.object({
  id: idSchema,
  label: z.string(),
  status: bedStatusSchema,
  contractId: idSchema.nullable(),
  company: namedSchema.nullable(),
  /** The last day of a bed that is being given back. */
  leavesOn: daySchema.nullable(),
  occupant: namedSchema.extend({ nationality: z.string(), crew: z.string().nullable() }).nullable(),
});
export type MapBed = z.infer<typeof mapBedSchema>;

const roomDetailSchema = mapRoomSchema.omit({ statuses: true }).extend({
  propertyId: idSchema,
  propertyName: z.string(),
  gender: genderSchema,
  beds: z.array(mapBedSchema),
});
export type RoomDetail = z.infer<typeof roomDetailSchema>;

const reading = { method: 'GET', roles: ['company', 'staff'] } as const;
const servicing = { method: 'POST', roles: ['staff'], reply: emptySchema } as const;

export const bedMapCalls = {
  listProperties: call({
    ...reading,
    path: '/bed-map',
    summary: 'The properties where a company has beds; for staff, all that are in operation',
    reply: pageOf(namedSchema.extend({ city: citySchema })),
  }),
  countBeds: call({
    ...reading,
    path: '/bed-map/:id',
    summary: "How many of a property's beds are in each status. A company sees only its own",
    reply: z.record(bedStatusSchema, z.int()),
  }),
  listRooms: call({
    ...reading,
    path: '/bed-map/:id/rooms',
    summary: "A property's rooms with each bed's status, or those that have a bed in `status`",
    input: z.object({
      ...pageFields,
      status: bedStatusSchema.optional(),
      /** Part of a room's label. */
      search: lineField(0, 100).optional(),
    }),
    reply: pageOf(mapRoomSchema),
  }),
  showRoom: call({
    ...reading,
    path: '/rooms/:id',
    summary: 'The beds of a room and who sleeps in them',
    reply: roomDetailSchema,
  }),
  takeOutOfService: call({
    ...servicing,
    path: '/beds/:id/out-of-service',
    summary: 'Take a free bed out of service',
  }),
  restore: call({
    ...servicing,
    path: '/beds/:id/restore',
    summary: 'Put a bed back in service',
  }),
  replace: call({
    ...servicing,
    path: '/beds/:id/replace',
    summary: 'Take a contracted bed out of service, giving its contract and worker a free one',
    reply: z.object({ id: idSchema, label: z.string(), roomId: idSchema, roomLabel: z.string() }),
  }),
};
