import { faultCategorySchema, type FaultCategory, type ReportedFault } from '@housing/domain';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { Column, Fact, Grid, IconTile, Tappable, Text } from '@/components';
import { t } from '@/i18n';
import { colors, radius, space } from '@/theme';
import { categoryLooks } from './faultLooks';

interface CategoryTilesProps {
  value: FaultCategory | null | undefined;
  reported: ReportedFault[];
  onChange: (category: FaultCategory) => void;
}

/** Large pictures, for someone who reads neither language well. */
export function CategoryTiles({ value, reported, onChange }: CategoryTilesProps): ReactElement {
  return (
    <Column role="radiogroup" aria-label={t('maintenance.category')}>
      <Grid columns={3}>
        {faultCategorySchema.options.map((category) => (
          <Tappable
            key={category}
            role="radio"
            aria-checked={category === value}
            onPress={() => onChange(category)}
            style={[styles.tile, category === value && styles.chosen]}
          >
            <IconTile {...categoryLooks[category]} size={52} solid={category === value} />
            <Text variant="detail" ink="main" align="center">
              {t(`maintenance.category.${category}`)}
            </Text>
            {reported.some((fault) => fault.category === category) && (
              <Fact icon="flag" ink="caution" text={t('newRequest.reported')} />
            )}
          </Tappable>
        ))}
      </Grid>
    </Column>
  );
}

const styles = StyleSheet.create({
  tile: {
    flexGrow: 1,
    alignItems: 'center',
    gap: space.xs,
    paddingVertical: space.md,
    borderRadius: radius.tile,
    borderWidth: 2,
    borderColor: colors.hairline,
    backgroundColor: colors.card,
  },
  chosen: { borderColor: colors.brand, backgroundColor: colors.brandWash },
});
