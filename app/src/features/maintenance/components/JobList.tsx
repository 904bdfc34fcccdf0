import type { Job } from '@housing/domain';
import type { ReactElement } from 'react';
import { noMatches, PagedList, Row } from '@/components';
import type { Selection } from '@/hooks';
import { t } from '@/i18n';
import { go } from '@/navigation/go';
import type { PagedQuery } from '@/store';
import { POLLED, useJobs } from '../api';
import { FaultCard } from './FaultCard';
import { faultName } from './faultLooks';
import { useJobActions } from './JobActions';
import { useUnsentCards } from './UnsentCard';

interface JobListProps {
  jobs: PagedQuery<Job>;
  /** Given while a filter is on. */
  onClearFilters?: () => void;
  selection?: Selection;
}

const noJobs = {
  icon: 'checkmark-done',
  tone: 'good',
  title: t('jobs.emptyTitle'),
  hint: t('jobs.emptyHint'),
} as const;

export function JobList({ jobs, onClearFilters, selection }: JobListProps): ReactElement {
  const { buttonsFor, sheet } = useJobActions();
  const unsent = useUnsentCards();
  const isSelecting = Boolean(selection?.ids.length);

  function renderJob(job: Job): ReactElement {
    const { id, requestCount, staffName, status } = job;
    const batch = { jobIds: [id], name: faultName(job), isStarted: status === 'in_progress' };
    return (
      <FaultCard
        fault={job}
        facts={[
          requestCount > 1 && { icon: 'layers', text: t('jobs.reports', { count: requestCount }) },
          batch.isStarted && { icon: 'construct', text: t('jobs.only.started'), ink: 'brand' },
          staffName !== null && { icon: 'person-outline', text: staffName },
        ]}
        checked={selection?.has(id)}
        onToggle={selection && (() => selection.toggle(id))}
        onPress={() => go.to('Request', { id: job.requestId })}
      >
        {!isSelecting && <Row>{buttonsFor(batch)}</Row>}
      </FaultCard>
    );
  }

  return (
    <>
      <PagedList
        live
        query={jobs}
        header={unsent}
        empty={onClearFilters ? noMatches(onClearFilters) : noJobs}
        renderItem={renderJob}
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
