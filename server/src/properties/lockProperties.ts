import type { Id } from '@housing/domain';
import type { Work } from '../platform/context';
import { anyId } from '../platform/database/expressions';

/** Whatever takes or frees beds, or changes a property, takes this before it reads their state. */
export async function lockProperties({ db }: Work, propertyIds: readonly Id[]): Promise<void> {
  await db
    .selectFrom('properties')
    .select('id')
    .where('id', '=', anyId(propertyIds))
    .orderBy('id')
    .forNoKeyUpdate()
    .execute();
}
