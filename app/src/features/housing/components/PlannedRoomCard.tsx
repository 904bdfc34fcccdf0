import { isolateCode, type PlannedRoom } from '@housing/domain';
import type { ReactElement } from 'react';
import { Badge, ListCard, Row, Text } from '@/components';
import { t } from '@/i18n';

export function PlannedRoomCard({ room }: { room: PlannedRoom }): ReactElement {
  const crews = [...new Set(room.beds.flatMap(({ crew }) => crew ?? []))];
  return (
    <ListCard
      icon="bed"
      title={t('housing.room', { room: room.label })}
      subtitle={room.propertyName}
      pill={{ label: t('common.workers', { count: room.beds.length }), tone: 'brand' }}
      facts={crews.map((crew) => ({ icon: 'people-outline', text: crew }))}
    >
      {room.beds.map(({ label, name }) => (
        <Row key={label}>
          <Badge tone="neutral" label={isolateCode(label)} />
          <Text lines={1} grow>
            {name}
          </Text>
        </Row>
      ))}
    </ListCard>
  );
}
