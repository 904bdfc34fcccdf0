import { useContext, useEffect, type ReactElement, type ReactNode } from 'react';
import { format, t } from '@/i18n';
import type { Query } from '@/store';
import { ReportUpdatedAt } from './ConnectionBanner';
import { ErrorStrip } from './Feedback';
import { Skeleton } from './Skeleton';

/** A query's failure with its retry. Saved data shown offline needs only the connection banner. */
export function QueryFailure({ query }: { query: Query<unknown> }): ReactElement | null {
  const { data, failure, updatedAt, isFetching, refetch } = query;
  const report = useContext(ReportUpdatedAt);
  useEffect(() => report?.(updatedAt), [report, updatedAt]);
  if (!failure || (failure.kind === 'unreachable' && data !== undefined)) return null;
  const age = updatedAt && t('common.lastUpdated', { time: format.instant(updatedAt) });
  const message = age ? `${failure.message}\n${age}` : failure.message;
  return <ErrorStrip message={message} onRetry={refetch} isRetrying={isFetching} />;
}

interface QueryViewProps<Data> {
  query: Query<Data>;
  /** In place of the usual skeleton cards. */
  loading?: ReactNode;
  children: (data: Data) => ReactNode;
}

export function QueryView<Data>({
  query,
  loading = <Skeleton cards={3} />,
  children,
}: QueryViewProps<Data>): ReactElement {
  return (
    <>
      <QueryFailure query={query} />
      {query.data === undefined ? !query.failure && loading : children(query.data)}
    </>
  );
}
