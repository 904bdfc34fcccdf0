import type { Id } from '@housing/domain';
import type { Work } from '../platform/context';
import { anyId } from '../platform/database/expressions';

/**
 * Whatever changes a company's managers, workers or assignments takes this first, and any
 * property locks after it.
 */
export async function lockCompanies({ db }: Work, companyIds: readonly Id[]): Promise<void> {
  await db
    .selectFrom('companies')
    .select('id')
    .where('id', '=', anyId(companyIds))
    .orderBy('id')
    .forNoKeyUpdate()
    .execute();
}
