import {
  idSchema,
  type ComplianceFile,
  type documentCalls,
  type Id,
  type Page,
  type PageInput,
} from '@housing/domain';
import { sql, type RawBuilder } from 'kysely';
import type { Context } from '../platform/context';
import { readCursor, toPage } from '../platform/database/paging';
import { discardFiles, readStoredFile, storeFile } from '../platform/files';
import type { Download, InputOf } from '../platform/http/route';
import { notFound, refuse } from '../platform/refusal';
import { findProperty } from '../properties/access';

type Reader = Context<'company' | 'staff'>;

/** For a row of `properties`. A company sees those where it has or had beds. */
function isVisibleTo({ caller }: Reader): RawBuilder<boolean> {
  if (caller.role === 'staff') return sql`properties.status <> 'draft'`;
  return sql`properties.id in (select property_id from contracts
    where company_id = ${caller.companyId} and (is_active or status = 'ended'))`;
}

export async function listCompliance(
  reader: Reader,
  { propertyId, ...page }: PageInput & { propertyId?: Id },
): Promise<Page<ComplianceFile>> {
  const documents = sql<ComplianceFile['documents']>`(
    select coalesce(json_agg(json_build_object('id', id::text, 'kind', kind, 'uploadedOn', uploaded_on)), '[]')
    from compliance_documents where property_id = properties.id
  )`;
  const rows = await reader.db
    .selectFrom('properties')
    .select(['id', 'name as propertyName', 'licenceNo', 'licenceExpiry', documents.as('documents')])
    .where(isVisibleTo(reader))
    .where((eb) => eb.and(propertyId ? { id: propertyId } : {}))
    .where('id', '>', readCursor(page, idSchema) ?? '0')
    .orderBy('id')
    .limit(page.limit + 1)
    .execute();
  return toPage(rows, page, ({ id }) => id);
}

export async function uploadCompliance(
  staff: Context<'staff'>,
  { id, kind, file }: InputOf<typeof documentCalls.uploadCompliance>,
): Promise<void> {
  const { db, today } = staff;
  if (!file.bytes.subarray(0, 1024).includes('%PDF-')) {
    throw refuse('documentNotPdf', { field: 'file' });
  }
  await findProperty(staff, id, { lock: true });
  const replaced = await db
    .deleteFrom('complianceDocuments')
    .where('propertyId', '=', id)
    .where('kind', '=', kind)
    .returning('fileKey')
    .execute();
  await discardFiles(
    staff,
    replaced.map(({ fileKey }) => fileKey),
  );
  const fileKey = await storeFile(staff, file.bytes);
  await db
    .insertInto('complianceDocuments')
    .values({ propertyId: id, kind, fileKey, uploadedOn: today })
    .execute();
}

export async function readCompliance(reader: Reader, { id }: { id: Id }): Promise<Download> {
  const { fileKey, kind } = await reader.db
    .selectFrom('complianceDocuments')
    .innerJoin('properties', 'properties.id', 'complianceDocuments.propertyId')
    .select(['fileKey', 'kind'])
    .where('complianceDocuments.id', '=', id)
    .where(isVisibleTo(reader))
    .executeTakeFirstOrThrow(notFound);
  return {
    contentType: 'application/pdf',
    filename: `${kind}.pdf`,
    bytes: await readStoredFile(reader, fileKey),
  };
}
