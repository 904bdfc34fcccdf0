import {
  type Id,
  type ImportedWorker,
  type ImportOptions,
  type Language,
  type MessageCode,
  type RefusedRow,
  rosterFieldSchema,
  translate,
  type WorkerFields,
} from '@housing/domain';
import { mapInSlices } from '../platform/inSlices';
import type { Roster } from './roster/readRoster';
import type { ListedWorker } from './roster/rows';
import type { StoredWorker } from './storeWorkers';

export type PlannedWorker = WorkerFields &
  Pick<ImportedWorker, 'outcome' | 'changes'> & { id: Id | null };

export interface ImportPlan {
  workers: PlannedWorker[];
  refused: RefusedRow[];
  withoutGender: number;
}

function planNew(listed: ListedWorker, options: ImportOptions): PlannedWorker | MessageCode {
  const { name, idNumber, nationality, phone, crew } = listed;
  const gender = listed.gender ?? options.gender;
  if (!name) return 'rowNameMissing';
  if (!nationality) return 'rowNationalityMissing';
  if (!gender) return 'rowGenderMissing';
  return {
    name,
    idNumber,
    nationality,
    gender,
    phone,
    crew,
    id: null,
    outcome: 'new',
    changes: [],
  };
}

function planKnown(
  listed: ListedWorker,
  stored: StoredWorker,
  { restore }: ImportOptions,
): PlannedWorker | MessageCode {
  if (stored.archived && !restore) return { ...stored, outcome: 'archived', changes: [] };
  const changes = rosterFieldSchema.options
    .filter((field) => listed[field] !== null && listed[field] !== stored[field])
    .map((field) => ({ field, from: stored[field], to: listed[field] }));
  if (stored.housed && changes.some(({ field }) => field === 'gender'))
    return 'genderFixedWhileHoused';
  const edits = Object.fromEntries(changes.map(({ field, to }) => [field, to]));
  const outcome = stored.archived ? 'restored' : changes.length > 0 ? 'changed' : 'unchanged';
  return { ...stored, ...edits, outcome, changes };
}

/** What importing would do to each row, given the workers that the company already has. */
export async function planImport(
  roster: Roster,
  known: Map<string, StoredWorker>,
  options: ImportOptions,
  language: Language,
): Promise<ImportPlan> {
  const plan: ImportPlan = { workers: [], refused: [...roster.refused], withoutGender: 0 };
  await mapInSlices(roster.accepted, ({ place, worker }) => {
    const stored = known.get(worker.idNumber);
    const planned = stored ? planKnown(worker, stored, options) : planNew(worker, options);
    if (typeof planned !== 'string') plan.workers.push(planned);
    else plan.refused.push({ ...place, message: translate(language, planned) });
    if (planned === 'rowGenderMissing') plan.withoutGender++;
  });
  plan.refused.sort((a, b) => (a.sheet ?? '').localeCompare(b.sheet ?? '') || a.row - b.row);
  return plan;
}
