import { z } from 'zod';
import { addressSchema, personNameField, userSchema } from '../accounts';
import { call, daySchema, emptySchema, EVERY_ROLE, pageFields, pageOf } from '../common';

export const DELETION_DAYS = 30;

/** Its id is the user's. */
export const deletionSchema = userSchema
  .pick({ id: true, role: true, name: true, companyName: true })
  .extend({
    dueOn: daySchema,
    /** The user was a manager, and their company has no other. */
    needsSuccessor: z.boolean(),
  });
export type Deletion = z.infer<typeof deletionSchema>;

export const deletionCalls = {
  request: call({
    method: 'POST',
    path: '/me/deletion',
    summary: 'Close the account at once and ask for its data to be erased',
    roles: EVERY_ROLE,
    reply: emptySchema,
  }),
  list: call({
    method: 'GET',
    path: '/deletions',
    summary: 'The deletion requests not yet completed, earliest due first',
    roles: ['staff'],
    input: z.object(pageFields),
    reply: pageOf(deletionSchema),
  }),
  nameSuccessor: call({
    method: 'POST',
    path: '/deletions/:id/successor',
    summary: 'Give a new manager to a company whose only one is leaving',
    roles: ['staff'],
    input: addressSchema.safeExtend({ name: personNameField }),
    reply: emptySchema,
  }),
  complete: call({
    method: 'POST',
    path: '/deletions/:id/complete',
    summary: "Erase a user's login, contacts, photos and comments",
    roles: ['staff'],
    reply: emptySchema,
  }),
};
