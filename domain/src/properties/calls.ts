import { z } from 'zod';
import { call, emptySchema, flagField, idSchema, pageFields, pageOf } from '../common';
import {
  licenceFormSchema,
  newPriceSchema,
  propertyFormSchema,
  propertyRejectionSchema,
  ratingFormSchema,
  unitFilterSchema,
} from './fields';
import {
  ownRatingSchema,
  propertyRowSchema,
  propertySchema,
  ratingSchema,
  unitRowSchema,
  unitSchema,
} from './schemas';

const createdSchema = z.object({ id: idSchema });

/** A unit is a published property, as companies see it. */
export const unitCalls = {
  list: call({
    method: 'GET',
    path: '/units',
    summary: 'Live, licensed units; the largest that match when none has enough free beds',
    roles: ['company', 'staff'],
    input: unitFilterSchema.extend(pageFields),
    reply: pageOf(unitRowSchema).extend({ noneHasEnough: z.boolean() }),
  }),
  show: call({
    method: 'GET',
    path: '/units/:id',
    summary: 'One unit, with its full price',
    roles: ['company', 'owner', 'staff'],
    reply: unitSchema,
  }),
  photo: call({
    method: 'GET',
    path: '/unit-photos/:id',
    summary: "A property's photo, as JPEG",
    roles: ['company', 'owner', 'staff'],
    input: z.object({ thumbnail: flagField.default(false) }),
    reply: 'file',
  }),
};

export const ratingCalls = {
  list: call({
    method: 'GET',
    path: '/units/:id/ratings',
    summary: "A unit's ratings, newest first and without names",
    roles: ['company', 'staff'],
    input: z.object(pageFields),
    reply: pageOf(ratingSchema),
  }),
  showOwn: call({
    method: 'GET',
    path: '/ratings/this-month',
    summary: 'Whether the worker has rated their unit this month',
    roles: ['worker'],
    reply: ownRatingSchema,
  }),
  rate: call({
    method: 'POST',
    path: '/ratings',
    summary: "Rate the worker's own unit, once a calendar month",
    roles: ['worker'],
    input: ratingFormSchema,
    reply: ratingSchema,
  }),
};

export const propertyCalls = {
  list: call({
    method: 'GET',
    path: '/properties',
    summary: "An owner's properties, or for staff all that were submitted; newest first",
    roles: ['owner', 'staff'],
    input: z.object({ ...pageFields, queue: z.enum(['review', 'licence']).optional() }),
    reply: pageOf(propertyRowSchema).extend({
      queues: z.object({ review: z.int(), licence: z.int() }),
    }),
  }),
  show: call({
    method: 'GET',
    path: '/properties/:id',
    summary: 'One property, as its owner and staff see it',
    roles: ['owner', 'staff'],
    reply: propertySchema,
  }),
  add: call({
    method: 'POST',
    path: '/properties',
    summary: 'Add a draft property with all its rooms and beds',
    roles: ['owner'],
    input: propertyFormSchema,
    reply: createdSchema,
  }),
  edit: call({
    method: 'PUT',
    path: '/properties/:id',
    summary: 'Replace the details and rooms of a draft or rejected property',
    roles: ['owner'],
    input: propertyFormSchema,
    reply: createdSchema,
  }),
  addPhoto: call({
    method: 'POST',
    path: '/properties/:id/photos',
    summary: 'Add a JPEG, PNG or WebP photo',
    roles: ['owner', 'staff'],
    upload: { maxMegabytes: 10 },
    reply: createdSchema,
  }),
  removePhoto: call({
    method: 'DELETE',
    path: '/properties/:id/photos/:photoId',
    summary: 'Remove a photo',
    roles: ['owner', 'staff'],
    reply: emptySchema,
  }),
  submit: call({
    method: 'POST',
    path: '/properties/:id/submit',
    summary: 'Send a draft or rejected property for review',
    roles: ['owner'],
    reply: emptySchema,
  }),
  renewLicence: call({
    method: 'POST',
    path: '/properties/:id/licence',
    summary: 'Send a renewed licence for review',
    roles: ['owner'],
    input: licenceFormSchema,
    reply: emptySchema,
  }),
  approve: call({
    method: 'POST',
    path: '/properties/:id/approve',
    summary: 'Publish a priced property under review, or accept its renewed licence',
    roles: ['staff'],
    reply: emptySchema,
  }),
  reject: call({
    method: 'POST',
    path: '/properties/:id/reject',
    summary: 'Send a property, or its renewed licence, back to the owner with a reason',
    roles: ['staff'],
    input: propertyRejectionSchema,
    reply: emptySchema,
  }),
  setPrice: call({
    method: 'PUT',
    path: '/properties/:id/price',
    summary: 'Set the price from a day on, in place of any set for that same day',
    roles: ['staff'],
    input: newPriceSchema,
    reply: emptySchema,
  }),
  removePrice: call({
    method: 'POST',
    path: '/properties/:id/price/remove',
    summary: 'Remove a price that has not started',
    roles: ['staff'],
    input: newPriceSchema.pick({ effectiveFrom: true }),
    reply: emptySchema,
  }),
};
