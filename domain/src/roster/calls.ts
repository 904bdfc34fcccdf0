import { z } from 'zod';
import { call } from '../common';
import { importOptionsSchema, importReportSchema, MAX_ROSTER_MEGABYTES } from './schemas';

export const rosterCalls = {
  importFile: call({
    method: 'POST',
    path: '/workers/import',
    summary: 'Add and update workers from an .xlsx, .csv or .txt file, or preview that',
    roles: ['company'],
    input: importOptionsSchema,
    upload: { maxMegabytes: MAX_ROSTER_MEGABYTES },
    reply: importReportSchema,
  }),
  importText: call({
    method: 'POST',
    path: '/workers/paste',
    summary: 'The same, from rows copied out of a spreadsheet',
    roles: ['company'],
    input: importOptionsSchema.extend({ text: z.string().min(1) }),
    maxBodyMegabytes: MAX_ROSTER_MEGABYTES,
    reply: importReportSchema,
  }),
};
