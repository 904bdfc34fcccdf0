import { z } from 'zod';
import { call, citySchema, daySchema, idSchema } from '../common';

const bedFiguresSchema = z.object({
  /** Includes occupied beds and leaves out held ones. */
  bookedBeds: z.int(),
  assignedBeds: z.int(),
  /** Booked, with nobody assigned. */
  freeBeds: z.int(),
  occupiedBeds: z.int(),
  occupancyPercent: z.int(),
  /** Requested and waiting for approval. */
  heldBeds: z.int(),
});
export type BedFigures = z.infer<typeof bedFiguresSchema>;

const contractLineSchema = z.object({ id: idSchema, propertyName: z.string(), bedCount: z.int() });

export const dashboardSchema = bedFiguresSchema.extend({
  activeContracts: z.int(),
  /** Unresolved maintenance requests, the overdue ones included. */
  openRequests: z.int(),
  overdueRequests: z.int(),
  workers: z.int(),
  workersWithoutBed: z.int(),
  /** Assigned under a contract that has started, and never checked in. */
  workersNotArrived: z.int(),
  /** Those with free beds that are neither given back nor cancelled, and what these cost. */
  idleContracts: z.array(contractLineSchema.extend({ monthlyHalalas: z.int() })),
  /** The soonest first. */
  endingContracts: z.array(contractLineSchema.extend({ lastDay: daySchema })),
  properties: z.array(
    bedFiguresSchema.extend({ id: idSchema, name: z.string(), city: citySchema }),
  ),
});
export type Dashboard = z.infer<typeof dashboardSchema>;

export const dashboardCalls = {
  show: call({
    method: 'GET',
    path: '/dashboard',
    summary: "A company's figures, a row per property, and what needs doing",
    roles: ['company'],
    reply: dashboardSchema,
  }),
};
