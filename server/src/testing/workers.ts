import type { Id, WorkerFields } from '@housing/domain';
import type { Work } from '../platform/context';
import { generatePeople } from '../sample/people';
import { insertWorkers } from '../workers/storeWorkers';

let peopleMade = 0;

/** Adds generated workers, men unless `fields` says otherwise, and gives their ids in order. */
export function addWorkers(
  server: { work: () => Work },
  company: { caller: { companyId: Id } },
  count: number,
  fields: Partial<WorkerFields> = {},
): Promise<Id[]> {
  const people = generatePeople(count, { gender: fields.gender, seed: peopleMade }).map(
    (person) => ({ ...person, idNumber: String(2_000_000_000 + ++peopleMade), ...fields }),
  );
  return insertWorkers(server.work(), company.caller.companyId, people);
}
