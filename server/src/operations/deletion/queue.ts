import {
  addDays,
  dayOf,
  DELETION_DAYS,
  idSchema,
  instantField,
  type CheckedInput,
  type Deletion,
  type deletionCalls,
  type Id,
  type Page,
  type PageInput,
} from '@housing/domain';
import { sql, type SelectQueryBuilder } from 'kysely';
import { z } from 'zod';
import { lockCompanies } from '../../accounts/lockCompanies';
import { closeSessionsOf } from '../../accounts/sessions';
import { requireAnotherLead } from '../../accounts/staff';
import { changeUser, enrol } from '../../accounts/users';
import { handBackJobs } from '../../maintenance/workJobs';
import { notify } from '../../notices/notify';
import type { Context, Work } from '../../platform/context';
import { readCursor, toPage } from '../../platform/database/paging';
import type { Tables } from '../../platform/database/tables';
import { once } from '../../platform/idempotency';
import { notFound } from '../../platform/refusal';

type Pending = Omit<Deletion, 'dueOn'> & { companyId: Id | null; requestedAt: string };

function selectPending({ db }: Work): SelectQueryBuilder<Tables, 'users', Pending> {
  return db
    .selectFrom('users')
    .select(['users.id', 'users.role', 'users.name', 'users.companyId'])
    .select([
      sql<string | null>`(select name from companies where id = users.company_id)`.as(
        'companyName',
      ),
      sql<string>`deletion_requested_at`.as('requestedAt'),
      sql<boolean>`role = 'company' and not exists (
        select from users other
        where other.company_id = users.company_id and other.role = 'company' and other.is_active
      )`.as('needsSuccessor'),
    ])
    .where('deletionRequestedAt', 'is not', null)
    .where('deletedAt', 'is', null);
}

export function findPending(work: Work, userId: Id): Promise<Pending> {
  return selectPending(work).where('users.id', '=', userId).executeTakeFirstOrThrow(notFound);
}

export async function listDeletions(work: Work, input: PageInput): Promise<Page<Deletion>> {
  const after = readCursor(input, z.tuple([instantField, idSchema]));
  let query = selectPending(work).orderBy('deletionRequestedAt').orderBy('users.id');
  if (after) query = query.where(sql<boolean>`(deletion_requested_at, id) > (${sql.join(after)})`);
  const rows = (await query.limit(input.limit + 1).execute()).map((row) => ({
    ...row,
    dueOn: addDays(dayOf(row.requestedAt), DELETION_DAYS),
  }));
  return toPage(rows, input, ({ requestedAt, id }) => [requestedAt, id]);
}

/** Beds and contracts are untouched: only the person's way in closes. */
export async function requestDeletion(context: Context): Promise<void> {
  const { caller, now, today } = context;
  if (caller.role === 'staff' && caller.isLead) await requireAnotherLead(context, caller.userId);
  if (caller.role === 'company') await lockCompanies(context, [caller.companyId]);
  await changeUser(context, caller.userId, { deletionRequestedAt: now });
  await closeSessionsOf(context, [caller.userId]);
  if (caller.role === 'staff') await handBackJobs(context, caller.userId);
  const { needsSuccessor } = await findPending(context, caller.userId);
  await notify(context, [
    {
      to: 'staff',
      kind: needsSuccessor ? 'successorNeeded' : 'deletionRequested',
      values: { dueOn: addDays(today, DELETION_DAYS) },
      target: { type: 'deletion', id: caller.userId },
    },
  ]);
}

export async function nameSuccessor(
  outer: Context<'staff'>,
  { id, name, ...address }: CheckedInput<typeof deletionCalls.nameSuccessor>,
): Promise<void> {
  await once(outer, async (context) => {
    const { companyId, needsSuccessor } = await findPending(context, id);
    if (!needsSuccessor) throw notFound();
    const contactUserId = await enrol(context, address, { role: 'company', name, companyId });
    await context.db
      .updateTable('companies')
      .set({ contactUserId })
      .where('id', '=', companyId)
      .execute();
    return contactUserId;
  });
}
