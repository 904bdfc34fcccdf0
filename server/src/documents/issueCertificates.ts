import type { CallReply, certificateCalls, Id } from '@housing/domain';
import { lockEmployers } from '../housing/lodgers';
import type { Context } from '../platform/context';
import { anyId, tableOf } from '../platform/database/expressions';
import { once } from '../platform/idempotency';
import { detailOf } from './certificateQueries';

type Outcome = CallReply<typeof certificateCalls.issue>;

async function issue(staff: Context<'staff'>, workerIds: Id[]): Promise<Outcome> {
  const { db, today } = staff;
  await lockEmployers(staff, workerIds);
  const stays = await db
    .selectFrom('assignments')
    .select([
      'id as assignmentId',
      'workerId',
      'companyId',
      detailOf('properties', 'licenceExpiry').as('licenceExpiry'),
    ])
    .where('workerId', '=', anyId(workerIds))
    .where('endedAt', 'is', null)
    .orderBy('id')
    .execute();
  const licensed = stays
    .filter(({ licenceExpiry }) => licenceExpiry > today)
    .map((stay) => ({
      ...stay,
      issuedAt: today,
      number: `HC-${today.slice(0, 4)}-${stay.assignmentId.padStart(6, '0')}`,
    }));

  // The no-op update returns the certificate that an assignment already has.
  const done = await db
    .insertInto('certificates')
    .columns(['assignmentId', 'companyId', 'number', 'issuedAt'])
    .expression(
      tableOf(licensed, {
        assignmentId: 'bigint',
        companyId: 'bigint',
        number: 'text',
        issuedAt: 'date',
      }),
    )
    .onConflict((conflict) =>
      conflict
        .column('assignmentId')
        .doUpdateSet((eb) => ({ issuedAt: eb.ref('certificates.issuedAt') })),
    )
    .returning((eb) => [
      'id',
      'number',
      eb
        .selectFrom('assignments')
        .select('workerId')
        .whereRef('assignments.id', '=', 'certificates.assignmentId')
        .$asScalar()
        .$notNull()
        .as('workerId'),
    ])
    .execute();

  const issued = new Set(done.map(({ workerId }) => workerId));
  const housed = new Set(stays.map(({ workerId }) => workerId));
  const skipped: Outcome['skipped'] = workerIds
    .filter((workerId) => !issued.has(workerId))
    .map((workerId) => ({
      workerId,
      reason: housed.has(workerId) ? 'certificateLicenceLapsed' : 'certificateNeedsBed',
    }));
  return { done, skipped };
}

export function issueCertificates(
  outer: Context<'staff'>,
  { workerIds }: { workerIds: Id[] },
): Promise<Outcome> {
  return once(outer, (staff) => issue(staff, workerIds));
}
