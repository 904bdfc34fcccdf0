import type { Bulk, Fill } from '@housing/domain';
import { type ReactElement, useMemo, useState } from 'react';
import {
  Button,
  Card,
  Column,
  EmptyState,
  ErrorStrip,
  Figures,
  List,
  QueryView,
  Screen,
  SkippedGroups,
  Text,
} from '@/components';
import { t } from '@/i18n';
import { go } from '@/navigation/go';
import type { ScreenProps } from '@/navigation/params';
import { useFillBeds } from '../api';
import { BulkResult } from '../components/BulkResult';
import { PlannedRoomCard } from '../components/PlannedRoomCard';
import { useDryRun } from '../hooks/useDryRun';

const bookBeds = { label: t('housing.bookBeds'), onPress: () => go.to('Browse') };

function PlanSummary({ plan: { done, skipped, rooms = [] } }: { plan: Fill }): ReactElement {
  const lacksBeds = skipped.some(({ reason }) => reason === 'noBed');
  if (done.length === 0 && !lacksBeds) {
    return (
      <EmptyState
        icon="checkmark-circle"
        tone="good"
        title={t('housing.allHoused')}
        hint={t('housing.allHousedHint')}
        action={{ kind: 'tonal', label: t('common.done'), onPress: go.back }}
      />
    );
  }
  return (
    <>
      {done.length === 0 ? (
        <EmptyState icon="bed" title={t('housing.noFreeBeds')} hint={t('housing.bookFirst')} />
      ) : (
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
      )}
      {lacksBeds && <Button kind="tonal" {...bookBeds} />}
      <SkippedGroups skipped={skipped} />
    </>
  );
}

export function FillBedsScreen({ route: { params } }: ScreenProps<'FillBeds'>): ReactElement {
  const input = useMemo(() => ({ workerIds: params?.workerIds }), [params?.workerIds]);
  const plan = useDryRun(useFillBeds(), input);
  const fill = useFillBeds();
  const [result, setResult] = useState<Bulk>();
  const count = plan.data?.done.length ?? 0;

  return (
    <Screen
      list
      title={t('housing.fill')}
      footer={
        count > 0 && (
          <>
            <ErrorStrip message={fill.failure?.message} />
            <Button
              label={t('housing.confirmFill', { count })}
              busy={fill.isSending}
              onPress={async () => setResult((await fill.send(input)).data)}
            />
          </>
        )
      }
    >
      <List
        items={plan.data?.rooms ?? []}
        onRefresh={plan.refetch}
        header={
          <>
            <QueryView query={plan}>{(data) => <PlanSummary plan={data} />}</QueryView>
            <Column />
          </>
        }
        renderItem={(room) => <PlannedRoomCard room={room} />}
      />
      {result && (
        <BulkResult
          title={t('housing.fill')}
          summaryKey="housing.filled"
          result={result}
          onClose={() => setResult(undefined)}
          onDone={go.back}
        />
      )}
    </Screen>
  );
}
