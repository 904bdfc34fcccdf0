import { HOURS_TO_FIX, minutesBetween, type Instant } from '@housing/domain';
import type { ReactElement } from 'react';
import { ProgressBar, StatusPill, type PillProps } from '@/components';
import { useNow } from '@/hooks';
import { t } from '@/i18n';

const MINUTES_TO_FIX = HOURS_TO_FIX * 60;
const URGENT_MINUTES = 4 * 60;

export interface Deadline {
  dueAt: Instant;
  resolvedAt?: Instant | null;
}

function minutesLeft(dueAt: Instant, now: Instant): number {
  return Math.min(Math.ceil(minutesBetween(now, dueAt)), MINUTES_TO_FIX);
}

function overdueBy(hours: number): string {
  if (hours === 0) return t('maintenance.status.overdue');
  if (hours < 48) return t('maintenance.overdueHours', { hours });
  return t('maintenance.overdueDays', { count: Math.floor(hours / 24) });
}

function describe({ dueAt, resolvedAt }: Deadline, now: Instant): PillProps {
  if (resolvedAt) {
    return resolvedAt < dueAt
      ? { label: t('maintenance.fixedInTime'), tone: 'good', icon: 'checkmark' }
      : { label: t('maintenance.fixedLate'), tone: 'neutral', icon: 'time' };
  }
  const left = minutesLeft(dueAt, now);
  if (left <= 0) return { label: overdueBy(Math.floor(-left / 60)), tone: 'bad', icon: 'alarm' };
  const time = t('maintenance.duration', { hours: Math.floor(left / 60), minutes: left % 60 });
  const tone = left <= URGENT_MINUTES ? 'caution' : 'info';
  return { label: t('maintenance.timeLeft', { time }), tone, icon: 'time' };
}

export function Countdown(deadline: Deadline): ReactElement {
  return <StatusPill {...describe(deadline, useNow())} />;
}

/** How much of the 24 hours has passed. */
export function CountdownBar({ dueAt }: Deadline): ReactElement {
  const now = useNow();
  const { label, tone } = describe({ dueAt }, now);
  const fraction = 1 - minutesLeft(dueAt, now) / MINUTES_TO_FIX;
  return <ProgressBar fraction={fraction} label={label} tone={tone} />;
}
