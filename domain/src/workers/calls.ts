import { z } from 'zod';
import {
  bulkSchema,
  call,
  idSchema,
  orBlank,
  pageFields,
  pageOf,
  selectionSchema,
} from '../common';
import { crewField, workerFormSchema } from './fields';
import {
  workerCountsSchema,
  workerDetailSchema,
  workerFilterSchema,
  workerRowSchema,
  workerScopeSchema,
} from './schemas';

export const workerCalls = {
  list: call({
    method: 'GET',
    path: '/workers',
    summary: "Search and filter a company's workers, in order of name",
    roles: ['company', 'staff'],
    input: workerFilterSchema.extend(pageFields),
    reply: pageOf(workerRowSchema).extend({ total: z.int() }),
  }),
  listIds: call({
    method: 'GET',
    path: '/workers/ids',
    summary: 'The ids of every worker who matches, to act on them all',
    roles: ['company', 'staff'],
    input: workerFilterSchema,
    reply: z.object({ ids: z.array(idSchema) }),
  }),
  count: call({
    method: 'GET',
    path: '/workers/counts',
    summary: 'Head counts by status, crew and property',
    roles: ['company', 'staff'],
    input: workerScopeSchema,
    reply: workerCountsSchema,
  }),
  export: call({
    method: 'GET',
    path: '/workers/export',
    summary: 'The workers who match as an .xlsx workbook, which can be imported again',
    roles: ['company'],
    input: workerFilterSchema,
    reply: 'file',
  }),
  show: call({
    method: 'GET',
    path: '/workers/:id',
    summary: 'One worker, with the beds they have had',
    roles: ['company', 'staff'],
    reply: workerDetailSchema,
  }),
  add: call({
    method: 'POST',
    path: '/workers',
    summary: 'Add a worker, or with `restore` bring back the one who left with this ID number',
    roles: ['company'],
    input: workerFormSchema.extend({ restore: z.boolean().default(false) }),
    reply: workerDetailSchema,
  }),
  edit: call({
    method: 'PUT',
    path: '/workers/:id',
    summary: "Replace a worker's details",
    roles: ['company'],
    input: workerFormSchema,
    reply: workerDetailSchema,
  }),
  setCrew: call({
    method: 'POST',
    path: '/workers/crew',
    summary: 'Put workers in a crew, or in none',
    roles: ['company'],
    input: z.object({ workerIds: selectionSchema, crew: orBlank(crewField) }),
    reply: bulkSchema,
  }),
};
