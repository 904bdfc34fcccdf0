import { isolateName, type Job } from '@housing/domain';
import type { ReactElement, ReactNode } from 'react';
import { ListCard, PagedList, Row, Text } from '@/components';
import type { Selection } from '@/hooks';
import { t } from '@/i18n';
import { go } from '@/navigation/go';
import type { PagedQuery } from '@/store';
import { POLLED, useJobs } from '../api';
import { Countdown } from './Countdown';
import { categoryLooks, roomName, statusPill } from './faultLooks';
import { useJobActions } from './JobActions';
import { useUnsentCards } from './UnsentCard';

interface JobCardProps {
  job: Job;
  selection?: Selection;
  children: ReactNode;
}

function JobCard({ job, selection, children }: JobCardProps): ReactElement {
  const { id, category, requestCount, staffName } = job;
  return (
    <ListCard
      {...categoryLooks[category]}
      title={t(`maintenance.category.${category}`)}
      subtitle={roomName(job.roomLabel)}
      pill={statusPill(job.status)}
      facts={[
        { icon: 'business-outline', text: job.propertyName },
        requestCount > 1 && { icon: 'layers', text: t('jobs.reports', { count: requestCount }) },
        staffName !== null && { icon: 'person-outline', text: staffName },
      ]}
      badge={<Countdown dueAt={job.dueAt} />}
      needsAction={job.overdue}
      checked={selection?.has(id)}
      onToggle={selection && (() => selection.toggle(id))}
      onPress={() => go.to('Request', { id: job.requestId })}
    >
      <Text variant="detail" lines={2}>
        {isolateName(job.description)}
      </Text>
      <Row>{children}</Row>
    </ListCard>
  );
}

interface JobListProps {
  jobs: PagedQuery<Job>;
  selection?: Selection;
}

export function JobList({ jobs, selection }: JobListProps): ReactElement {
  const { buttonsFor, sheet } = useJobActions();
  const unsent = useUnsentCards();
  const isSelecting = Boolean(selection?.ids.length);
  return (
    <>
      <PagedList
        query={jobs}
        header={unsent}
        empty={{ icon: 'checkmark-done', title: t('jobs.emptyTitle'), hint: t('jobs.emptyHint') }}
        renderItem={(job) => (
          <JobCard job={job} selection={selection}>
            {!isSelecting && buttonsFor([job.id], job.status !== 'in_progress')}
          </JobCard>
        )}
      />
      {sheet}
    </>
  );
}

export function JobQueue(): ReactElement {
  return <JobList jobs={useJobs({}, POLLED)} />;
}

export function useJobCount(): number | undefined {
  return useJobs().data?.counts.all;
}
