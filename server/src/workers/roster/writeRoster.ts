import {
  type Language,
  type MessageCode,
  nationalityName,
  translate,
  type WorkerDetail,
  type WorkerStatus,
} from '@housing/domain';
import { type SheetColumn, writeWorkbook } from '../../platform/writeWorkbook';

type Worker = Omit<WorkerDetail, 'companyId' | 'history'>;

const STATUS_LABELS: Record<WorkerStatus, MessageCode> = {
  noBed: 'workerStatusNoBed',
  notArrived: 'workerStatusNotArrived',
  in: 'workerStatusIn',
  onLeave: 'workerStatusOnLeave',
  left: 'workerStatusLeft',
};

const COLUMNS: SheetColumn<Worker>[] = [
  { heading: 'workerColumnName', width: 32, cell: ({ name }) => name },
  { heading: 'workerColumnIdNumber', width: 20, cell: ({ idNumber }) => idNumber },
  {
    heading: 'workerColumnNationality',
    width: 16,
    cell: ({ nationality }, language) => nationalityName(nationality, language),
  },
  { heading: 'workerColumnPhone', width: 14, cell: ({ phone }) => phone?.replace('+966', '0') },
  {
    heading: 'workerColumnGender',
    width: 9,
    cell: ({ gender }, language) =>
      translate(language, gender === 'male' ? 'workerMale' : 'workerFemale'),
  },
  { heading: 'workerColumnCrew', width: 18, cell: ({ crew }) => crew },
  { heading: 'workerColumnProperty', width: 28, cell: ({ bed }) => bed?.propertyName },
  { heading: 'workerColumnRoom', width: 10, cell: ({ bed }) => bed?.roomLabel },
  { heading: 'workerColumnBed', width: 10, cell: ({ bed }) => bed?.bedLabel },
  {
    heading: 'workerColumnStatus',
    width: 16,
    cell: ({ status }, language) => translate(language, STATUS_LABELS[status]),
  },
];

export function writeRoster(workers: Worker[], language: Language): Promise<Uint8Array> {
  return writeWorkbook('workersSheet', COLUMNS, workers, language);
}
