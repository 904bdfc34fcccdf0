import {
  type Gender,
  isolateCode,
  nationalityName,
  type RosterField,
  type WorkerRow,
  type WorkerStatus,
} from '@housing/domain';
import type { PillProps } from '@/components';
import { language, t } from '@/i18n';
import type { Tone } from '@/theme';

const STATUS_TONES: Record<WorkerStatus, Tone> = {
  noBed: 'caution',
  notArrived: 'brand',
  in: 'good',
  onLeave: 'violet',
  left: 'neutral',
};

export function statusPill(status: WorkerStatus): PillProps {
  return { label: t(`workers.status.${status}`), tone: STATUS_TONES[status] };
}

export function placeText({ roomLabel, bedLabel }: NonNullable<WorkerRow['bed']>): string {
  return t('workers.place', { room: roomLabel, bed: bedLabel });
}

/** One of a worker's stored values, as people read it. */
export function fieldText(field: RosterField, value: string | null): string {
  if (value === null) return t('workers.none');
  if (field === 'nationality') return nationalityName(value, language);
  if (field === 'gender') return t(`common.${value as Gender}`);
  return field === 'phone' || field === 'idNumber' ? isolateCode(value) : value;
}
