import { isolateCode, type Day, type Price, type PropertyDescription } from '@housing/domain';
import type { ReactElement } from 'react';
import {
  ActionRow,
  Card,
  Fact,
  FactRow,
  Grid,
  Note,
  Rows,
  Section,
  type ButtonProps,
} from '@/components';
import { useUser } from '@/hooks';
import { format, t } from '@/i18n';
import { openMap } from '@/services/openMap';
import { useRemovePrice } from '../api';
import { PinMap } from './PinMap';
import { PriceLines } from './PriceLines';

interface SectionsProps {
  property: PropertyDescription & { price: Price | null };
}

function PriceSection({ property }: SectionsProps): ReactElement | null {
  const { id, price, comingPrices } = property;
  const isStaff = useUser().role === 'staff';
  const removal = useRemovePrice();
  const removing = (effectiveFrom: Day): ButtonProps => ({
    kind: 'outline',
    label: t('common.remove'),
    busy: removal.isSending,
    onPress: () => void removal.run({ id, effectiveFrom }),
  });
  if (!price && comingPrices.length === 0) return null;
  return (
    <Section title={t('properties.price')}>
      {price && (
        <Card rows>
          <PriceLines price={price} />
        </Card>
      )}
      <Fact icon="checkmark-circle" ink="good" text={t('properties.nothingElse')} />
      {comingPrices.map(({ effectiveFrom: day, perBedHalalas }) => (
        <Note
          key={day}
          message={t('properties.comingPrice', { day, price: perBedHalalas })}
          action={isStaff ? removing(day) : undefined}
        />
      ))}
    </Section>
  );
}

function LocationSection({ property: { lat, lon, address, name } }: SectionsProps): ReactElement {
  return (
    <Section title={t('properties.location')}>
      <PinMap key={`${lat},${lon}`} pin={{ lat, lon }} label={address} />
      <Card rows>
        <ActionRow
          icon="location"
          title={address}
          hint={t('properties.openMap')}
          onPress={() => openMap({ lat, lon }, name)}
        />
      </Card>
    </Section>
  );
}

/** What companies, the owner and staff all read about a property. */
export function PropertySections({ property }: SectionsProps): ReactElement {
  return (
    <>
      <PriceSection property={property} />
      {property.amenities.length > 0 && (
        <Section title={t('properties.amenities')}>
          <Card>
            <Grid columns={2}>
              {property.amenities.map((amenity) => (
                <Fact
                  key={amenity}
                  icon="checkmark"
                  ink="main"
                  text={t(`properties.amenity.${amenity}`)}
                />
              ))}
            </Grid>
          </Card>
        </Section>
      )}
      <Section
        title={t('properties.rooms')}
        aside={t(`common.housingFor.${property.genderDesignation}`)}
      >
        <Card rows>
          <Rows>
            {property.roomSizes.map(({ bedsPerRoom, roomCount, freeBeds }) => (
              <FactRow
                key={bedsPerRoom}
                icon="bed-outline"
                label={t('properties.roomSize', {
                  rooms: t('common.rooms', { count: roomCount }),
                  beds: t('common.beds', { count: bedsPerRoom }),
                })}
                value={t('properties.freeCount', { number: format.number(freeBeds) })}
              />
            ))}
          </Rows>
        </Card>
      </Section>
      <Section title={t('properties.licence')}>
        <Card rows>
          <Rows>
            <FactRow label={t('properties.licenceNo')} value={isolateCode(property.licenceNo)} />
            <FactRow
              label={t('properties.licenceExpiry')}
              value={format.day(property.licenceExpiry)}
            />
          </Rows>
        </Card>
      </Section>
      <LocationSection property={property} />
    </>
  );
}
