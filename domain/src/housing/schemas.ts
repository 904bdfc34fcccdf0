import { z } from 'zod';
import { bulkOf, daySchema, idSchema } from '../common';

/** Who took, or gave up, which bed. */
export const placementsSchema = bulkOf(z.object({ workerId: idSchema, bedId: idSchema }));
export type Placements = z.infer<typeof placementsSchema>;

export const releaseSchema = placementsSchema.extend({
  /** The freed beds that their contracts would still keep, and charge for, after this month. */
  bedIds: z.array(idSchema),
});
export type Release = z.infer<typeof releaseSchema>;

const plannedRoomSchema = z.object({
  id: idSchema,
  label: z.string(),
  propertyName: z.string(),
  beds: z.array(z.object({ label: z.string(), name: z.string(), crew: z.string().nullable() })),
});
export type PlannedRoom = z.infer<typeof plannedRoomSchema>;

export const fillSchema = placementsSchema.extend({
  /** Who would sleep where. Only a dry run gives it. */
  rooms: z.array(plannedRoomSchema).optional(),
});
export type Fill = z.infer<typeof fillSchema>;

export const bedChoiceSchema = z.object({
  id: idSchema,
  label: z.string(),
  roomLabel: z.string(),
  propertyName: z.string(),
  startDate: daySchema,
  /** The last day of a bed that is being given back. */
  leavesOn: daySchema.nullable(),
  occupant: z.object({ id: idSchema, name: z.string() }).nullable(),
});
export type BedChoice = z.infer<typeof bedChoiceSchema>;
