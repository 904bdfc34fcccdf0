import type { Id } from '@housing/domain';
import type { ReactElement } from 'react';
import type { Selection } from '@/hooks';
import { t } from '@/i18n';
import type { Mutation } from '@/store';
import { Button } from './Button';
import { Row } from './Layout';
import { Text } from './Text';

interface SelectAllProps<Filter> {
  /** Says how many rows match. */
  summary?: string;
  matchingIds: Mutation<Filter, { ids: Id[] }>;
  filter: Filter;
  /** Without one, only the summary shows. */
  selection: Selection | undefined;
}

/** Heads a paged list, and ticks every row that matches, not only those loaded. */
export function SelectAll<Filter>(props: SelectAllProps<Filter>): ReactElement {
  const { summary, matchingIds, filter, selection } = props;
  async function selectAll(): Promise<void> {
    const reply = await matchingIds.run(filter);
    if (reply) selection?.add(reply.ids);
  }
  return (
    <Row>
      <Text variant="label" ink="second" aria-live="polite" grow>
        {summary}
      </Text>
      {selection && (
        <Button
          kind="text"
          small
          label={t('common.selectAll')}
          busy={matchingIds.isSending}
          onPress={selectAll}
        />
      )}
    </Row>
  );
}
