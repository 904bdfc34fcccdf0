import {
  idSchema,
  MAX_SELECTION,
  type Certificate,
  type CertificateFilter,
  type Id,
  type Page,
  type PageInput,
  type PlacedWorker,
} from '@housing/domain';
import { sql, type SelectQueryBuilder } from 'kysely';
import type { Work } from '../platform/context';
import { readCursor, toPage } from '../platform/database/paging';
import type { Tables } from '../platform/database/tables';
import {
  certificateColumns,
  detailOf,
  matchesSearch,
  placedWorkerColumns,
  visibleCertificates,
  type CertificateQuery,
  type Reader,
} from './certificateQueries';

type Search = Pick<CertificateFilter, 'search'>;

function matching(reader: Reader, { search, status }: CertificateFilter): CertificateQuery {
  return visibleCertificates(reader)
    .where('endedAt', status === 'valid' ? 'is' : 'is not', null)
    .where(matchesSearch(search, sql`certificates.number`))
    .orderBy('certificates.id', 'desc');
}

export async function listCertificates(
  reader: Reader,
  input: CertificateFilter & PageInput,
): Promise<Page<Certificate>> {
  const after = readCursor(input, idSchema);
  const query = matching(reader, input)
    .select(certificateColumns)
    .limit(input.limit + 1);
  const rows = await (after ? query.where('certificates.id', '<', after) : query).execute();
  return toPage(rows, input, ({ id }) => id);
}

export async function listCertificateIds(
  reader: Reader,
  filter: CertificateFilter,
): Promise<{ ids: Id[] }> {
  const rows = await matching(reader, filter)
    .select('certificates.id')
    .limit(MAX_SELECTION)
    .execute();
  return { ids: rows.map(({ id }) => id) };
}

function needing(
  { db, today }: Work,
  { search }: Search,
): SelectQueryBuilder<Tables, 'assignments', object> {
  return db
    .selectFrom('assignments')
    .where('endedAt', 'is', null)
    .where(sql<boolean>`not exists (select from certificates where assignment_id = assignments.id)`)
    .where(detailOf('properties', 'licenceExpiry'), '>', today)
    .where(matchesSearch(search))
    .orderBy('workerId');
}

export async function listNeeding(
  work: Work,
  input: Search & PageInput,
): Promise<Page<PlacedWorker>> {
  const rows = await needing(work, input)
    .select(placedWorkerColumns)
    .where('workerId', '>', readCursor(input, idSchema) ?? '0')
    .limit(input.limit + 1)
    .execute();
  return toPage(rows, input, ({ workerId }) => workerId);
}

export async function listNeedingIds(work: Work, search: Search): Promise<{ ids: Id[] }> {
  const rows = await needing(work, search).select('workerId').limit(MAX_SELECTION).execute();
  return { ids: rows.map(({ workerId }) => workerId) };
}
