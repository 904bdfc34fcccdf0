import type { ReactElement } from 'react';
import { PagedList, Shortcut, type EmptyStateProps } from '@/components';
import { t } from '@/i18n';
import { go } from '@/navigation/go';
import { useProperties } from '../api';
import { PropertyCard } from './PropertyStanding';

export const nothingWaiting: EmptyStateProps = {
  icon: 'checkmark-done',
  tone: 'good',
  title: t('properties.nothingWaiting'),
};

export function useWaitingReviewCount(): number | undefined {
  return useProperties({ queue: 'review' }, { pollSeconds: 30 }).data?.queues.review;
}

/** Leads to the properties whose licence has expired or soon will. */
function LicencesDue({ count }: { count: number }): ReactElement {
  return (
    <Shortcut
      icon="warning"
      tone="caution"
      title={t('properties.licencesDue', { count })}
      onPress={() => go.to('Properties', { queue: 'licence' })}
    />
  );
}

/** New properties and renewed licences that wait for staff. */
export function ReviewQueue(): ReactElement {
  const waiting = useProperties({ queue: 'review' });
  const due = waiting.data?.queues.licence ?? 0;
  return (
    <PagedList
      query={waiting}
      empty={nothingWaiting}
      header={due > 0 ? <LicencesDue count={due} /> : undefined}
      renderItem={(property) => <PropertyCard property={property} />}
    />
  );
}
