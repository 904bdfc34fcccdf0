import {
  AUTOMATIC_REJECTIONS,
  endsSoon,
  type ContractRow,
  type ContractStatus,
  type Day,
} from '@housing/domain';
import type { PillProps } from '@/components';
import { format, t } from '@/i18n';
import type { Tone } from '@/theme';

const statusTones: Record<ContractStatus, Tone> = {
  requested: 'info',
  active: 'good',
  ending: 'caution',
  ended: 'neutral',
  rejected: 'bad',
  cancelled: 'neutral',
};

export function statusPill({ status, hasStarted, startDate }: ContractRow): PillProps {
  const label =
    status === 'active' && !hasStarted
      ? t('contracts.starts', { date: format.day(startDate, 'd MMM') })
      : t(`contracts.status.${status}`);
  return { label, tone: statusTones[status] };
}

export function isCurrent({ status }: ContractRow): boolean {
  return status === 'active' || status === 'ending';
}

/** Nothing renews by itself, so an active contract near its end needs a decision. */
export function needsRenewal({ status, lastDay }: ContractRow, today: Day): boolean {
  return status === 'active' && endsSoon(today, lastDay);
}

export function placeText(place: Pick<ContractRow, 'city' | 'genderDesignation'>): string {
  return `${t(`common.city.${place.city}`)} · ${t(`common.housingFor.${place.genderDesignation}`)}`;
}

export function periodText(from: Day, to: Day): string {
  return t('contracts.period', { from, to });
}

export function rejectionText(reason: string): string {
  const automatic = AUTOMATIC_REJECTIONS.find((code) => code === reason);
  return automatic ? t(`contracts.rejection.${automatic}`) : reason;
}
