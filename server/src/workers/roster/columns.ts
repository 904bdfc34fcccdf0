import type { RosterField } from '@housing/domain';
import { isIdNumber, isPhone, isShortenedNumber, readGender } from './cells';
import { isAboutSomethingElse, type Meaning, meaningOf, NAME_PARTS } from './headings';
import { readNationality } from './nationalities';
import type { Table } from './tables';
import { Unreadable } from './unreadable';

export interface Column {
  index: number;
  heading: string;
  meaning?: Meaning;
  /** Some of its cells that are not blank. */
  sample: string[];
}

/** For each field, the columns that hold it: the first that is not blank in a row counts. */
export type Layout = Record<RosterField, Column[]> & { nameParts: Column[] };

const SAMPLE_SIZE = 100;

function columnLetter(index: number): string {
  const letter = String.fromCharCode(65 + (index % 26));
  return index < 26 ? letter : columnLetter(Math.floor(index / 26) - 1) + letter;
}

function columnsOf({ headings, rows }: Table): Column[] {
  const samples = new Map<number, string[]>();
  for (const { cells } of rows) {
    cells.forEach((cell, index) => {
      const sample = samples.get(index) ?? [];
      if (cell && sample.length < SAMPLE_SIZE) samples.set(index, [...sample, cell]);
    });
  }
  return [...samples]
    .sort(([left], [right]) => left - right)
    .map(([index, sample]) => {
      const heading = headings[index] || columnLetter(index);
      return { index, heading, meaning: meaningOf(headings[index] ?? ''), sample };
    });
}

function shareOf({ sample }: Column, fits: (cell: string) => unknown): number {
  return sample.filter(fits).length / sample.length;
}

function looksLikeId(cell: string): boolean {
  return isIdNumber(cell) || (/^[12]\D.*9$/.test(cell) && isShortenedNumber(cell));
}

function looksLikeName(cell: string): boolean {
  return /^[\p{L}\p{M}\s.,'’-]{2,}$/u.test(cell);
}

/** An employer's number or a job title repeats down its column; IDs and names hardly do. */
function varies({ sample }: Column): boolean {
  return new Set(sample).size > sample.length / 2;
}

/** A heading decides where there is one, and the content where there is none. */
export function layoutOf(table: Table): Layout {
  const columns = columnsOf(table);
  const headed = (meaning: Meaning): Column[] =>
    columns.filter((column) => column.meaning === meaning);
  const unclaimed = new Set(
    columns.filter(({ meaning, heading }) => !meaning && !isAboutSomethingElse(heading)),
  );

  function find(meaning: Meaning, fits: (cell: string) => unknown): Column[] {
    const named = headed(meaning).sort((a, b) => shareOf(b, fits) - shareOf(a, fits));
    if (named.length > 0) return named.filter((column, rank) => !rank || shareOf(column, fits) > 0);
    const fitting = [...unclaimed].filter((column) => shareOf(column, fits) >= 0.5);
    fitting.forEach((column) => unclaimed.delete(column));
    return fitting;
  }

  function findIdNumbers(): Column[] {
    if (headed('idNumber').length > 0) return find('idNumber', looksLikeId);
    const called = headed('maybeIdNumber').filter((column) => column.sample.some(looksLikeId));
    const [first, second] =
      called.length > 0 ? called : find('idNumber', looksLikeId).filter(varies);
    if (!first) throw new Unreadable('rosterNoIdColumn');
    if (!second) return [first];
    throw new Unreadable('rosterTwoIdColumns', { first: first.heading, second: second.heading });
  }

  function findNames(): Pick<Layout, 'name' | 'nameParts'> {
    const name = headed('name');
    const parts = NAME_PARTS.flatMap((part) => headed(part).slice(0, 1));
    if (headed('firstName').length > 0) return { name, nameParts: parts };
    // "Name" beside "Surname" is the given name alone.
    const isGivenName = name[0] && shareOf(name[0], (cell) => cell.includes(' ')) < 0.5;
    if (isGivenName && headed('lastName').length > 0) {
      return { name: [], nameParts: [...name.slice(0, 1), ...parts] };
    }
    if (name.length > 0) return { name, nameParts: [] };
    const wordy = find('name', looksLikeName).filter(varies);
    const full = wordy.filter((column) => shareOf(column, (cell) => cell.includes(' ')) > 0.5);
    const candidates = wordy.length > 1 ? full : wordy;
    if (candidates.length !== 1) throw new Unreadable('rosterNoNameColumn');
    return { name: candidates, nameParts: [] };
  }

  return {
    idNumber: findIdNumbers(),
    phone: find('phone', isPhone),
    gender: find('gender', readGender).slice(0, 1),
    nationality: find('nationality', readNationality).slice(0, 1),
    crew: headed('crew').slice(0, 1),
    ...findNames(),
  };
}
