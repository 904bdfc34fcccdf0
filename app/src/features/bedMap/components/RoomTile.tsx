import { isolateCode, type BedStatus, type MapRoom } from '@housing/domain';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { Card, Row, Text } from '@/components';
import { t } from '@/i18n';
import { go } from '@/navigation/go';
import { BedMark } from './BedMark';

export function RoomTile({ room: { id, label, statuses } }: { room: MapRoom }): ReactElement {
  const countOf = (wanted: BedStatus): number => statuses.filter((each) => each === wanted).length;
  const spoken = [...new Set(statuses)]
    .filter((status) => status !== 'free')
    .map((status) => `${t(`bedMap.status.${status}`)}: ${countOf(status)}`);
  const free = countOf('free');
  const vacancy = free > 0 ? t('housing.freeCount', { count: free }) : t('bedMap.noneFree');
  return (
    <Card
      label={[t('housing.room', { room: label }), vacancy, ...spoken].join('. ')}
      tone={free > 0 ? 'good' : undefined}
      gap="xs"
      padding="sm"
      style={styles.stretched}
      onPress={() => go.to('Room', { id })}
    >
      <Text variant="strong" lines={2}>
        {isolateCode(label)}
      </Text>
      <Row wrap gap="xs" align="flex-start" style={styles.stretched}>
        {statuses.map((status, index) => (
          <BedMark key={index} status={status} size={20} />
        ))}
      </Row>
      <Text variant="tag" ink={free > 0 ? 'good' : 'second'}>
        {vacancy}
      </Text>
    </Card>
  );
}

const styles = StyleSheet.create({ stretched: { flexGrow: 1 } });
