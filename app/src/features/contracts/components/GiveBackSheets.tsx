import { bedCountField, checkInput } from '@housing/domain';
import { useState, type ReactElement } from 'react';
import { Button, ConfirmSheet, Field, Input, Sheet } from '@/components';
import { format, language, t } from '@/i18n';
import { go } from '@/navigation/go';
import { showToast } from '@/services/toast';
import { useUndoGiveBack } from '../api';
import { useGiveBack } from '../hooks/useGiveBack';
import { Effects, type ContractSheetProps } from './Effects';
import { GiveBackPreview } from './GiveBackPreview';

export function GiveBackSheet({ contract, onClose }: ContractSheetProps): ReactElement {
  const { id: contractId, propertyId, assignedWorkers, leavingBeds } = contract;
  const emptyBeds = contract.bedCount - assignedWorkers - leavingBeds;
  const [typed, setTyped] = useState(String(Math.max(1, emptyBeds)));
  const { value: bedCount, fields } = checkInput(bedCountField, typed, language);
  const { preview, button, error } = useGiveBack(
    bedCount ? { contractId, bedCount } : null,
    onClose,
  );

  function chooseOnMap(): void {
    onClose();
    go.to('BedMap', { propertyId });
  }

  return (
    <Sheet
      title={t('contracts.action.giveBack')}
      subtitle={contract.propertyName}
      onClose={onClose}
      error={error}
      action={button}
    >
      <Field label={t('contracts.bedCount')} hint={t('contracts.emptyFirst')} error={fields?.['']}>
        <Input
          leftToRight
          inputMode="numeric"
          aria-label={t('contracts.bedCount')}
          value={typed}
          onChangeText={setTyped}
          isWrong={!bedCount}
        />
      </Field>
      {bedCount !== undefined && <GiveBackPreview preview={preview} />}
      <Button
        small
        kind="text"
        icon="grid-outline"
        label={t('contracts.chooseOnMap')}
        onPress={chooseOnMap}
      />
    </Sheet>
  );
}

export function UndoGiveBackSheet({ contract, onClose }: ContractSheetProps): ReactElement {
  const { id, leavingBeds, lastDay, savingHalalas } = contract;
  const { send } = useUndoGiveBack();
  return (
    <ConfirmSheet
      title={t('contracts.undoGiveBackTitle')}
      message={t('contracts.undoGiveBackMessage')}
      confirmLabel={t('contracts.keepBeds')}
      onConfirm={() => send({ id })}
      onDone={() => showToast(t('contracts.bedsKept'))}
      onClose={onClose}
    >
      <Effects
        beds={leavingBeds}
        when={{ label: t('contracts.lastDay'), value: format.day(lastDay) }}
        money={{ label: t('contracts.monthlyCost'), halalas: savingHalalas }}
      />
    </ConfirmSheet>
  );
}
