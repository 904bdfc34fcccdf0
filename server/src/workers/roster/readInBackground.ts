import type { Language } from '@housing/domain';
import { backgroundTasks, TaskStopped } from '../../platform/background/backgroundTasks';
import { Refusal, refuse } from '../../platform/refusal';
import type { Roster } from './readRoster';
import type { RosterTasks } from './roster.task';

export const rosterTasks = backgroundTasks<RosterTasks>({
  entry: new URL('./roster.task', import.meta.url),
  maxMegabytes: 450,
  maxSeconds: 15,
});

/** A file's bytes or pasted text, read where a hostile workbook cannot hurt the server. */
export async function readInBackground(
  source: Uint8Array | string,
  language: Language,
): Promise<Roster> {
  const field = typeof source === 'string' ? 'text' : 'file';
  const outcome = await rosterTasks.run('read', source, language).catch((error: unknown) => {
    if (!(error instanceof TaskStopped)) throw error;
    throw error.reason === 'queueFull'
      ? new Refusal(429, 'rosterReaderBusy')
      : refuse('rosterTooHeavy', { field });
  });
  if ('roster' in outcome) return outcome.roster;
  throw refuse(outcome.code, { field, values: outcome.values });
}
