import type { ComponentType } from 'react';
import type { IconName } from '@/components';
import { BookingQueue, useWaitingBookingCount } from '@/features/contracts/components/BookingQueue';
import { JobQueue, useJobCount } from '@/features/maintenance/components/JobList';
import { ReviewQueue, useWaitingReviewCount } from '@/features/properties/components/ReviewQueue';
import { t } from '@/i18n';

export interface Queue {
  label: string;
  icon: IconName;
  useCount: () => number | undefined;
  /** A `PagedList` of what waits. */
  List: ComponentType;
}

/** The console's tabs. It opens on the first. */
export const queues: [Queue, ...Queue[]] = [
  {
    label: t('menu.Bookings'),
    icon: 'calendar',
    useCount: useWaitingBookingCount,
    List: BookingQueue,
  },
  { label: t('maintenance.title'), icon: 'construct', useCount: useJobCount, List: JobQueue },
  {
    label: t('properties.all'),
    icon: 'business',
    useCount: useWaitingReviewCount,
    List: ReviewQueue,
  },
];
