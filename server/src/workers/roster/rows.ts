import {
  checkInput,
  crewField,
  idNumberField,
  type Language,
  type MessageCode,
  phoneField,
  translate,
  type WorkerFields,
  workerNameField,
} from '@housing/domain';
import type { z } from 'zod';
import { hasDigits, isShortenedNumber, numberText, phoneText, readGender } from './cells';
import type { Column, Layout } from './columns';
import { readNationality } from './nationalities';
import { remembered } from './remembered';

/** What a list says of one worker. Null is a blank cell, which never overwrites anything. */
export type ListedWorker = { [Field in keyof WorkerFields]: WorkerFields[Field] | null } & {
  idNumber: string;
};

type RowReading = { name: string } & ({ worker: ListedWorker } | { message: string });

/** A cell's value, or what is wrong with it. */
type Reading<Value> = { value: Value; fault?: undefined } | { value: null; fault: string };

const MAX_QUOTED_LENGTH = 40;

function filled(cells: string[], columns: Column[]): string[] {
  return columns.flatMap(({ index }) => cells[index] || []);
}

type CellReaders = {
  [Field in keyof WorkerFields]: (cell: string) => Reading<WorkerFields[Field]>;
};

function cellReaders(language: Language): CellReaders {
  function wrong(code: MessageCode, cell: string, problem = ''): Reading<never> {
    const values = { value: cell.slice(0, MAX_QUOTED_LENGTH), problem };
    return { value: null, fault: translate(language, code, values) };
  }
  function checked(field: z.ZodType<string>, cell: string, text = cell): Reading<string> {
    const { value, fields } = checkInput(field, text, language);
    if (!fields) return { value };
    return wrong(
      isShortenedNumber(cell) ? 'rowNumberShortened' : 'rowCellInvalid',
      cell,
      fields[''],
    );
  }
  function known<Value>(value: Value | undefined, code: MessageCode, cell: string): Reading<Value> {
    return value ? { value } : wrong(code, cell);
  }
  return {
    name: (cell) => checked(workerNameField, cell),
    idNumber: (cell) =>
      cell ? checked(idNumberField, cell, numberText(cell)) : wrong('rowIdMissing', cell),
    nationality: remembered((cell) => known(readNationality(cell), 'rowNationalityUnknown', cell)),
    gender: remembered((cell) => known(readGender(cell), 'rowGenderUnknown', cell)),
    phone: (cell) => checked(phoneField, cell, phoneText(cell)),
    crew: remembered((cell) => checked(crewField, cell)),
  };
}

/** Reads a table's rows, each with every fault in it. A row about nobody gives nothing. */
export function rowReader(
  layout: Layout,
  language: Language,
): (cells: string[]) => RowReading | null {
  const readers = cellReaders(language);
  return (cells) => {
    const cellOf = (field: keyof WorkerFields): string => filled(cells, layout[field])[0] ?? '';
    const name = cellOf('name') || filled(cells, layout.nameParts).join(' ');
    // Such as the second line of a merged heading: "Number", "Expiry".
    if (!name && !hasDigits(cellOf('idNumber') + cellOf('phone'))) return null;

    const faults: string[] = [];
    function read<Field extends keyof WorkerFields>(
      field: Field,
      cell = cellOf(field),
    ): WorkerFields[Field] | null {
      if (!cell && field !== 'idNumber') return null;
      const { value, fault } = readers[field](cell);
      if (fault) faults.push(fault);
      return value;
    }
    const idNumber = read('idNumber');
    const details = {
      name: read('name', name),
      nationality: read('nationality'),
      gender: read('gender'),
      phone: read('phone'),
      crew: read('crew'),
    };
    const shownName = name.slice(0, MAX_QUOTED_LENGTH);
    if (idNumber === null || faults.length > 0)
      return { name: shownName, message: faults.join(' ') };
    return { name: shownName, worker: { idNumber, ...details } };
  };
}
