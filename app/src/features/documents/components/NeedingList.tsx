import type { Skipped } from '@housing/domain';
import { useState, type ReactElement } from 'react';
import { Button, ListCard, PagedList, SelectAll, SelectionBar, SkippedSheet } from '@/components';
import type { Selection } from '@/hooks';
import { format, t } from '@/i18n';
import { showToast } from '@/services/toast';
import { useIssue, useNeeding, useNeedingIds } from '../api';
import { placeFacts } from './CertificateFacts';

export function IssueBar({ selection }: { selection: Selection }): ReactElement {
  const { run, isSending } = useIssue();
  const [result, setResult] = useState<{ summary: string; skipped: Skipped[] }>();

  async function issue(): Promise<void> {
    const reply = await run({ workerIds: selection.ids });
    if (!reply) return;
    const summary = t('documents.issued', { number: format.number(reply.done.length) });
    if (reply.skipped.length > 0) return setResult({ summary, skipped: reply.skipped });
    showToast(summary);
    selection.clear();
  }

  return (
    <>
      <SelectionBar count={selection.ids.length} onClear={selection.clear}>
        <Button grow icon="ribbon" label={t('documents.issue')} busy={isSending} onPress={issue} />
      </SelectionBar>
      {result && (
        <SkippedSheet title={t('documents.issue')} {...result} onClose={selection.clear} />
      )}
    </>
  );
}

export function NeedingList({
  search,
  selection,
}: {
  search: string;
  selection: Selection;
}): ReactElement {
  const filter = { search };
  const list = useNeeding(filter);
  const matchingIds = useNeedingIds();
  return (
    <PagedList
      query={list}
      keyOf={({ workerId }) => workerId}
      empty={
        search
          ? { icon: 'search', title: t('common.noMatches'), hint: t('common.noMatchesHint') }
          : {
              icon: 'ribbon',
              tone: 'good',
              title: t('documents.noneNeeded'),
              hint: t('documents.noneNeededHint'),
            }
      }
      header={list.items.length > 1 && <SelectAll {...{ matchingIds, filter, selection }} />}
      renderItem={(worker) => (
        <ListCard
          title={worker.workerName}
          subtitle={worker.companyName}
          facts={placeFacts(worker)}
          checked={selection.has(worker.workerId)}
          onToggle={() => selection.toggle(worker.workerId)}
        />
      )}
    />
  );
}
