import { type CheckEvent, dayOf, type Language, timeOf, translate } from '@housing/domain';
import { serveTasks } from '../../platform/background/serveTasks';
import { type SheetColumn, writeWorkbook } from '../../platform/writeWorkbook';

const CHECK_OUT_LABELS = {
  desk: 'eventOut',
  contractEnd: 'eventOutByContractEnd',
  bedChange: 'eventOutByBedChange',
} as const;

const COLUMNS: SheetColumn<CheckEvent>[] = [
  { heading: 'eventColumnDate', width: 12, cell: ({ at }) => dayOf(at) },
  { heading: 'eventColumnTime', width: 16, cell: ({ at }) => timeOf(at) },
  {
    heading: 'eventColumnType',
    width: 28,
    cell: ({ type, source }, language) =>
      translate(language, type === 'in' ? 'eventIn' : CHECK_OUT_LABELS[source]),
  },
  { heading: 'workerColumnName', width: 32, cell: ({ workerName }) => workerName },
  { heading: 'eventColumnIdEnding', width: 18, cell: ({ idLastFour }) => idLastFour },
  { heading: 'workerColumnCrew', width: 18, cell: ({ crew }) => crew },
  { heading: 'eventColumnCompany', width: 28, cell: ({ companyName }) => companyName },
  { heading: 'workerColumnProperty', width: 28, cell: ({ propertyName }) => propertyName },
];

const tasks = {
  write: (events: CheckEvent[], language: Language) =>
    writeWorkbook('eventsSheet', COLUMNS, events, language),
};
export type EventTasks = typeof tasks;

serveTasks(tasks);
