import {
  addDays,
  idSchema,
  lastDayOfMonth,
  type CheckedInput,
  type Id,
  type OwnRating,
  type Page,
  type Rating,
  type ratingCalls,
} from '@housing/domain';
import type { Context, Work } from '../platform/context';
import { readCursor, toPage } from '../platform/database/paging';
import { once } from '../platform/idempotency';
import { refuse } from '../platform/refusal';
import { findProperty, type Viewer } from './access';

const RATING_COLUMNS = ['id', 'month', 'stars', 'comment'] as const;

function thisMonth({ today }: Work): string {
  return today.slice(0, 7);
}

function homeOf({ db, today }: Work, workerId: Id): Promise<{ id: Id; name: string }> {
  return db
    .selectFrom('assignments')
    .innerJoin('contracts', 'contracts.id', 'assignments.contractId')
    .innerJoin('properties', 'properties.id', 'assignments.propertyId')
    .select(['properties.id', 'properties.name'])
    .where('assignments.workerId', '=', workerId)
    .where('assignments.endedAt', 'is', null)
    .where('contracts.startDate', '<=', today)
    .executeTakeFirstOrThrow(() => refuse('ratingNeedsStay'));
}

type NewRating = CheckedInput<typeof ratingCalls.rate>;

export async function addRating(
  work: Work,
  workerId: Id,
  rating: NewRating,
): Promise<{ id: Id; month: string }> {
  const { id: propertyId } = await homeOf(work, workerId);
  return work.db
    .insertInto('ratings')
    .values({ ...rating, propertyId, workerId, month: thisMonth(work) })
    .onConflict((conflict) => conflict.doNothing())
    .returning(['id', 'month'])
    .executeTakeFirstOrThrow(() => refuse('ratingAlreadyGiven'));
}

export async function rateUnit(context: Context<'worker'>, rating: NewRating): Promise<Rating> {
  const added = await once(context, (worker) => addRating(worker, worker.caller.workerId, rating));
  return { ...rating, ...added };
}

export async function showOwnRating(worker: Context<'worker'>): Promise<OwnRating> {
  const home = await homeOf(worker, worker.caller.workerId);
  const given = await worker.db
    .selectFrom('ratings')
    .select(RATING_COLUMNS)
    .where('workerId', '=', worker.caller.workerId)
    .where('propertyId', '=', home.id)
    .where('month', '=', thisMonth(worker))
    .executeTakeFirst();
  const nextMonthStarts = addDays(lastDayOfMonth(worker.today), 1);
  return { propertyName: home.name, given: given ?? null, nextMonthStarts };
}

export async function listRatings(
  viewer: Viewer,
  input: CheckedInput<typeof ratingCalls.list>,
): Promise<Page<Rating>> {
  await findProperty(viewer, input.id);
  const before = readCursor(input, idSchema);
  const all = viewer.db
    .selectFrom('ratings')
    .select(RATING_COLUMNS)
    .where('propertyId', '=', input.id)
    .orderBy('id', 'desc')
    .limit(input.limit + 1);
  const rows = await (before ? all.where('id', '<', before) : all).execute();
  return toPage(rows, input, ({ id }) => id);
}
