import type { Id } from '@housing/domain';
import { type ReactElement, useMemo } from 'react';
import { Card, FactRow, Note, QueryView, Rows, Skeleton, SkippedSheet, Text } from '@/components';
import { format, t } from '@/i18n';
import { showToast } from '@/services/toast';
import { useGiveBackBeds } from '../api';
import { useDryRun } from '../hooks/useDryRun';
import { type BulkResultProps, resultSheetOf } from './BulkResult';

/** The result of a release, with the chance to stop paying for the beds that it emptied. */
export function GiveBackOffer(props: BulkResultProps & { bedIds: Id[] }): ReactElement {
  const { bedIds } = props;
  const input = useMemo(() => ({ bedIds }), [bedIds]);
  const effect = useDryRun(useGiveBackBeds(), input);
  const giveBack = useGiveBackBeds();
  const sheet = resultSheetOf(props);

  async function confirm(): Promise<void> {
    const { data } = await giveBack.send(input);
    if (!data) return;
    const beds = t('common.beds', { count: data.bedCount });
    showToast(t('housing.givenBack', { beds, day: data.lastDay }));
    sheet.onClose();
  }

  return (
    <SkippedSheet
      {...sheet}
      error={giveBack.failure?.message}
      // Keeping takes the place of the button just pressed, so a double tap gives nothing back.
      action={{ label: t('housing.keepBeds'), onPress: sheet.onClose }}
      secondAction={{
        kind: 'outline',
        label: t('housing.giveBack'),
        busy: giveBack.isSending,
        disabled: !effect.data,
        onPress: confirm,
      }}
    >
      <Text ink="second">{t('housing.giveBackOffer')}</Text>
      <QueryView query={effect} loading={<Skeleton cards={1} />}>
        {({ bedCount, lastDay, savingHalalas, cancelledContracts }) => (
          <>
            <Card rows>
              <Rows>
                <FactRow label={t('housing.emptyBeds')} value={format.number(bedCount)} />
                <FactRow label={t('housing.lastDay')} value={format.day(lastDay)} />
                <FactRow total label={t('housing.saving')} value={format.money(savingHalalas)} />
              </Rows>
            </Card>
            {cancelledContracts > 0 && <Note tone="caution" message={t('housing.endsContract')} />}
          </>
        )}
      </QueryView>
    </SkippedSheet>
  );
}
