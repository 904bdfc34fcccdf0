import { nationalityName, type MapBed } from '@housing/domain';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { Card, Column, Fact, Row, Text } from '@/components';
import { useUser } from '@/hooks';
import { language, t } from '@/i18n';
import { radius } from '@/theme';
import { bedLooks, BedMark } from './BedMark';

interface BedTileProps {
  bed: MapBed;
  showsCompany: boolean;
  onPress: () => void;
}

export function BedTile({ bed, showsCompany, onPress }: BedTileProps): ReactElement {
  const { label, status, occupant, company, leavesOn } = bed;
  const { tone } = bedLooks[status];
  const isStaff = useUser().role === 'staff';
  return (
    <Card tone={tone} gap="sm" padding="md" style={styles.tile} onPress={onPress}>
      <Row>
        <BedMark status={status} size={38} />
        <Column gap="none" grow>
          <Text variant="strong">{t('bedMap.bed', { label })}</Text>
          <Text variant="tag" ink={tone}>
            {t(`bedMap.status.${status}`)}
          </Text>
        </Column>
      </Row>
      {occupant && (
        <Column gap="none">
          <Text variant="label" lines={2}>
            {occupant.name}
          </Text>
          <Text variant="detail">{nationalityName(occupant.nationality, language)}</Text>
        </Column>
      )}
      {occupant?.crew ? <Fact icon="people-outline" text={occupant.crew} /> : null}
      {showsCompany && company && <Fact icon="briefcase-outline" text={company.name} />}
      {leavesOn ? (
        <Fact icon="calendar-outline" ink="caution" text={t('housing.until', { day: leavesOn })} />
      ) : null}
      {!isStaff && status === 'free' && (
        <Fact icon="person-add-outline" ink="good" text={t('bedMap.assign')} />
      )}
    </Card>
  );
}

const styles = StyleSheet.create({ tile: { flexGrow: 1, borderRadius: radius.tile } });
