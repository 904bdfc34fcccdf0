import { bedCountField, type GiveBackEffect, type Id } from '@housing/domain';
import { useEffect, useState, type ReactElement } from 'react';
import { z } from 'zod';
import { ErrorStrip, Note, Sheet, Skeleton, TextField } from '@/components';
import { useCallForm, useIsOnline } from '@/hooks';
import { format, t } from '@/i18n';
import type { Outcome } from '@/services/failure';
import { showToast } from '@/services/toast';
import { useGiveBack } from '../api';
import { Effects, type ContractSheetProps } from './Effects';

const countSchema = z.object({ bedCount: bedCountField });

/** What giving back this many beds would do. Undefined until the server has said. */
function usePreview(contractId: Id, bedCount?: number): Outcome<GiveBackEffect> | undefined {
  const { send } = useGiveBack();
  const isOnline = useIsOnline();
  const [preview, setPreview] = useState<{ bedCount: number; outcome: Outcome<GiveBackEffect> }>();
  useEffect(() => {
    if (!bedCount) return undefined;
    let isWanted = true;
    void send({ contractId, bedCount, dryRun: true }).then(
      (outcome) => isWanted && setPreview({ bedCount, outcome }),
    );
    return () => {
      isWanted = false;
    };
  }, [send, contractId, bedCount, isOnline]);
  return preview?.bedCount === bedCount ? preview?.outcome : undefined;
}

function Preview({ effect }: { effect: GiveBackEffect }): ReactElement {
  return (
    <>
      <Effects
        beds={effect.bedCount}
        workers={effect.workerCount}
        when={{ label: t('contracts.lastDay'), value: format.day(effect.lastDay) }}
        money={{ label: t('contracts.monthlySaving'), halalas: effect.savingHalalas }}
      />
      {effect.workerCount > 0 && <Note tone="caution" message={t('contracts.giveBackEvicts')} />}
      {effect.cancelledContracts > 0 && (
        <Note tone="caution" message={t('contracts.giveBackCancels')} />
      )}
    </>
  );
}

export function GiveBackSheet({ contract, onClose }: ContractSheetProps): ReactElement {
  const { id: contractId, assignedWorkers, leavingBeds } = contract;
  const emptyBeds = contract.bedCount - assignedWorkers - leavingBeds;
  const { send } = useGiveBack();
  const form = useCallForm({
    schema: countSchema,
    defaults: { bedCount: emptyBeds > 0 ? String(emptyBeds) : '' },
    send: ({ bedCount }) => send({ contractId, bedCount }),
    onSaved: ({ bedCount, lastDay }) => {
      showToast(t('contracts.leaving', { count: bedCount, day: lastDay }));
      onClose();
    },
  });
  const bedCount = bedCountField.safeParse(form.watch('bedCount')).data;
  const preview = usePreview(contractId, bedCount);
  return (
    <Sheet
      title={t('contracts.action.giveBack')}
      subtitle={contract.propertyName}
      form={form}
      onClose={onClose}
      action={{
        label: t('contracts.giveBack'),
        disabled: Boolean(bedCount) && !preview?.data,
        onPress: form.submit,
      }}
    >
      <TextField
        form={form}
        name="bedCount"
        kind="number"
        label={t('contracts.bedCount')}
        hint={t('contracts.emptyFirst')}
      />
      {bedCount && !preview ? <Skeleton cards={1} /> : null}
      <ErrorStrip message={preview?.failure?.message} />
      {preview?.data && <Preview effect={preview.data} />}
    </Sheet>
  );
}
