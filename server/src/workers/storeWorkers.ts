import { type Id, searchForm, type WorkerFields } from '@housing/domain';
import { sql } from 'kysely';
import type { Work } from '../platform/context';
import { tableOf } from '../platform/database/expressions';
import { mapInSlices } from '../platform/inSlices';

export type StoredWorker = WorkerFields & { id: Id; archived: boolean; housed: boolean };

const COLUMN_TYPES = {
  name: 'text',
  searchName: 'text',
  idNumber: 'text',
  nationality: 'text',
  gender: 'text',
  phone: 'text',
  crew: 'text',
} as const;
const COLUMNS = Object.keys(COLUMN_TYPES) as (keyof typeof COLUMN_TYPES)[];

/** Names such as عبد الله are written with or without the space. */
export function searchNameOf(name: string): string {
  return searchForm(name).replaceAll('عبد ال', 'عبدال');
}

function withSearchName<Worker extends WorkerFields>(
  worker: Worker,
): Worker & { searchName: string } {
  return { searchName: searchNameOf(worker.name), ...worker };
}

/** The company's workers who have these ID numbers, by ID number, those who left included. */
export async function findByIdNumber(
  { db }: Work,
  companyId: Id,
  idNumbers: string[],
): Promise<Map<string, StoredWorker>> {
  const rows = await db
    .selectFrom('workers')
    .select(['id', 'name', 'idNumber', 'nationality', 'gender', 'phone', 'crew'])
    .select([
      sql<boolean>`archived_at is not null`.as('archived'),
      sql<boolean>`coalesce((
        select true from assignments where worker_id = workers.id and ended_at is null
      ), false)`.as('housed'),
    ])
    .where('companyId', '=', companyId)
    .where('idNumber', '=', sql<string>`any(${idNumbers}::text[])`)
    .execute();
  return new Map(rows.map((row) => [row.idNumber, row]));
}

/** Adds workers whose ID numbers are new to the company, and gives their ids in the same order. */
export async function insertWorkers(
  { db, now }: Work,
  companyId: Id,
  workers: WorkerFields[],
): Promise<Id[]> {
  const added = tableOf(await mapInSlices(workers, withSearchName), COLUMN_TYPES);
  const rows = await db
    .insertInto('workers')
    .columns([...COLUMNS, 'companyId', 'createdAt'])
    .expression(
      db
        .selectFrom(added.as('added'))
        .select(COLUMNS)
        .select([sql`${companyId}::bigint`.as('companyId'), sql`${now}::timestamptz`.as('now')]),
    )
    .returning(['id', 'idNumber'])
    .execute();
  const ids = new Map(rows.map(({ id, idNumber }) => [idNumber, id]));
  return workers.flatMap(({ idNumber }) => ids.get(idNumber) ?? []);
}

/** Replaces these workers' details and renames their logins. With `restore`, any of them who had left are back. */
export async function updateWorkers(
  { db }: Work,
  workers: (WorkerFields & { id: Id })[],
  { restore }: { restore: boolean },
): Promise<void> {
  const edits = tableOf(workers.map(withSearchName), { id: 'bigint', ...COLUMN_TYPES });
  const edited = db
    .updateTable('workers')
    .from(edits.as('edit'))
    .set(Object.fromEntries(COLUMNS.map((column) => [column, sql.ref(`edit.${column}`)])))
    .$if(restore, (update) => update.set({ archivedAt: null }))
    .whereRef('workers.id', '=', 'edit.id')
    .returning(['workers.userId', 'workers.name']);
  await db
    .with('edited', () => edited)
    .updateTable('users')
    .from('edited')
    .set((eb) => ({ name: eb.ref('edited.name') }))
    .whereRef('users.id', '=', 'edited.userId')
    .where('users.deletedAt', 'is', null)
    .execute();
}
