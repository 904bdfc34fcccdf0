import { isolateCode, type MapRoom } from '@housing/domain';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { Card, Row, Text } from '@/components';
import { t } from '@/i18n';
import { go } from '@/navigation/go';
import { BedMark } from './BedMark';

export function RoomTile({ room: { id, label, statuses } }: { room: MapRoom }): ReactElement {
  const countOf = (wanted: string): number => statuses.filter((each) => each === wanted).length;
  const spoken = [...new Set(statuses)].map(
    (status) => `${t(`bedMap.status.${status}`)}: ${countOf(status)}`,
  );
  const free = countOf('free');
  return (
    <Card
      label={[t('housing.room', { room: label }), ...spoken].join('. ')}
      gap="sm"
      padding="md"
      style={styles.stretched}
      onPress={() => go.to('Room', { id })}
    >
      <Text variant="strong" lines={2}>
        {isolateCode(label)}
      </Text>
      <Row wrap gap="xs" align="flex-start" style={styles.stretched}>
        {statuses.map((status, index) => (
          <BedMark key={index} status={status} size={24} />
        ))}
      </Row>
      <Text variant="tag" ink={free > 0 ? 'good' : 'second'}>
        {free > 0 ? t('housing.freeCount', { count: free }) : t('bedMap.noneFree')}
      </Text>
    </Card>
  );
}

const styles = StyleSheet.create({ stretched: { flexGrow: 1 } });
