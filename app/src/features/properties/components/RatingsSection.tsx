import { formatDay, type Id, type Rating } from '@housing/domain';
import type { ReactElement } from 'react';
import { Button, Card, Icon, QueryView, Row, Section, Text } from '@/components';
import { language, t } from '@/i18n';
import { useRatings } from '../api';

export const STAR_COUNTS = [1, 2, 3, 4, 5];

export function RatingCard({
  rating: { stars, month, comment },
}: {
  rating: Rating;
}): ReactElement {
  return (
    <Card padding="md" gap="xs">
      <Row justify="space-between">
        <Row gap="none" accessible role="img" aria-label={t('properties.stars', { stars })}>
          {STAR_COUNTS.map((star) => (
            <Icon
              key={star}
              name={star <= stars ? 'star' : 'star-outline'}
              size={16}
              ink="caution"
            />
          ))}
        </Row>
        <Text variant="caption">{formatDay(`${month}-01`, language, 'MMM yyyy')}</Text>
      </Row>
      {comment ? <Text>{comment}</Text> : null}
    </Card>
  );
}

export function RatingsSection({ id, summary }: { id: Id; summary: string }): ReactElement {
  const ratings = useRatings({ id, limit: 5 });
  return (
    <Section title={t('properties.ratings')} aside={summary}>
      <QueryView query={ratings}>
        {() => ratings.items.map((rating) => <RatingCard key={rating.id} rating={rating} />)}
      </QueryView>
      {ratings.hasMore && (
        <Button
          kind="text"
          label={t('properties.moreRatings')}
          busy={ratings.isFetching}
          onPress={ratings.loadMore}
        />
      )}
    </Section>
  );
}
