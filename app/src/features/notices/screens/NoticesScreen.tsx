import type { Id, Notice, NoticeTarget } from '@housing/domain';
import { useIsFocused } from '@react-navigation/native';
import { useEffect, useState, type ReactElement } from 'react';
import {
  Card,
  Column,
  IconTile,
  PagedList,
  Row,
  Screen,
  StatusPill,
  Text,
  type IconName,
} from '@/components';
import { format, t } from '@/i18n';
import type { Tone } from '@/theme';
import { useMarkRead, useNotices } from '../api';
import { openTarget } from '../openTarget';

const icons: Record<NoticeTarget['type'], IconName> = {
  contract: 'calendar',
  property: 'business',
  request: 'construct',
  deletion: 'trash',
};

const kindLooks: Partial<Record<string, { icon: IconName; tone: Tone }>> = {
  jobOverdue: { icon: 'alarm', tone: 'bad' },
  requestResolved: { icon: 'checkmark-circle', tone: 'good' },
};

/** Marks what is on screen as read, and gives the ids that were unread when they appeared. */
function useNewlyRead(notices: Notice[]): Id[] {
  const { send } = useMarkRead();
  const isFocused = useIsFocused();
  const [newIds, setNewIds] = useState<Id[]>([]);
  const unread = isFocused ? notices.filter(({ read }) => !read).map(({ id }) => id) : [];
  if (unread.some((id) => !newIds.includes(id))) setNewIds([...newIds, ...unread]);
  if (!isFocused && newIds.length > 0) setNewIds([]);
  const [upTo] = unread;
  useEffect(() => {
    if (upTo) void send({ upTo });
  }, [send, upTo]);
  return newIds;
}

function NoticeCard({ notice, isNew }: { notice: Notice; isNew: boolean }): ReactElement {
  const { kind, text, target, createdAt } = notice;
  return (
    <Card padding="md" onPress={() => openTarget(target)}>
      <Row gap="md" align="flex-start">
        <IconTile icon={icons[target.type]} {...kindLooks[kind]} />
        <Column gap="xs" grow>
          <Text variant={isNew ? 'strong' : 'body'}>{text}</Text>
          <Row justify="space-between">
            <Text variant="caption">{format.instant(createdAt)}</Text>
            {isNew && <StatusPill label={t('notices.new')} tone="brand" />}
          </Row>
        </Column>
      </Row>
    </Card>
  );
}

export function NoticesScreen(): ReactElement {
  const list = useNotices({}, { pollSeconds: 30 });
  const newIds = useNewlyRead(list.items);
  return (
    <Screen list title={t('menu.Notices')}>
      <PagedList
        query={list}
        empty={{ icon: 'notifications', title: t('notices.empty'), hint: t('notices.emptyHint') }}
        renderItem={(notice) => <NoticeCard notice={notice} isNew={newIds.includes(notice.id)} />}
      />
    </Screen>
  );
}
