import type { Dashboard } from '@housing/domain';
import type { ReactElement } from 'react';
import { ListCard, ProgressBar, Section } from '@/components';
import { format, t } from '@/i18n';
import { go } from '@/navigation/go';

function PropertyRow({ property }: { property: Dashboard['properties'][number] }): ReactElement {
  const { id, name, city, bookedBeds, occupiedBeds, freeBeds, heldBeds } = property;
  const isBooked = bookedBeds > 0;
  const checkedIn = { occupied: format.number(occupiedBeds), booked: format.number(bookedBeds) };
  return (
    <ListCard
      icon="business"
      title={name}
      subtitle={t(`common.city.${city}`)}
      pill={
        isBooked
          ? { label: `${property.occupancyPercent}%`, tone: 'brand', icon: 'pulse' }
          : undefined
      }
      facts={[
        isBooked && { icon: 'people-outline', text: t('dashboard.checkedIn', checkedIn) },
        freeBeds > 0 && {
          icon: 'bed-outline',
          text: t('housing.freeCount', { count: freeBeds }),
        },
        heldBeds > 0 && {
          icon: 'hourglass-outline',
          ink: 'caution',
          text: t('dashboard.held', { beds: t('common.beds', { count: heldBeds }) }),
        },
      ]}
      onPress={() => go.to('BedMap', { propertyId: id })}
    >
      {isBooked && (
        <ProgressBar fraction={occupiedBeds / bookedBeds} label={t('dashboard.occupancy')} />
      )}
    </ListCard>
  );
}

export function PropertyRows({ properties }: Pick<Dashboard, 'properties'>): ReactElement {
  return (
    <Section title={t('dashboard.properties')}>
      {properties.map((property) => (
        <PropertyRow key={property.id} property={property} />
      ))}
    </Section>
  );
}
