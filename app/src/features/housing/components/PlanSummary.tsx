import type { Fill } from '@housing/domain';
import type { ReactElement } from 'react';
import { Button, Card, EmptyState, Figures, SkippedGroups, Text } from '@/components';
import { useContracts } from '@/features/contracts';
import { t } from '@/i18n';
import { go } from '@/navigation/go';

const bookBeds = { label: t('housing.bookBeds'), onPress: () => go.to('Browse') };
const leave = { kind: 'tonal', label: t('common.done'), onPress: go.back } as const;

/** Someone whose booking is still waiting must not be sent to book the same beds again. */
function NoBeds(): ReactElement | null {
  const { data, isFetching } = useContracts({ status: 'requested' });
  if (!data && isFetching) return null;
  return data?.counts.requested ? (
    <EmptyState
      icon="hourglass"
      tone="info"
      title={t('housing.awaitingApproval')}
      hint={t('housing.awaitingApprovalHint')}
      action={leave}
    />
  ) : (
    <EmptyState
      icon="bed"
      title={t('housing.noFreeBeds')}
      hint={t('housing.bookFirst')}
      action={bookBeds}
    />
  );
}

export function PlanSummary({ plan: { done, skipped, rooms = [] } }: { plan: Fill }): ReactElement {
  const lacksBeds = skipped.some(({ reason }) => reason === 'noBed');
  if (done.length === 0) {
    return lacksBeds ? (
      <NoBeds />
    ) : (
      <EmptyState
        icon="checkmark-circle"
        tone="good"
        title={t('housing.allHoused')}
        action={leave}
      />
    );
  }
  return (
    <>
      <Card>
        <Figures
          figures={[
            { label: t('housing.getBeds'), value: done.length, ink: 'good' },
            { label: t('housing.rooms'), value: rooms.length },
            { label: t('housing.leftOut'), value: skipped.length },
          ]}
        />
        <Text variant="detail" align="center">
          {t('housing.fillHint')}
        </Text>
      </Card>
      {lacksBeds && <Button kind="tonal" {...bookBeds} />}
      <SkippedGroups skipped={skipped} />
    </>
  );
}
