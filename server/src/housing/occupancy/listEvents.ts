import {
  type CheckEvent,
  type CheckEventFilter,
  type Id,
  idSchema,
  type Instant,
  instantField,
  midnightAfter,
  type Page,
  type PageInput,
  startOfDay,
} from '@housing/domain';
import { sql } from 'kysely';
import { z } from 'zod';
import { backgroundTasks } from '../../platform/background/backgroundTasks';
import { readCursor, toPage } from '../../platform/database/paging';
import { type Download, XLSX_TYPE } from '../../platform/http/route';
import { refuse } from '../../platform/refusal';
import { propertyName } from '../../properties/propertyName';
import type { EventTasks } from './events.task';
import { checkRange, companyName, isInScope, type Viewer } from './scope';

const MAX_EXPORTED_EVENTS = 30_000;

const cursorSchema = z.tuple([instantField, idSchema]);

const eventTasks = backgroundTasks<EventTasks>({
  entry: new URL('./events.task', import.meta.url),
  maxMegabytes: 450,
  maxSeconds: 60,
});

const isByContractEnd = sql<boolean>`cause in ('contractEnded', 'bedGivenBack')`;
const source = sql<CheckEvent['source']>`case when cause is null then 'desk'
  when ${isByContractEnd} then 'contractEnd' else 'bedChange' end`;

function latestEvents(
  viewer: Viewer,
  filter: CheckEventFilter,
  limit: number,
  before?: [Instant, Id],
): Promise<CheckEvent[]> {
  checkRange(filter);
  let events = viewer.db.selectFrom('checkEvents').where(isInScope(viewer, filter));
  if (filter.from) events = events.where('at', '>=', startOfDay(filter.from));
  if (filter.to) events = events.where('at', '<', midnightAfter(filter.to));
  if (filter.type) events = events.where('type', '=', filter.type);
  if (filter.byContractEnd) events = events.where(isByContractEnd);
  if (before) events = events.where(sql<boolean>`(at, id) < (${before[0]}, ${before[1]})`);
  const worker = sql`from workers where id = worker_id`;
  return events
    .select([
      'id',
      'type',
      'at',
      'workerId',
      'propertyId',
      source.as('source'),
      propertyName.as('propertyName'),
      companyName.as('companyName'),
      sql<string>`(select name ${worker})`.as('workerName'),
      sql<string>`(select right(id_number, 4) ${worker})`.as('idLastFour'),
      sql<string | null>`(select crew ${worker})`.as('crew'),
    ])
    .orderBy('at', 'desc')
    .orderBy('id', 'desc')
    .limit(limit)
    .execute();
}

export async function listEvents(
  viewer: Viewer,
  input: CheckEventFilter & PageInput,
): Promise<Page<CheckEvent>> {
  const rows = await latestEvents(viewer, input, input.limit + 1, readCursor(input, cursorSchema));
  return toPage(rows, input, ({ at, id }) => [at, id]);
}

export async function exportEvents(viewer: Viewer, filter: CheckEventFilter): Promise<Download> {
  const events = await latestEvents(viewer, filter, MAX_EXPORTED_EVENTS + 1);
  if (events.length > MAX_EXPORTED_EVENTS) {
    throw refuse('tooManyEvents', { values: { limit: MAX_EXPORTED_EVENTS } });
  }
  return {
    contentType: XLSX_TYPE,
    filename: `occupancy-${viewer.today}.xlsx`,
    bytes: await eventTasks.run('write', events, viewer.language),
  };
}
