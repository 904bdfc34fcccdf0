import { z } from 'zod';
import { call, daySchema, emptySchema, idSchema, pageFields, pageOf } from '../common';

export const complianceKindSchema = z.enum(['licence', 'inspection']);
export type ComplianceKind = z.infer<typeof complianceKindSchema>;

const complianceFileSchema = z.object({
  id: idSchema,
  propertyName: z.string(),
  licenceNo: z.string(),
  licenceExpiry: daySchema,
  documents: z.array(z.object({ id: idSchema, kind: complianceKindSchema, uploadedOn: daySchema })),
});
/** A property's compliance documents. `id` is the property's. */
export type ComplianceFile = z.infer<typeof complianceFileSchema>;

export const documentCalls = {
  contractPdf: call({
    method: 'GET',
    path: '/contracts/:id/pdf',
    summary: 'The contract as it stands today, in Arabic and English',
    roles: ['company', 'staff'],
    reply: 'file',
  }),
  listCompliance: call({
    method: 'GET',
    path: '/compliance-documents',
    summary: 'Licence and inspection documents by property; for a company, where it has beds',
    roles: ['company', 'staff'],
    input: z.object({ ...pageFields, propertyId: idSchema.optional() }),
    reply: pageOf(complianceFileSchema),
  }),
  uploadCompliance: call({
    method: 'POST',
    path: '/properties/:id/compliance-documents',
    summary: "Upload a property's licence or inspection report as a PDF, replacing the last one",
    roles: ['staff'],
    input: z.object({ kind: complianceKindSchema }),
    upload: { maxMegabytes: 10 },
    reply: emptySchema,
  }),
  compliancePdf: call({
    method: 'GET',
    path: '/compliance-documents/:id/pdf',
    summary: 'One licence or inspection document',
    roles: ['company', 'staff'],
    reply: 'file',
  }),
};
