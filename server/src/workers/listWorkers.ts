import {
  type CallReply,
  type Id,
  idSchema,
  inLabelOrder,
  type PageInput,
  type workerCalls,
  type WorkerCounts,
  type WorkerFilter,
  type WorkerStatus,
} from '@housing/domain';
import { sql } from 'kysely';
import { z } from 'zod';
import type { Context } from '../platform/context';
import { readCursor, toPage } from '../platform/database/paging';
import { propertyName } from '../properties/propertyName';
import { matchingWorkers } from './matchingWorkers';
import { companyInScope, headCountsOf, statusOfAssignment, workerColumns } from './workerQueries';

type Viewer = Context<'company' | 'staff'>;

const cursorSchema = z.tuple([z.string().regex(/^[^\0]*$/), idSchema]);

export async function listWorkers(
  viewer: Viewer,
  input: WorkerFilter & PageInput,
): Promise<CallReply<typeof workerCalls.list>> {
  const after = readCursor(input, cursorSchema);
  const { matching, tally } = await matchingWorkers(viewer, input);
  const total = tally ?? sql<number>`(count(*) over ())::int`;
  // The page is cut first, so that beds are looked up for its rows alone whatever the plan.
  const cut = viewer.db
    .selectFrom(matching.select(['id', 'searchName', total.as('total')]).as('matches'))
    .selectAll()
    .where(after ? sql<boolean>`(search_name, id) > (${sql.join(after)})` : sql<boolean>`true`)
    .orderBy('searchName')
    .orderBy('id')
    .limit(sql<number>`least(${input.limit + 1}::int, ${tally ?? null})`);
  const rows = await viewer.db
    .selectFrom(cut.as('cut'))
    .crossJoinLateral((eb) =>
      eb
        .selectFrom('workers')
        .select(workerColumns)
        .whereRef('workers.id', '=', 'cut.id')
        .limit(1)
        .as('worker'),
    )
    .selectAll('worker')
    .select(['cut.searchName', 'cut.total'])
    .orderBy('cut.searchName')
    .orderBy('cut.id')
    .execute();
  return {
    ...toPage(rows, input, ({ searchName, id }) => [searchName, id]),
    total: rows[0]?.total ?? 0,
  };
}

export async function listWorkerIds(viewer: Viewer, filter: WorkerFilter): Promise<{ ids: Id[] }> {
  const { matching } = await matchingWorkers(viewer, filter);
  const rows = await matching.select('id').orderBy('searchName').orderBy('id').execute();
  return { ids: rows.map(({ id }) => id) };
}

function totalOf(groups: { count: number }[]): number {
  return groups.reduce((total, { count }) => total + count, 0);
}

function byName<Group extends { name: string }>(groups: Group[]): Group[] {
  return inLabelOrder(groups, ({ name }) => name);
}

export async function countWorkers(
  { db, caller }: Viewer,
  scope: { companyId?: Id },
): Promise<WorkerCounts> {
  const companyId = companyInScope(caller, scope.companyId);
  const crews = await db
    .selectFrom('crewCounts')
    .select(['crew', 'hasLeft', 'people as count'])
    .where('companyId', '=', companyId)
    .where('people', '>', 0)
    .execute();
  const housed = await headCountsOf(db, companyId)
    .select(['propertyId', statusOfAssignment.as('status'), 'people as count'])
    .select(propertyName.as('name'))
    .where('people', '>', 0)
    .execute();

  const current = crews.filter(({ hasLeft }) => !hasLeft);
  const withStatus = (wanted: WorkerStatus): number =>
    totalOf(housed.filter(({ status }) => status === wanted));
  const propertyNames = new Map(housed.map(({ propertyId, name }) => [propertyId, name]));
  return {
    statuses: {
      noBed: Math.max(0, totalOf(current) - totalOf(housed)),
      notArrived: withStatus('notArrived'),
      in: withStatus('in'),
      onLeave: withStatus('onLeave'),
      left: totalOf(crews) - totalOf(current),
    },
    crews: byName(current.flatMap(({ crew, count }) => (crew ? { name: crew, count } : []))),
    properties: byName(
      [...propertyNames].map(([id, name]) => ({
        id,
        name,
        count: totalOf(housed.filter((it) => it.propertyId === id)),
      })),
    ),
  };
}
