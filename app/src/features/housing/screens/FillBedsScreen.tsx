import type { Bulk } from '@housing/domain';
import { type ReactElement, useState } from 'react';
import { Button, Column, ErrorStrip, List, QueryView, Screen } from '@/components';
import { useDryRun } from '@/features/contracts';
import { t } from '@/i18n';
import { go } from '@/navigation/go';
import type { ScreenProps } from '@/navigation/params';
import { useFillBeds } from '../api';
import { BulkResult } from '../components/BulkResult';
import { PlannedRoomCard } from '../components/PlannedRoomCard';
import { PlanSummary } from '../components/PlanSummary';

export function FillBedsScreen({ route: { params } }: ScreenProps<'FillBeds'>): ReactElement {
  const input = { workerIds: params?.workerIds };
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
