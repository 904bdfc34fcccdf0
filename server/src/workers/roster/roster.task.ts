import type { Language, MessageCode, MessageValues } from '@housing/domain';
import { serveTasks } from '../../platform/background/serveTasks';
import { readRoster, type Roster } from './readRoster';
import { readFile, readText } from './sheets';
import { Unreadable } from './unreadable';
import { writeRoster } from './writeRoster';

type Outcome = { roster: Roster } | { code: MessageCode; values: MessageValues };

async function read(source: Uint8Array | string, language: Language): Promise<Outcome> {
  try {
    const sheets =
      typeof source === 'string' ? readText(source) : await readFile(Buffer.from(source));
    return { roster: readRoster(sheets, language) };
  } catch (error) {
    if (error instanceof Unreadable) return { code: error.code, values: error.values };
    throw error;
  }
}

const tasks = { read, write: writeRoster };
export type RosterTasks = typeof tasks;

serveTasks(tasks);
