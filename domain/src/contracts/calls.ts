import { z } from 'zod';
import { call, dayField, idSchema, pageFields, pageOf, selectionSchema } from '../common';
import { messageCode } from '../messages';
import { priceSchema } from '../properties';
import {
  bedCountField,
  bookingFormSchema,
  contractDetailSchema,
  contractRowSchema,
  contractStatusSchema,
  giveBackEffectSchema,
  rejectionFormSchema,
  renewalFormSchema,
} from './schemas';

const contractChange = { method: 'POST', roles: ['company'], reply: contractDetailSchema } as const;

export const contractCalls = {
  quote: call({
    method: 'GET',
    path: '/contracts/quote',
    summary: 'The price of one bed for a booking that starts on a day',
    roles: ['company'],
    input: z.object({ propertyId: idSchema, startDate: dayField }),
    reply: priceSchema,
  }),
  book: call({
    ...contractChange,
    path: '/contracts',
    summary: 'Request beds, which are held until staff answer or 48 hours pass',
    input: bookingFormSchema,
  }),
  list: call({
    method: 'GET',
    path: '/contracts',
    summary: 'Contracts, newest first, but requests oldest first. Staff see every company',
    roles: ['company', 'staff'],
    input: z.object({
      ...pageFields,
      /** `current` is active or ending; `past` is ended, rejected or cancelled. */
      status: z.enum([...contractStatusSchema.options, 'current', 'past']).optional(),
      propertyId: idSchema.optional(),
    }),
    reply: pageOf(contractRowSchema).extend({
      counts: z.object({ requested: z.int(), current: z.int(), past: z.int() }),
    }),
  }),
  show: call({
    method: 'GET',
    path: '/contracts/:id',
    summary: 'One contract, with its periods, price lines and history',
    roles: ['company', 'staff'],
    reply: contractDetailSchema,
  }),
  approve: call({
    ...contractChange,
    path: '/contracts/:id/approve',
    summary: 'Approve a request. A start date that has passed moves to today',
    roles: ['staff'],
  }),
  reject: call({
    ...contractChange,
    path: '/contracts/:id/reject',
    summary: 'Reject a request and free its beds',
    roles: ['staff'],
    input: rejectionFormSchema,
  }),
  cancel: call({
    ...contractChange,
    path: '/contracts/:id/cancel',
    summary: "End a contract on this month's last day, or on its end date if that is sooner",
  }),
  undoCancel: call({
    ...contractChange,
    path: '/contracts/:id/undo-cancel',
    summary: 'Keep a cancelled contract, up to its last day',
  }),
  withdraw: call({
    ...contractChange,
    path: '/contracts/:id/withdraw',
    summary: 'Withdraw a request, or a contract that has not started, and free its beds at once',
  }),
  renew: call({
    ...contractChange,
    path: '/contracts/:id/renew',
    summary: 'Add terms to a contract, at the price set for their first day',
    input: renewalFormSchema,
  }),
  giveBack: call({
    method: 'POST',
    path: '/contracts/give-back',
    summary:
      'Give beds back at month end: `bedIds` from any contracts, or `bedCount` of one, empty beds first',
    roles: ['company'],
    input: z
      .object({
        bedIds: selectionSchema.optional(),
        contractId: idSchema.optional(),
        bedCount: bedCountField.optional(),
        dryRun: z.boolean().default(false),
      })
      .refine(({ bedIds, contractId, bedCount }) => (bedIds ? !bedCount : contractId && bedCount), {
        error: messageCode('giveBackUnclear'),
        path: ['bedCount'],
      }),
    reply: giveBackEffectSchema,
  }),
  undoGiveBack: call({
    ...contractChange,
    path: '/contracts/:id/undo-give-back',
    summary: 'Keep the beds that a contract is giving back, up to their last day',
  }),
};
