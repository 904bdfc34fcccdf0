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
import { z } from 'zod';
import type { Work } from '../platform/context';
import { readCursor, toPage } from '../platform/database/paging';
import type { Tables } from '../platform/database/tables';
import {
  certificateColumns,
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

/** In the order of the assignments' index, so that a page costs the same however many wait. */
function needing(
  { db, today }: Work,
  { search }: Search,
): SelectQueryBuilder<Tables, 'assignments', object> {
  const licensed = sql<Id>`any(array(
    select id from contracts
    where is_active and (select licence_expiry from properties where id = property_id) > ${today}
  ))`;
  return db
    .selectFrom('assignments')
    .where('contractId', '=', licensed)
    .where('endedAt', 'is', null)
    .where(sql`(select id from certificates where assignment_id = assignments.id)`, 'is', null)
    .where(matchesSearch(search))
    .orderBy(sql`contract_id, ended_at, worker_id`);
}

export async function listNeeding(
  work: Work,
  input: Search & PageInput,
): Promise<Page<PlacedWorker>> {
  const after = readCursor(input, z.tuple([idSchema, idSchema])) ?? ['0', '0'];
  const rows = await needing(work, input)
    .select([...placedWorkerColumns, 'contractId'])
    .where(sql<boolean>`(contract_id, worker_id) > (${sql.join(after)})`)
    .limit(input.limit + 1)
    .execute();
  return toPage(rows, input, ({ contractId, workerId }) => [contractId, workerId]);
}

export async function listNeedingIds(work: Work, search: Search): Promise<{ ids: Id[] }> {
  const rows = await needing(work, search).select('workerId').limit(MAX_SELECTION).execute();
  return { ids: rows.map(({ workerId }) => workerId) };
}
