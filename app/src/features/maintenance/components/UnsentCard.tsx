import type { ReactElement } from 'react';
import { Button, ListCard, Row, Text, type PillProps } from '@/components';
import { t } from '@/i18n';
import { useAppDispatch, useAppSelector } from '@/store';
import { dropUnsent, unsentChanged, type UnsentRequest } from '../queue/unsentRequests';
import { categoryLooks } from './faultLooks';

const QUEUED = { text: 'newRequest.queued', photos: 'newRequest.photosQueued' } as const;
const REFUSED = { text: 'newRequest.notSent', photos: 'newRequest.photoNotSent' } as const;

function pillOf({ requestId, refusal }: UnsentRequest): PillProps {
  const unsent = requestId ? 'photos' : 'text';
  return refusal
    ? { label: t(REFUSED[unsent]), tone: 'bad', icon: 'alert-circle' }
    : { label: t(QUEUED[unsent]), tone: 'caution', icon: 'cloud-upload' };
}

function UnsentCard({ request }: { request: UnsentRequest }): ReactElement {
  const dispatch = useAppDispatch();
  const { key, input, refusal } = request;
  return (
    <ListCard
      needsAction
      {...categoryLooks[input.category]}
      title={t(`maintenance.category.${input.category}`)}
      pill={pillOf(request)}
    >
      <Text selectable>{input.description}</Text>
      <Text variant="detail" ink={refusal ? 'bad' : 'second'}>
        {refusal ?? t('newRequest.queuedHint')}
      </Text>
      {refusal ? (
        <Row>
          <Button
            grow
            small
            kind="tonal"
            label={t('common.retry')}
            onPress={() => dispatch(unsentChanged({ key, refusal: undefined }))}
          />
          <Button
            grow
            small
            kind="danger"
            label={t('common.discard')}
            onPress={() => dispatch(dropUnsent(request))}
          />
        </Row>
      ) : null}
    </ListCard>
  );
}

/** The cards that head a list of requests, or nothing while the queue is empty. */
export function useUnsentCards(): ReactElement[] | undefined {
  const items = useAppSelector(({ unsentRequests }) => unsentRequests.items);
  if (items.length === 0) return undefined;
  return items.map((request) => <UnsentCard key={request.key} request={request} />);
}
