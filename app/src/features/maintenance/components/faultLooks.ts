import { isolateName, type FaultCategory, type RequestStatus } from '@housing/domain';
import type { IconName, PillProps } from '@/components';
import { t } from '@/i18n';
import { go } from '@/navigation/go';
import type { Tone } from '@/theme';

export const categoryLooks: Record<FaultCategory, { icon: IconName; tone: Tone }> = {
  plumbing: { icon: 'water', tone: 'brand' },
  electrical: { icon: 'flash', tone: 'caution' },
  ac: { icon: 'snow', tone: 'info' },
  pest: { icon: 'bug', tone: 'good' },
  furniture: { icon: 'bed', tone: 'violet' },
  other: { icon: 'construct', tone: 'neutral' },
};

const statusTones: Record<RequestStatus, Tone> = {
  open: 'caution',
  assigned: 'indigo',
  in_progress: 'brand',
  resolved: 'good',
  closed: 'neutral',
};

export function statusPill(status: RequestStatus): PillProps {
  return { label: t(`maintenance.status.${status}`), tone: statusTones[status] };
}

export function roomName(label: string | null): string {
  return label === null ? t('maintenance.sharedArea') : t('maintenance.inRoom', { label });
}

export function placeName(place: { roomLabel: string | null; propertyName: string }): string {
  return `${roomName(place.roomLabel)} · ${isolateName(place.propertyName)}`;
}

export const reportAction = { label: t('maintenance.report'), onPress: () => go.to('NewRequest') };
