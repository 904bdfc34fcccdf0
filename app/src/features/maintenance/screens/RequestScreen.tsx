import type { RequestDetail } from '@housing/domain';
import type { ReactElement } from 'react';
import {
  ActionRow,
  Button,
  Card,
  CardHead,
  FactRow,
  QueryView,
  Row,
  Rows,
  Screen,
  Text,
} from '@/components';
import { useUser } from '@/hooks';
import { format, t } from '@/i18n';
import { go } from '@/navigation/go';
import type { ScreenProps } from '@/navigation/params';
import { showToast } from '@/services/toast';
import { POLLED, useReopenRequest, useRequest } from '../api';
import { Countdown, CountdownBar } from '../components/Countdown';
import { categoryLooks, faultName, placeName, statusPill } from '../components/faultLooks';
import { useJobActions } from '../components/JobActions';
import { RequestPhotos, RequestTimeline } from '../components/RequestParts';

function Summary({ request }: { request: RequestDetail }): ReactElement {
  const { category, status, description, dueAt, resolvedAt } = request;
  return (
    <Card>
      <CardHead
        {...categoryLooks[category]}
        title={t(`maintenance.category.${category}`)}
        subtitle={placeName(request)}
        pill={statusPill(status)}
      />
      {description ? <Text selectable>{description}</Text> : null}
      {!resolvedAt && <CountdownBar dueAt={dueAt} />}
      <Row justify="space-between" wrap>
        <Text variant="detail">{t('maintenance.due', { time: format.instant(dueAt) })}</Text>
        <Countdown dueAt={dueAt} resolvedAt={resolvedAt} />
      </Row>
    </Card>
  );
}

function People({ staffName, job, ...request }: RequestDetail): ReactElement | null {
  // A worker sees only their own requests.
  const reporterName = useUser().role === 'worker' ? null : request.reporterName;
  if (!reporterName && !staffName && !job) return null;
  return (
    <Card rows>
      <Rows>
        {reporterName ? <FactRow label={t('maintenance.reporter')} value={reporterName} /> : null}
        {staffName ? <FactRow label={t('maintenance.staffMember')} value={staffName} /> : null}
        {job && job.requestCount > 1 && (
          <ActionRow
            icon="layers"
            title={t('jobs.sameFault')}
            hint={t('jobs.reports', { count: job.requestCount })}
            onPress={() => go.to('Maintenance', { jobId: job.id })}
          />
        )}
      </Rows>
    </Card>
  );
}

export function RequestScreen({ route: { params } }: ScreenProps<'Request'>): ReactElement {
  const { id } = params;
  const query = useRequest({ id }, POLLED);
  const reopen = useReopenRequest();
  const { buttonsFor, sheet } = useJobActions();
  const shown = query.data;

  const jobButtons = shown?.job && (
    <Row>
      {buttonsFor({
        jobIds: [shown.job.id],
        name: faultName(shown),
        isStarted: shown.status === 'in_progress',
      })}
    </Row>
  );
  const notFixed = shown?.canReopen && (
    <Button
      kind="danger"
      icon="thumbs-down-outline"
      label={t('maintenance.notFixed')}
      busy={reopen.isSending}
      onPress={async () => (await reopen.run({ id })) && showToast(t('maintenance.reopened'))}
    />
  );
  return (
    <Screen
      title={t('maintenance.requestTitle')}
      subtitle={t('maintenance.request', { number: `#${id}` })}
      onRefresh={query.refetch}
      footer={jobButtons ?? notFixed}
    >
      <QueryView query={query}>
        {(request) => (
          <>
            <Summary request={request} />
            <People {...request} />
            {request.photos.length > 0 && <RequestPhotos photos={request.photos} />}
            <RequestTimeline timeline={request.timeline} />
          </>
        )}
      </QueryView>
      {sheet}
    </Screen>
  );
}
