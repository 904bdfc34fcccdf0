import { useState, type ReactElement } from 'react';
import { FilterChips, PagedList, Screen, type EmptyStateProps } from '@/components';
import { useUser } from '@/hooks';
import { t } from '@/i18n';
import { go } from '@/navigation/go';
import type { ScreenProps } from '@/navigation/params';
import { useProperties } from '../api';
import { PropertyCard } from '../components/PropertyStanding';
import { nothingWaiting } from '../components/ReviewQueue';

const QUEUES = ['review', 'licence'] as const;
export type PropertyQueue = (typeof QUEUES)[number];

const add = { label: t('properties.add'), onPress: () => go.to('AddProperty') };

function emptyState(isOwner: boolean, queue?: PropertyQueue): EmptyStateProps {
  if (queue) return nothingWaiting;
  const firstStep = isOwner && { hint: t('properties.noPropertiesHint'), action: add };
  return { icon: 'business', title: t('properties.noProperties'), ...firstStep };
}

export function PropertiesScreen({ route: { params } }: ScreenProps<'Properties'>): ReactElement {
  const isOwner = useUser().role === 'owner';
  const [queue, setQueue] = useState(params?.queue);
  const properties = useProperties({ queue });
  const counts = properties.data?.queues;
  // An owner is offered only the queues that hold something.
  const queues = QUEUES.filter((value) => !isOwner || value === queue || counts?.[value]).map(
    (value) => ({ value, label: t(`properties.queue.${value}`), count: counts?.[value] }),
  );
  return (
    <Screen
      list
      title={t(isOwner ? 'properties.mine' : 'properties.all')}
      add={isOwner ? add : undefined}
      toolbar={
        queues.length > 0 && (
          <FilterChips<PropertyQueue | undefined>
            options={[{ value: undefined, label: t('common.all') }, ...queues]}
            value={queue}
            onChange={setQueue}
          />
        )
      }
    >
      <PagedList
        query={properties}
        empty={emptyState(isOwner, queue)}
        renderItem={(property) => <PropertyCard property={property} />}
      />
    </Screen>
  );
}
