import { z } from 'zod';
import {
  call,
  flagField,
  genderSchema,
  idSchema,
  lineField,
  pageFields,
  pageOf,
  selectionSchema,
} from '../common';
import { bedChoiceSchema, fillSchema, placementsSchema, releaseSchema } from './schemas';

const selection = z.object({ workerIds: selectionSchema });

export const assignmentCalls = {
  fill: call({
    method: 'POST',
    path: '/assignments/fill',
    summary: 'Give free beds to these workers, or to everyone without one',
    roles: ['company', 'staff'],
    input: z.object({
      workerIds: selectionSchema.optional(),
      contractId: idSchema.optional(),
      /** For staff who name neither workers nor a contract. */
      companyId: idSchema.optional(),
      dryRun: flagField.default(false),
    }),
    reply: fillSchema,
  }),
  assign: call({
    method: 'POST',
    path: '/assignments',
    summary: 'Put one worker in a chosen bed, moving or swapping them if they have one',
    roles: ['company', 'staff'],
    input: z.object({
      workerId: idSchema,
      bedId: idSchema,
      /** The bed that the screen showed them in, or null for none. Refused if that has changed. */
      fromBedId: idSchema.nullish(),
      /** The colleague in the chosen bed, who gets this worker's bed in exchange. */
      swapWith: idSchema.optional(),
    }),
    reply: placementsSchema,
  }),
  move: call({
    method: 'POST',
    path: '/assignments/move',
    summary: "Move housed workers to the company's free beds in another property",
    roles: ['company', 'staff'],
    input: selection.extend({ propertyId: idSchema }),
    reply: placementsSchema,
  }),
  release: call({
    method: 'POST',
    path: '/assignments/release',
    summary: 'Take workers out of their beds, which stay booked',
    roles: ['company', 'staff'],
    input: selection,
    reply: releaseSchema,
  }),
  markLeft: call({
    method: 'POST',
    path: '/workers/left',
    summary: 'Release the beds of workers who have left the company, and archive them',
    roles: ['company'],
    input: selection,
    reply: releaseSchema.extend({ done: z.array(z.object({ workerId: idSchema })) }),
  }),
  bedChoices: call({
    method: 'GET',
    path: '/workers/:id/beds',
    summary: "The free beds that a worker could take, or with `taken` the colleagues' beds",
    roles: ['company', 'staff'],
    input: z.object({
      ...pageFields,
      taken: flagField.default(false),
      /** Part of a room, bed, property or occupant's name. */
      search: lineField(0, 100).optional(),
    }),
    reply: pageOf(bedChoiceSchema),
  }),
  vacancies: call({
    method: 'GET',
    path: '/assignments/vacancies',
    summary: 'The properties where the company has beds left to fill, and how many',
    roles: ['company'],
    reply: pageOf(
      z.object({ id: idSchema, name: z.string(), gender: genderSchema, freeBeds: z.int() }),
    ),
  }),
};
