import type { Bulk, Id } from '@housing/domain';
import { type ReactElement, useState } from 'react';
import { Sheet, Text } from '@/components';
import { useUser } from '@/hooks';
import { t } from '@/i18n';
import type { Mutation } from '@/store';
import { useMarkLeft, useReleaseBeds } from '../api';
import { BulkResult, type SelectionSheetProps } from './BulkResult';
import { GiveBackOffer } from './GiveBackOffer';

type Vacated = Bulk & { bedIds: Id[] };

interface ReleaseSheetProps extends SelectionSheetProps {
  /** Of a single worker, shown in place of the head count. */
  name?: string;
}

interface VacateSheetProps extends ReleaseSheetProps {
  action: 'release' | 'markLeft';
  mutation: Mutation<{ workerIds: Id[] }, Vacated>;
}

const SUMMARIES = { release: 'housing.released', markLeft: 'housing.markedLeft' } as const;

function VacateSheet(props: VacateSheetProps): ReactElement {
  const { action, mutation, workerIds, name, ...exits } = props;
  const isManager = useUser().role === 'company';
  const [result, setResult] = useState<Vacated>();
  const title = t(`housing.${action}`);
  if (result) {
    const shown = { ...exits, title, result, summaryKey: SUMMARIES[action] };
    return isManager && result.bedIds.length > 0 ? (
      <GiveBackOffer {...shown} bedIds={result.bedIds} />
    ) : (
      <BulkResult {...shown} />
    );
  }
  return (
    <Sheet
      title={title}
      subtitle={name || t('common.workers', { count: workerIds.length })}
      onClose={exits.onClose}
      error={mutation.failure?.message}
      action={{
        kind: 'danger',
        label: title,
        busy: mutation.isSending,
        onPress: async () => setResult((await mutation.send({ workerIds })).data),
      }}
    >
      <Text ink="second">{t(`housing.${action}Effect`)}</Text>
    </Sheet>
  );
}

export function ReleaseSheet(props: ReleaseSheetProps): ReactElement {
  return <VacateSheet {...props} action="release" mutation={useReleaseBeds()} />;
}

export function MarkLeftSheet(props: ReleaseSheetProps): ReactElement {
  return <VacateSheet {...props} action="markLeft" mutation={useMarkLeft()} />;
}
