import type { ReactElement } from 'react';
import { PagedList, type EmptyStateProps } from '@/components';
import { t } from '@/i18n';
import { useProperties } from '../api';
import { PropertyCard } from './PropertyStanding';

export const nothingWaiting: EmptyStateProps = {
  icon: 'checkmark-done',
  tone: 'good',
  title: t('properties.nothingWaiting'),
};

export function useWaitingReviewCount(): number | undefined {
  return useProperties({ queue: 'review' }).data?.queues.review;
}

/** New properties and renewed licences that wait for staff. */
export function ReviewQueue(): ReactElement {
  const waiting = useProperties({ queue: 'review' });
  return (
    <PagedList
      query={waiting}
      empty={nothingWaiting}
      renderItem={(property) => <PropertyCard property={property} />}
    />
  );
}
