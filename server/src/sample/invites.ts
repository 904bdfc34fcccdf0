import type { Id } from '@housing/domain';
import type { Caller, Work } from '../platform/context';
import { inviteWorker } from '../workers/invites/inviteWorker';
import { joinByInvite } from '../workers/invites/joinByInvite';
import { actingAs } from './accounts';
import type { Scene } from './scene';

export async function inviteAndJoin(
  work: Work,
  manager: Caller<'company'>,
  workerId: Id,
): Promise<{ token: string; caller: Caller<'worker'> }> {
  const context = actingAs(work, manager);
  const { code } = await inviteWorker(context, { id: workerId, send: false });
  const { token, user } = await joinByInvite(context, { code });
  return {
    token,
    caller: { role: 'worker', userId: user.id, companyId: manager.companyId, workerId },
  };
}

/** The sample `worker` account: the large company's first worker who is checked in, if any is. */
export async function addSampleWorkerAccount(scene: Scene): Promise<Caller<'worker'>> {
  const work = scene.daysAgo(30);
  const { id } = await work.db
    .selectFrom('workers')
    .leftJoin('assignments', (join) =>
      join.onRef('workerId', '=', 'workers.id').on('endedAt', 'is', null),
    )
    .select('workers.id')
    .where('workers.companyId', '=', scene.large.companyId)
    .where('archivedAt', 'is', null)
    // A name that any browser has a font for.
    .where('name', '~', '^[A-Z]')
    .orderBy(
      (eb) => eb('presence', '=', 'in'),
      (order) => order.desc().nullsLast(),
    )
    .orderBy('workers.id')
    .executeTakeFirstOrThrow();
  return (await inviteAndJoin(work, scene.large, id)).caller;
}
