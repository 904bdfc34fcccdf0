import type { UnitFilter, UnitRow } from '@housing/domain';
import { useState, type ReactElement } from 'react';
import {
  IconButton,
  noMatches,
  Note,
  PagedList,
  Row,
  Screen,
  Text,
  type EmptyStateProps,
} from '@/components';
import { t } from '@/i18n';
import { go } from '@/navigation/go';
import { useUnits } from '../api';
import { UnitCard } from '../components/UnitCard';
import { UnitFilterSheet } from '../components/UnitFilterSheet';

function describeFilter({ city, beds, gender, maxPriceHalalas: price }: UnitFilter): string[] {
  return [
    city && t(`common.city.${city}`),
    beds && t('common.beds', { count: beds }),
    gender && t(`common.housingFor.${gender}`),
    price && t('properties.upTo', { price }),
  ].filter((part) => typeof part === 'string');
}

function openUnit({ id, freeBeds }: UnitRow, { beds }: UnitFilter): void {
  go.to('Unit', beds ? { id, bedCount: Math.min(beds, freeBeds) } : { id });
}

export function BrowseScreen(): ReactElement {
  const [filter, setFilter] = useState<UnitFilter>({});
  const [isFiltering, setIsFiltering] = useState(false);
  const units = useUnits(filter);
  const chosen = describeFilter(filter);
  const empty: EmptyStateProps =
    chosen.length > 0
      ? { ...noMatches(() => setFilter({})), hint: t('properties.noUnitsMatchHint') }
      : { icon: 'business', title: t('properties.noUnits'), hint: t('properties.noUnitsHint') };
  return (
    <Screen
      list
      title={t('properties.browse')}
      toolbar={
        <Row>
          <Text variant="label" ink="second" grow>
            {chosen.join(' · ') || t('properties.browseHint')}
          </Text>
          <IconButton
            icon="options-outline"
            kind={chosen.length > 0 ? 'primary' : 'tonal'}
            label={t('common.filters')}
            count={chosen.length}
            onPress={() => setIsFiltering(true)}
          />
        </Row>
      }
    >
      <PagedList
        query={units}
        empty={empty}
        header={
          units.data?.noneHasEnough && (
            <Note
              tone="caution"
              title={t('properties.noneHasEnough')}
              message={t('properties.noneHasEnoughHint')}
            />
          )
        }
        renderItem={(unit) => <UnitCard unit={unit} onPress={() => openUnit(unit, filter)} />}
      />
      {isFiltering && (
        <UnitFilterSheet
          filter={filter}
          onChange={setFilter}
          onClose={() => setIsFiltering(false)}
        />
      )}
    </Screen>
  );
}
