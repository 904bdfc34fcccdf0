import { z } from 'zod';
import {
  bulkSchema,
  call,
  dayField,
  idSchema,
  instantField,
  pageFields,
  pageOf,
  selectionSchema,
} from '../common';
import {
  checkEventFilterSchema,
  checkEventSchema,
  checkTypeSchema,
  occupancyDaySchema,
  occupancyScopeSchema,
  presenceSchema,
  siteSchema,
} from './schemas';

export const occupancyCalls = {
  record: call({
    method: 'POST',
    path: '/check-events',
    summary: 'Check workers in or out, now or up to 48 hours ago. A repeat does nothing',
    roles: ['staff'],
    input: z.object({
      type: checkTypeSchema,
      workerIds: selectionSchema,
      at: instantField.optional(),
    }),
    reply: bulkSchema,
  }),
  listEvents: call({
    method: 'GET',
    path: '/check-events',
    summary: 'Check-ins and check-outs, the latest first',
    roles: ['company', 'staff'],
    input: checkEventFilterSchema.extend(pageFields),
    reply: pageOf(checkEventSchema),
  }),
  exportEvents: call({
    method: 'GET',
    path: '/check-events/export',
    summary: 'The check-ins and check-outs that match, as an .xlsx workbook',
    roles: ['company', 'staff'],
    input: checkEventFilterSchema,
    reply: 'file',
  }),
  now: call({
    method: 'GET',
    path: '/occupancy',
    summary: 'Head counts, and a revision that changes with each new check event. Made for polling',
    roles: ['company', 'staff'],
    input: occupancyScopeSchema,
    reply: presenceSchema.extend({ revision: z.string() }),
  }),
  daily: call({
    method: 'GET',
    path: '/occupancy/days',
    summary: 'Occupied and booked beds at the end of each day, up to today',
    roles: ['company', 'staff'],
    input: occupancyScopeSchema.extend({ from: dayField, to: dayField }),
    reply: z.object({ days: z.array(occupancyDaySchema) }),
  }),
  listProperties: call({
    method: 'GET',
    path: '/occupancy/properties',
    summary: 'The properties where beds are or were booked, those in use first',
    roles: ['company', 'staff'],
    reply: z.object({ properties: z.array(z.object({ id: idSchema, name: z.string() })) }),
  }),
  listSites: call({
    method: 'GET',
    path: '/occupancy/sites',
    summary: 'Each company in each property, those with people expected first',
    roles: ['staff'],
    reply: z.object({ sites: z.array(siteSchema) }),
  }),
  listCrews: call({
    method: 'GET',
    path: '/occupancy/crews',
    summary: "Head counts of a company's crews in one property",
    roles: ['staff'],
    input: z.object({ companyId: idSchema, propertyId: idSchema }),
    reply: z.object({ crews: z.array(presenceSchema.extend({ name: z.string().nullable() })) }),
  }),
};
