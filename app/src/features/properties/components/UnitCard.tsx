import type { UnitRow } from '@housing/domain';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import {
  ApiImage,
  Card,
  Column,
  Divider,
  Fact,
  IconTile,
  Row,
  StatusPill,
  Text,
} from '@/components';
import { format, t } from '@/i18n';
import { radius } from '@/theme';
import { photoPath, ratingText, whereText } from './propertyTexts';

const COVER_SIZE = 84;

export function UnitCard({ unit, onPress }: { unit: UnitRow; onPress: () => void }): ReactElement {
  const { name, coverPhotoId, freeBeds, genderDesignation } = unit;
  return (
    <Card padding="md" gap="sm" onPress={onPress}>
      <Row gap="md">
        {coverPhotoId ? (
          <ApiImage path={photoPath(coverPhotoId, true)} label="" style={styles.cover} />
        ) : (
          <IconTile icon="business" size={COVER_SIZE} />
        )}
        <Column gap="xs" grow>
          <Text variant="strong" lines={2}>
            {name}
          </Text>
          <Text variant="detail" lines={1}>
            {whereText(unit)}
          </Text>
          <Row wrap>
            <StatusPill tone="good" icon="shield-checkmark" label={t('properties.licensed')} />
            <Fact
              icon={genderDesignation === 'male' ? 'man' : 'woman'}
              text={t(`common.housingFor.${genderDesignation}`)}
            />
            {unit.rating.count > 0 && (
              <Fact icon="star" ink="caution" text={ratingText(unit.rating)} />
            )}
          </Row>
        </Column>
      </Row>
      <Divider />
      <Row justify="space-between">
        <Column gap="none">
          <Text variant="heading" ink="brand">
            {format.money(unit.perBedHalalas)}
          </Text>
          <Text variant="caption">{t('properties.perBedMonthly')}</Text>
        </Column>
        <StatusPill
          icon="bed"
          tone={freeBeds > 0 ? 'brand' : 'neutral'}
          label={
            freeBeds > 0
              ? t('properties.freeCount', { number: format.number(freeBeds) })
              : t('properties.full')
          }
        />
      </Row>
    </Card>
  );
}

const styles = StyleSheet.create({
  cover: { width: COVER_SIZE, height: COVER_SIZE, borderRadius: radius.control },
});
