import type { RosterField } from '@housing/domain';
import { isIdNumber, isPhone, isShortenedNumber, readGender } from './cells';
import { isAboutSomethingElse, type Meaning, meaningOf, NAME_PARTS } from './headings';
import { readNationality } from './nationalities';
import type { Table } from './tables';
import { Unreadable } from './unreadable';

export interface Column {
  index: number;
  heading: string;
  hasHeading: boolean;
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
      const written = headings[index] ?? '';
      const heading = written || columnLetter(index);
      return { index, heading, hasHeading: written !== '', meaning: meaningOf(written), sample };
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

function isOneWord(column: Column): boolean {
  return shareOf(column, (cell) => cell.includes(' ')) < 0.5;
}

/** The same heading over different numbers starts a second list, which would go unread. */
function refuseListsSideBySide(idColumns: Column[]): void {
  const [first, ...others] = idColumns;
  const twin = others
    .filter(varies)
    .find(
      ({ heading, sample }) =>
        heading === first?.heading && sample.some((cell) => !first.sample.includes(cell)),
    );
  if (twin) throw new Unreadable('rosterSideBySide', { heading: twin.heading });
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
    refuseListsSideBySide(headed('idNumber'));
    if (headed('idNumber').length > 0) return find('idNumber', looksLikeId);
    const called = headed('maybeIdNumber').filter((column) => column.sample.some(looksLikeId));
    const [first, second] =
      called.length > 0 ? called : find('idNumber', looksLikeId).filter(varies);
    if (!first) throw new Unreadable('rosterNoIdColumn');
    if (!second) return [first];
    throw new Unreadable('rosterTwoIdColumns', { first: first.heading, second: second.heading });
  }

  function mergedAfter({ index }: Column): Column[] {
    const next = [...unclaimed].find((column) => column.index === index + 1);
    if (!next || next.hasHeading || shareOf(next, looksLikeName) < 0.5) return [];
    return [next, ...mergedAfter(next)];
  }

  function findNames(): Pick<Layout, 'name' | 'nameParts'> {
    const name = headed('name');
    const parts = NAME_PARTS.flatMap((part) => headed(part).slice(0, 1));
    if (headed('firstName').length > 0) return { name, nameParts: parts };
    // "Name" holds the given name alone beside "Surname", or where it is merged over the parts.
    const [given] = name;
    const rest = given && (headed('lastName').length > 0 ? parts : mergedAfter(given));
    if (given && rest?.length && isOneWord(given)) return { name: [], nameParts: [given, ...rest] };
    if (name.length > 0) return { name, nameParts: [] };
    const wordy = find('name', looksLikeName).filter(varies);
    const full = wordy.filter((column) => !isOneWord(column));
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
