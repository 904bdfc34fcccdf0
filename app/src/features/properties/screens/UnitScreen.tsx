import type { Unit } from '@housing/domain';
import type { ReactElement } from 'react';
import { Button, Card, Figures, QueryView, Screen } from '@/components';
import { useUser } from '@/hooks';
import { t } from '@/i18n';
import { go } from '@/navigation/go';
import type { ScreenProps } from '@/navigation/params';
import { useUnit } from '../api';
import { PhotoStrip } from '../components/PhotoStrip';
import { PropertySections } from '../components/PropertySections';
import { ratingText, whereText } from '../components/propertyTexts';
import { RatingsSection } from '../components/RatingsSection';

function whyNotBookable({ status, freeBeds }: Unit): string | undefined {
  if (status !== 'live') return t('properties.notBookable');
  return freeBeds === 0 ? t('properties.full') : undefined;
}

export function UnitScreen({ route: { params } }: ScreenProps<'Unit'>): ReactElement {
  const { id } = params;
  const query = useUnit({ id });
  const isCompany = useUser().role === 'company';
  return (
    <Screen
      title={query.data?.name ?? t('properties.unit')}
      subtitle={query.data && whereText(query.data)}
      onRefresh={query.refetch}
      footer={
        isCompany &&
        query.data && (
          <Button
            label={t('contracts.bookBeds')}
            blockedBecause={whyNotBookable(query.data)}
            onPress={() => go.to('BookBeds', params)}
          />
        )
      }
    >
      <QueryView query={query}>
        {(unit) => (
          <>
            <PhotoStrip photoIds={unit.photoIds} />
            <Card>
              <Figures
                figures={[
                  { label: t('properties.freeBeds'), value: unit.freeBeds, ink: 'good' },
                  { label: t('properties.beds'), value: unit.bedCount },
                  {
                    label: t('properties.rooms'),
                    value: unit.roomSizes.reduce((sum, size) => sum + size.roomCount, 0),
                  },
                ]}
              />
            </Card>
            <PropertySections property={unit} />
            <RatingsSection id={id} summary={ratingText(unit.rating)} />
          </>
        )}
      </QueryView>
    </Screen>
  );
}
