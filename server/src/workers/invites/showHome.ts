import type { WorkerHome } from '@housing/domain';
import { sql } from 'kysely';
import type { Context } from '../../platform/context';
import { lastDayOfAssignment } from '../workerQueries';

export async function showHome({ db, caller }: Context<'worker'>): Promise<WorkerHome> {
  const worker = await db
    .selectFrom('workers')
    .innerJoin('companies', 'companies.id', 'workers.companyId')
    .select(['workers.name', 'companies.name as companyName'])
    .where('workers.id', '=', caller.workerId)
    .executeTakeFirstOrThrow();
  const stay = await db
    .selectFrom('assignments')
    .innerJoin('contracts', 'contracts.id', 'assignments.contractId')
    .innerJoin('properties', 'properties.id', 'assignments.propertyId')
    .innerJoin('beds', 'beds.id', 'assignments.bedId')
    .innerJoin('rooms', 'rooms.id', 'beds.roomId')
    .select(['assignments.propertyId', 'properties.name as propertyName', 'address', 'lat', 'lon'])
    .select(['district', 'city'])
    .select(['roomId', 'rooms.label as roomLabel', 'beds.label as bedLabel', 'startDate'])
    .select([
      lastDayOfAssignment.as('lastDay'),
      sql<{ id: string; number: string } | null>`(
        select json_build_object('id', id::text, 'number', number)
        from certificates where assignment_id = assignments.id
      )`.as('certificate'),
    ])
    .where('workerId', '=', caller.workerId)
    .where('endedAt', 'is', null)
    .executeTakeFirst();
  return { ...worker, stay: stay ?? null };
}
