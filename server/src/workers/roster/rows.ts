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
import { isShortenedNumber, numberText, phoneText, readGender } from './cells';
import type { Column, Layout } from './columns';
import { readNationality } from './nationalities';

/** What a list says of one worker. Null is a blank cell, which never overwrites anything. */
export type ListedWorker = { [Field in keyof WorkerFields]: WorkerFields[Field] | null } & {
  idNumber: string;
};

export type RowReading = { name: string } & ({ worker: ListedWorker } | { message: string });

const MAX_QUOTED_LENGTH = 40;

/** Reads one row, with every fault in it. Gives nothing for a row that is about nobody. */
export function readRow(cells: string[], layout: Layout, language: Language): RowReading | null {
  const faults: string[] = [];
  const filled = (columns: Column[]): string[] =>
    columns.flatMap(({ index }) => cells[index] || []);

  function fault(code: MessageCode, cell: string, problem = ''): null {
    faults.push(translate(language, code, { value: cell.slice(0, MAX_QUOTED_LENGTH), problem }));
    return null;
  }

  function checked(
    field: z.ZodType<string>,
    cell?: string,
    tidy?: typeof numberText,
  ): string | null {
    if (!cell) return null;
    if (tidy && isShortenedNumber(cell)) return fault('rowNumberShortened', cell);
    const { value, fields } = checkInput(field, tidy?.(cell) ?? cell, language);
    return fields ? fault('rowCellInvalid', cell, fields['']) : value;
  }

  const name = filled(layout.name)[0] ?? filled(layout.nameParts).join(' ');
  const [idCell] = filled(layout.idNumber);
  const [nationality] = filled(layout.nationality);
  const [gender] = filled(layout.gender);
  const [phone] = filled(layout.phone);
  if (!name && !idCell && !phone) return null;

  const idNumber = idCell ? checked(idNumberField, idCell, numberText) : fault('rowIdMissing', '');
  const details = {
    name: checked(workerNameField, name),
    nationality: nationality
      ? (readNationality(nationality) ?? fault('rowNationalityUnknown', nationality))
      : null,
    gender: gender ? (readGender(gender) ?? fault('rowGenderUnknown', gender)) : null,
    phone: checked(phoneField, phone, phoneText),
    crew: checked(crewField, filled(layout.crew)[0]),
  };
  const shownName = name.slice(0, MAX_QUOTED_LENGTH);
  if (idNumber === null || faults.length > 0) return { name: shownName, message: faults.join(' ') };
  return { name: shownName, worker: { idNumber, ...details } };
}
