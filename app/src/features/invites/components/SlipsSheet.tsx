import type { Bulk, Id } from '@housing/domain';
import { useEffect, useState, type ReactElement } from 'react';
import { Note, Sheet, Skeleton, SkippedSheet, Text } from '@/components';
import { format, t } from '@/i18n';
import { openFile } from '@/services/openFile';
import { usePlanSlips, usePrintSlips } from '../api';

interface SlipsSheetProps {
  workerIds: Id[];
  onClose: () => void;
}

/** The PDF is kept while the sheet is open, since asking for it again would void its codes. */
function ReadySlips({ bytes, onClose }: { bytes: ArrayBuffer; onClose: () => void }): ReactElement {
  const file = { name: 'invite-slips.pdf', bytes };
  return (
    <Sheet
      title={t('invites.slips')}
      onClose={onClose}
      secondAction={{
        icon: 'share-outline',
        label: t('common.share'),
        onPress: () => void openFile(file, 'share'),
      }}
      action={{
        icon: 'print-outline',
        label: t('common.print'),
        onPress: () => void openFile(file, 'print'),
      }}
    >
      <Note tone="good" icon="checkmark-circle" message={t('invites.slipsReady')} />
    </Sheet>
  );
}

export function SlipsSheet(props: SlipsSheetProps): ReactElement {
  const { onClose } = props;
  const [workerIds] = useState(props.workerIds);
  const { send: askForPlan, failure } = usePlanSlips();
  const print = usePrintSlips();
  const [plan, setPlan] = useState<Bulk>();
  const [bytes, setBytes] = useState<ArrayBuffer>();
  useEffect(() => {
    void askForPlan({ workerIds }).then(({ data }) => setPlan(data));
  }, [askForPlan, workerIds]);

  if (bytes) return <ReadySlips bytes={bytes} onClose={onClose} />;
  if (!plan) {
    const tooMany = failure?.kind === 'refused' ? failure.problem.fields?.workerIds : undefined;
    return (
      <Sheet title={t('invites.slips')} onClose={onClose} error={tooMany ?? failure?.message}>
        {!failure && <Skeleton cards={1} />}
      </Sheet>
    );
  }
  const make = {
    label: t('invites.makeSlips', { number: format.number(plan.done.length) }),
    busy: print.isSending,
    onPress: () => void print.send({ workerIds }).then(({ data }) => setBytes(data)),
  };
  const hasSlips = plan.done.length > 0;
  return (
    <SkippedSheet
      title={t('invites.slips')}
      skipped={plan.skipped}
      error={print.failure?.message}
      action={hasSlips ? make : undefined}
      onClose={onClose}
    >
      {hasSlips && <Text ink="second">{t('invites.slipsMessage')}</Text>}
    </SkippedSheet>
  );
}
