import { z } from 'zod';
import {
  bulkOf,
  call,
  daySchema,
  idSchema,
  lineField,
  pageFields,
  pageOf,
  selectionSchema,
} from '../common';

export const MAX_CERTIFICATES_PER_PDF = 1000;

const placedWorkerSchema = z.object({
  workerId: idSchema,
  workerName: z.string(),
  companyName: z.string(),
  propertyName: z.string(),
  roomLabel: z.string(),
  bedLabel: z.string(),
});
export type PlacedWorker = z.infer<typeof placedWorkerSchema>;

const certificateSchema = placedWorkerSchema.extend({
  id: idSchema,
  number: z.string(),
  status: z.enum(['valid', 'revoked']),
  issuedAt: daySchema,
  /** The bed's current last day; once revoked, the day on which the assignment ended. */
  validUntil: daySchema,
});
export type Certificate = z.infer<typeof certificateSchema>;

/** Part of a worker's name or ID number. */
const searchSchema = z.object({ search: lineField(0, 100).optional() });
const filterSchema = searchSchema.extend({
  status: certificateSchema.shape.status.default('valid'),
});
export type CertificateFilter = z.infer<typeof filterSchema>;

const idsSchema = z.object({ ids: z.array(idSchema) });

export const certificateCalls = {
  issue: call({
    method: 'POST',
    path: '/certificates',
    summary: 'Issue certificates to housed workers; one who has a valid one keeps it',
    roles: ['staff'],
    input: z.object({ workerIds: selectionSchema }),
    reply: bulkOf(z.object({ workerId: idSchema, id: idSchema, number: z.string() })),
  }),
  list: call({
    method: 'GET',
    path: '/certificates',
    summary: 'Certificates, newest first, by number or worker',
    roles: ['company', 'staff', 'worker'],
    input: filterSchema.extend(pageFields),
    reply: pageOf(certificateSchema),
  }),
  listIds: call({
    method: 'GET',
    path: '/certificates/ids',
    summary: 'The ids of every certificate that matches, to print them all',
    roles: ['company', 'staff'],
    input: filterSchema,
    reply: idsSchema,
  }),
  listNeeding: call({
    method: 'GET',
    path: '/certificates/needed',
    summary: 'Workers who could be issued a certificate and have none',
    roles: ['staff'],
    input: searchSchema.extend(pageFields),
    reply: pageOf(placedWorkerSchema),
  }),
  listNeedingIds: call({
    method: 'GET',
    path: '/certificates/needed/ids',
    summary: 'The ids of those workers, to issue them all',
    roles: ['staff'],
    input: searchSchema,
    reply: idsSchema,
  }),
  pdf: call({
    method: 'GET',
    path: '/certificates/:id/pdf',
    summary: 'One certificate in Arabic and English',
    roles: ['company', 'staff', 'worker'],
    reply: 'file',
  }),
  selectionPdf: call({
    method: 'POST',
    path: '/certificates/pdf',
    summary: 'Several certificates as one PDF',
    roles: ['company', 'staff'],
    input: z.object({ ids: selectionSchema.max(MAX_CERTIFICATES_PER_PDF) }),
    reply: 'file',
  }),
  showMine: call({
    method: 'GET',
    path: '/me/certificate',
    summary: "The worker's valid certificate with its PDF, for their phone to keep",
    roles: ['worker'],
    reply: z.object({
      certificate: certificateSchema.extend({ pdfBase64: z.string() }).nullable(),
    }),
  }),
};
