import {
  addressCall,
  isolateName,
  MAX_REQUEST_PHOTOS,
  requestCalls,
  type Id,
  type RequestDetail,
  type RequestEventKind,
} from '@housing/domain';
import { useState, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import {
  ApiImage,
  Card,
  Column,
  Grid,
  IconTile,
  Row,
  Section,
  Sheet,
  Tappable,
  Text,
} from '@/components';
import { format, t } from '@/i18n';
import { radius } from '@/theme';
import { statusLooks, type Look } from './faultLooks';

const eventLooks: Record<RequestEventKind, Look> = {
  created: statusLooks.open,
  assigned: statusLooks.assigned,
  started: statusLooks.in_progress,
  resolved: statusLooks.resolved,
  reopened: { icon: 'refresh', tone: 'bad' },
  closed: statusLooks.closed,
};

export function RequestTimeline({ timeline }: Pick<RequestDetail, 'timeline'>): ReactElement {
  return (
    <Section title={t('maintenance.timeline')}>
      <Card>
        {timeline.map(({ kind, at, staffName, note }, index) => (
          <Row key={index} gap="md" align="flex-start">
            <IconTile {...eventLooks[kind]} size={34} round />
            <Column gap="none" grow>
              <Text variant="label">{t(`maintenance.event.${kind}`)}</Text>
              <Text variant="detail">
                {format.instant(at)}
                {staffName ? ` · ${isolateName(staffName)}` : ''}
              </Text>
              {note ? <Text>{note}</Text> : null}
            </Column>
          </Row>
        ))}
      </Card>
    </Section>
  );
}

const pathOf = (id: Id): string => addressCall(requestCalls.photo, { id }).url;

export function RequestPhotos({ photos }: Pick<RequestDetail, 'photos'>): ReactElement {
  const [open, setOpen] = useState<{ id: Id; label: string }>();
  return (
    <Section title={t('maintenance.photos')}>
      <Grid columns={MAX_REQUEST_PHOTOS}>
        {photos.map(({ id }, index) => {
          const label = t('maintenance.photo', { number: index + 1 });
          return (
            <Tappable key={id} label={label} onPress={() => setOpen({ id, label })}>
              <ApiImage path={`${pathOf(id)}?thumbnail=true`} label={label} style={styles.photo} />
            </Tappable>
          );
        })}
      </Grid>
      {open && (
        <Sheet title={open.label} onClose={() => setOpen(undefined)}>
          <ApiImage
            path={pathOf(open.id)}
            label={open.label}
            contentFit="contain"
            style={styles.photo}
          />
        </Sheet>
      )}
    </Section>
  );
}

const styles = StyleSheet.create({ photo: { aspectRatio: 1, borderRadius: radius.card } });
