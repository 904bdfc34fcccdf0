import { isolateName, type FaultCategory, type RequestStatus } from '@housing/domain';
import type { IconName, PillProps } from '@/components';
import { t } from '@/i18n';
import { go } from '@/navigation/go';
import type { Tone } from '@/theme';

export interface Look {
  icon: IconName;
  tone: Tone;
}

export const categoryLooks: Record<FaultCategory, Look> = {
  plumbing: { icon: 'water', tone: 'brand' },
  electrical: { icon: 'flash', tone: 'caution' },
  ac: { icon: 'snow', tone: 'info' },
  pest: { icon: 'bug', tone: 'good' },
  furniture: { icon: 'bed', tone: 'violet' },
  other: { icon: 'construct', tone: 'neutral' },
};

/** Each has its own picture, for those who do not read the word. */
export const statusLooks: Record<RequestStatus, Look> = {
  open: { icon: 'flag', tone: 'caution' },
  assigned: { icon: 'person', tone: 'indigo' },
  in_progress: { icon: 'construct', tone: 'brand' },
  resolved: { icon: 'checkmark', tone: 'good' },
  closed: { icon: 'lock-closed', tone: 'neutral' },
};

export function statusPill(status: RequestStatus): PillProps {
  return { ...statusLooks[status], label: t(`maintenance.status.${status}`) };
}

export function roomName(label: string | null): string {
  return label === null ? t('maintenance.sharedArea') : t('maintenance.inRoom', { label });
}

export function faultName(fault: { category: FaultCategory; roomLabel: string | null }): string {
  return `${t(`maintenance.category.${fault.category}`)} · ${roomName(fault.roomLabel)}`;
}

export function placeName(place: { roomLabel: string | null; propertyName: string }): string {
  return `${roomName(place.roomLabel)} · ${isolateName(place.propertyName)}`;
}

export const reportAction = { label: t('maintenance.report'), onPress: () => go.to('NewRequest') };
