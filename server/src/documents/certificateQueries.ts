import { searchForm, type Certificate, type Day } from '@housing/domain';
import { sql, type RawBuilder, type SelectQueryBuilder } from 'kysely';
import type { Context } from '../platform/context';
import type { Tables } from '../platform/database/tables';
import { lastDayOfAssignment } from '../workers/workerQueries';

export type Reader = Context<'company' | 'staff' | 'worker'>;
export type CertificateQuery = SelectQueryBuilder<Tables, 'certificates' | 'assignments', object>;

/** A lookup by key from a row of `assignments`, which costs nothing for rows that are not shown. */
export function detailOf(
  table: 'workers' | 'companies' | 'properties' | 'contracts',
  column: string,
): RawBuilder<string> {
  const key = {
    workers: 'workerId',
    companies: 'companyId',
    properties: 'propertyId',
    contracts: 'contractId',
  }[table];
  return sql`(select ${sql.ref(column)} from ${sql.table(table)} where id = ${sql.ref(`assignments.${key}`)})`;
}

export const placedWorkerColumns = [
  'workerId',
  detailOf('workers', 'name').as('workerName'),
  detailOf('companies', 'name').as('companyName'),
  detailOf('properties', 'name').as('propertyName'),
  sql<string>`(select rooms.label from beds join rooms on rooms.id = beds.room_id
    where beds.id = assignments.bed_id)`.as('roomLabel'),
  sql<string>`(select label from beds where id = assignments.bed_id)`.as('bedLabel'),
] as const;

/** In Riyadh, whose offset never changes. */
const revokedOn = sql<Day>`((ended_at at time zone 'UTC') + interval '3 hours')::date`;

export const certificateColumns = [
  ...placedWorkerColumns,
  'certificates.id',
  'number',
  'issuedAt',
  sql<Certificate['status']>`case when ended_at is null then 'valid' else 'revoked' end`.as(
    'status',
  ),
  sql<Day>`coalesce(${revokedOn}, ${lastDayOfAssignment})`.as('validUntil'),
] as const;

export function visibleCertificates({ db, caller }: Reader): CertificateQuery {
  const all = db
    .selectFrom('certificates')
    .innerJoin('assignments', 'assignments.id', 'certificates.assignmentId');
  if (caller.role === 'staff') return all;
  return caller.role === 'worker'
    ? all.where('workerId', '=', caller.workerId)
    : all.where('certificates.companyId', '=', caller.companyId);
}

/** For a row of `assignments`: every word is in the worker's name or ID number, or in `also`. */
export function matchesSearch(
  search = '',
  also: RawBuilder<string> = sql`''`,
): RawBuilder<boolean> {
  const words = searchForm(search).split(' ').filter(Boolean);
  if (words.length === 0) return sql`true`;
  return sql`(
    select bool_and(strpos(lower(concat_ws(' ', search_name, id_number, ${also})), word) > 0)
    from workers, unnest(${words}::text[]) as word
    where workers.id = assignments.worker_id
  )`;
}
