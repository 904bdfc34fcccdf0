import type { Bulk, Id } from '@housing/domain';
import { type ReactElement, useState } from 'react';
import { EmptyState, ListCard, QueryView, Sheet, Text } from '@/components';
import { t } from '@/i18n';
import { useMoveWorkers, useVacancies } from '../api';
import { BulkResult, type SelectionSheetProps } from './BulkResult';

export function MoveSheet({ workerIds, ...exits }: SelectionSheetProps): ReactElement {
  const vacancies = useVacancies();
  const move = useMoveWorkers();
  const [chosenId, setChosenId] = useState<Id>();
  const [first, second] = vacancies.data?.items ?? [];
  const propertyId = chosenId ?? (second ? undefined : first?.id);
  const [result, setResult] = useState<Bulk>();
  const title = t('housing.moveToProperty');
  if (result) {
    return <BulkResult {...exits} title={title} summaryKey="housing.moved" result={result} />;
  }

  async function confirm(): Promise<void> {
    if (!propertyId) return;
    // A retry must go to the same place, though a lost reply may have changed which has beds.
    setChosenId(propertyId);
    setResult((await move.send({ workerIds, propertyId })).data);
  }

  return (
    <Sheet
      title={title}
      subtitle={t('common.workers', { count: workerIds.length })}
      onClose={exits.onClose}
      error={move.failure?.message}
      action={{
        label: t('housing.move'),
        disabled: !propertyId,
        busy: move.isSending,
        onPress: confirm,
      }}
    >
      <QueryView query={vacancies}>
        {({ items }) =>
          items.length === 0 ? (
            <EmptyState icon="bed" title={t('housing.noFreeBeds')} hint={t('housing.bookFirst')} />
          ) : (
            items.map(({ id, name, gender, freeBeds }) => (
              <ListCard
                key={id}
                title={name}
                subtitle={t(`common.housingFor.${gender}`)}
                pill={{
                  label: t('housing.freeCount', { count: freeBeds }),
                  tone: freeBeds >= workerIds.length ? 'good' : 'caution',
                }}
                checked={id === propertyId}
                onToggle={() => setChosenId(id)}
              />
            ))
          )
        }
      </QueryView>
      <Text variant="detail">{t('housing.moveEffect')}</Text>
    </Sheet>
  );
}
