import { useState, type ReactElement } from 'react';
import { FilterChips, Screen } from '@/components';
import { BookingQueue, useWaitingBookingCount } from '@/features/contracts/components/BookingQueue';
import { JobQueue, useJobCount } from '@/features/maintenance/components/JobList';
import { useNoticesAction } from '@/features/notices/useNoticesAction';
import { ReviewQueue, useWaitingReviewCount } from '@/features/properties/components/ReviewQueue';
import { useUser } from '@/hooks';
import { t } from '@/i18n';

const QUEUES = { bookings: BookingQueue, jobs: JobQueue, reviews: ReviewQueue };

export function ConsoleScreen(): ReactElement {
  const [shown, setShown] = useState<keyof typeof QUEUES>('bookings');
  const Queue = QUEUES[shown];
  const options = [
    { value: 'bookings', label: t('menu.Bookings'), count: useWaitingBookingCount() },
    { value: 'jobs', label: t('menu.Jobs'), count: useJobCount() },
    { value: 'reviews', label: t('properties.all'), count: useWaitingReviewCount() },
  ] as const;
  return (
    <Screen
      list
      title={t('menu.Console')}
      subtitle={t('contracts.consoleHint')}
      greeting={useUser().name}
      actions={[useNoticesAction()]}
      toolbar={<FilterChips options={options} value={shown} onChange={setShown} />}
    >
      <Queue />
    </Screen>
  );
}
