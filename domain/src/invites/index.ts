import { z } from 'zod';
import { sessionSchema } from '../accounts';
import {
  bulkSchema,
  call,
  citySchema,
  daySchema,
  idSchema,
  instantSchema,
  selectionSchema,
  tidyCode,
} from '../common';
import { messageCode } from '../messages';

/** Without the look-alikes 0, O, 1, I and L. */
export const INVITE_ALPHABET = '23456789ABCDEFGHJKMNPQRSTUVWXYZ';
export const INVITE_LENGTH = 8;
export const INVITE_DAYS = 14;
export const MAX_SLIPS = 1000;

const inviteCodeField = z
  .string()
  .overwrite((text) => tidyCode(text).toUpperCase())
  .length(INVITE_LENGTH, messageCode('inviteCodeLength'));

const slipsSchema = z.object({ workerIds: selectionSchema.max(MAX_SLIPS) });

const workerHomeSchema = z.object({
  name: z.string(),
  companyName: z.string(),
  /** Null while the worker has no bed. */
  stay: z
    .object({
      propertyId: idSchema,
      propertyName: z.string(),
      address: z.string(),
      district: z.string(),
      city: citySchema,
      lat: z.number(),
      lon: z.number(),
      roomId: idSchema,
      roomLabel: z.string(),
      bedLabel: z.string(),
      startDate: daySchema,
      /** Of this bed, which may be given back before the contract ends. */
      lastDay: daySchema,
      certificate: z.object({ id: idSchema, number: z.string() }).nullable(),
    })
    .nullable(),
});
export type WorkerHome = z.infer<typeof workerHomeSchema>;

export const inviteCalls = {
  join: call({
    method: 'POST',
    path: '/auth/invite',
    summary: 'Sign in as a worker; the same `installId` may retry a code for 10 minutes',
    roles: 'public',
    input: z.object({ code: inviteCodeField, installId: z.string().min(1).max(100).optional() }),
    reply: sessionSchema,
  }),
  invite: call({
    method: 'POST',
    path: '/workers/:id/invite',
    summary: "Make a worker's code, voiding their old code and tokens; `send` also texts it",
    roles: ['company'],
    input: z.object({ send: z.boolean().default(false) }),
    reply: z.object({ code: z.string(), expiresAt: instantSchema, message: z.string() }),
  }),
  planSlips: call({
    method: 'POST',
    path: '/invites/plan',
    summary: 'Who would get a slip, and who would be skipped',
    roles: ['company'],
    input: slipsSchema,
    reply: bulkSchema,
  }),
  printSlips: call({
    method: 'POST',
    path: '/invites/slips',
    summary: 'New codes for those who are not signed in, as one PDF of slips',
    roles: ['company'],
    input: slipsSchema,
    reply: 'file',
  }),
  showHome: call({
    method: 'GET',
    path: '/me/home',
    summary: "The signed-in worker's company, bed and contract dates",
    roles: ['worker'],
    reply: workerHomeSchema,
  }),
};
