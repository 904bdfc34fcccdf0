import type { Id } from '@housing/domain';
import type { ReactElement } from 'react';
import { Button, Row } from '@/components';
import type { Selection } from '@/hooks';
import { t } from '@/i18n';
import type { Mutation } from '@/store';

interface SelectAllProps<Filter> {
  matchingIds: Mutation<Filter, { ids: Id[] }>;
  filter: Filter;
  selection: Selection;
}

/** Ticks every row that matches, not only those loaded. */
export function SelectAll<Filter>({
  matchingIds,
  filter,
  selection,
}: SelectAllProps<Filter>): ReactElement {
  async function selectAll(): Promise<void> {
    const reply = await matchingIds.run(filter);
    if (reply) selection.replace(reply.ids);
  }
  return (
    <Row justify="flex-end">
      <Button
        kind="text"
        small
        label={t('common.selectAll')}
        busy={matchingIds.isSending}
        onPress={selectAll}
      />
    </Row>
  );
}
