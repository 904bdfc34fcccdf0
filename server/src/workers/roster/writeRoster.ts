import {
  type Language,
  type MessageCode,
  nationalityName,
  translate,
  type WorkerDetail,
  type WorkerStatus,
} from '@housing/domain';
import writeXlsxFile from 'write-excel-file/node';

type Worker = Omit<WorkerDetail, 'companyId' | 'history'>;

const STATUS_LABELS: Record<WorkerStatus, MessageCode> = {
  noBed: 'workerStatusNoBed',
  notArrived: 'workerStatusNotArrived',
  in: 'workerStatusIn',
  onLeave: 'workerStatusOnLeave',
  left: 'workerStatusLeft',
};

const COLUMNS: {
  heading: MessageCode;
  width: number;
  cell: (worker: Worker, language: Language) => string | null | undefined;
}[] = [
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

/** Every cell is text, so no number loses digits and nothing typed becomes a formula. */
export function writeRoster(workers: Worker[], language: Language): Promise<Uint8Array> {
  const headings = COLUMNS.map(({ heading }) => ({
    value: translate(language, heading),
    fontWeight: 'bold' as const,
  }));
  const rows = workers.map((worker) =>
    COLUMNS.map(({ cell }) => ({
      value: cell(worker, language) ?? undefined,
      type: String,
      format: '@',
    })),
  );
  return writeXlsxFile([headings, ...rows], {
    sheet: translate(language, 'workersSheet'),
    columns: COLUMNS.map(({ width }) => ({ width })),
    stickyRowsCount: 1,
    rightToLeft: language === 'ar',
  }).toBuffer();
}
