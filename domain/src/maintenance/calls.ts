import { z } from 'zod';
import {
  call,
  emptySchema,
  flagField,
  idSchema,
  pageFields,
  pageOf,
  paragraphsField,
  selectionSchema,
  wholeNumberField,
} from '../common';
import {
  faultFiguresSchema,
  faultPlaceSchema,
  faultRoomSchema,
  jobFilterSchema,
  jobGroupSchema,
  jobSchema,
  jobsOutcomeSchema,
  MAX_REQUEST_PHOTOS,
  newRequestSchema,
  reportedFaultSchema,
  requestDetailSchema,
  requestFilterSchema,
  requestRowSchema,
  waitingGroupSchema,
} from './schemas';

const REPORTERS = ['company', 'worker', 'staff'] as const;
const READERS = [...REPORTERS, 'owner'] as const;

export const requestCalls = {
  create: call({
    method: 'POST',
    path: '/maintenance-requests',
    summary: "Report a fault; a worker's room is implied",
    roles: REPORTERS,
    input: newRequestSchema,
    reply: requestDetailSchema,
  }),
  list: call({
    method: 'GET',
    path: '/maintenance-requests',
    summary: 'The requests that the caller may see, newest first',
    roles: READERS,
    input: requestFilterSchema.extend(pageFields),
    reply: pageOf(requestRowSchema).extend({ counts: z.record(waitingGroupSchema, z.int()) }),
  }),
  show: call({
    method: 'GET',
    path: '/maintenance-requests/:id',
    summary: 'One request with its photos and timeline',
    roles: READERS,
    reply: requestDetailSchema,
  }),
  reopen: call({
    method: 'POST',
    path: '/maintenance-requests/:id/reopen',
    summary: 'Say, as its reporter, that a resolved request is not fixed',
    roles: REPORTERS,
    reply: requestDetailSchema,
  }),
  addPhoto: call({
    method: 'POST',
    path: '/maintenance-requests/:id/photos',
    summary: "Add a photo to one's own request; a position that is filled keeps its photo",
    roles: REPORTERS,
    input: z.object({ position: wholeNumberField(1, MAX_REQUEST_PHOTOS) }),
    upload: { maxMegabytes: 10 },
    reply: emptySchema,
  }),
  photo: call({
    method: 'GET',
    path: '/maintenance-photos/:id',
    summary: "A request's photo, or its thumbnail",
    roles: REPORTERS,
    input: z.object({ thumbnail: flagField.default(false) }),
    reply: 'file',
  }),
  places: call({
    method: 'GET',
    path: '/maintenance-places',
    summary: 'The properties where the caller may report a fault',
    roles: REPORTERS,
    reply: pageOf(faultPlaceSchema),
  }),
  rooms: call({
    method: 'GET',
    path: '/maintenance-places/:id/rooms',
    summary: "A property's rooms where the caller may report",
    roles: REPORTERS,
    reply: pageOf(faultRoomSchema),
  }),
  reported: call({
    method: 'GET',
    path: '/rooms/:id/faults',
    summary: 'The faults already reported in a room where the caller may report',
    roles: REPORTERS,
    reply: pageOf(reportedFaultSchema),
  }),
  figures: call({
    method: 'GET',
    path: '/maintenance-figures',
    summary: 'Per property with open or recent requests: open, overdue, fixed in time, repeats',
    roles: ['company', 'staff', 'owner'],
    input: z.object(pageFields),
    reply: pageOf(faultFiguresSchema),
  }),
};

const jobsSchema = z.object({ jobIds: selectionSchema });
export const resolutionSchema = z.object({ note: paragraphsField(3, 500) });

export const jobCalls = {
  list: call({
    method: 'GET',
    path: '/maintenance-jobs',
    summary: 'Unresolved requests grouped into jobs, earliest due first',
    roles: ['staff'],
    input: jobFilterSchema.extend(pageFields),
    reply: pageOf(jobSchema).extend({
      counts: z.record(z.enum(['all', ...jobGroupSchema.options]), z.int()),
    }),
  }),
  listIds: call({
    method: 'GET',
    path: '/maintenance-jobs/ids',
    summary: 'The ids of the jobs that match, for "select all"',
    roles: ['staff'],
    input: jobFilterSchema,
    reply: z.object({ ids: z.array(idSchema) }),
  }),
  assign: call({
    method: 'POST',
    path: '/maintenance-jobs/assign',
    summary: 'Give jobs to a staff member',
    roles: ['staff'],
    input: jobsSchema.extend({ staffId: idSchema }),
    reply: jobsOutcomeSchema,
  }),
  start: call({
    method: 'POST',
    path: '/maintenance-jobs/start',
    summary: "Start jobs; those that nobody has become the caller's",
    roles: ['staff'],
    input: jobsSchema,
    reply: jobsOutcomeSchema,
  }),
  resolve: call({
    method: 'POST',
    path: '/maintenance-jobs/resolve',
    summary: 'Resolve jobs, and every request in them, with one note',
    roles: ['staff'],
    input: jobsSchema.extend(resolutionSchema.shape),
    reply: jobsOutcomeSchema,
  }),
};
