import type { Gender, MapBed } from '@housing/domain';
import { useState, type ReactElement } from 'react';
import { ActionRow, ConfirmSheet, Rows, Sheet } from '@/components';
import { BedPickerSheet, ReleaseSheet } from '@/features/housing';
import { useUser } from '@/hooks';
import { t } from '@/i18n';
import { go } from '@/navigation/go';
import { showToast } from '@/services/toast';
import { useReplaceBed } from '../api';
import { ServiceRow } from './ServiceRow';
import { WorkerPickerSheet } from './WorkerPickerSheet';

type Step = 'menu' | 'assign' | 'move' | 'release' | 'replace';

interface BedSheetProps {
  bed: MapBed;
  onClose: () => void;
}

function ReplaceSheet({ bed: { id, label }, onClose }: BedSheetProps): ReactElement {
  const replace = useReplaceBed();
  return (
    <ConfirmSheet
      title={t('bedMap.replace')}
      message={t('bedMap.replaceMessage', { label })}
      confirmLabel={t('bedMap.replace')}
      onConfirm={() => replace.send({ id })}
      onDone={(replacement) => showToast(t('bedMap.replaced', replacement))}
      onClose={onClose}
    />
  );
}

function BedMenu(props: BedSheetProps & { onChoose: (step: Step) => void }): ReactElement {
  const { bed, onClose, onChoose } = props;
  const { label, status, occupant, contractId } = bed;
  const isStaff = useUser().role === 'staff';
  const open = (screen: 'WorkerDetail' | 'Contract', id: string): void => {
    onClose();
    go.to(screen, { id });
  };
  return (
    <Sheet
      title={t('bedMap.bed', { label })}
      subtitle={occupant?.name ?? t(`bedMap.status.${status}`)}
      onClose={onClose}
    >
      <Rows>
        {status === 'booked' && (
          <ActionRow
            icon="person-add"
            title={t('bedMap.assign')}
            onPress={() => onChoose('assign')}
          />
        )}
        {occupant && (
          <ActionRow
            icon="swap-horizontal"
            title={t('housing.moveOrSwap')}
            onPress={() => onChoose('move')}
          />
        )}
        {occupant && (
          <ActionRow icon="exit" title={t('bedMap.release')} onPress={() => onChoose('release')} />
        )}
        {occupant && (
          <ActionRow
            icon="person"
            title={t('bedMap.openWorker')}
            onPress={() => open('WorkerDetail', occupant.id)}
          />
        )}
        {contractId !== null && (
          <ActionRow
            icon="document-text"
            title={t('bedMap.openContract')}
            onPress={() => open('Contract', contractId)}
          />
        )}
        {isStaff && contractId !== null && (
          <ActionRow
            icon="build"
            tone="caution"
            title={t('bedMap.replace')}
            onPress={() => onChoose('replace')}
          />
        )}
        {isStaff && contractId === null && <ServiceRow bed={bed} onDone={onClose} />}
      </Rows>
    </Sheet>
  );
}

/** What a bed offers. A company's free bed goes straight to choosing its worker. */
export function BedSheets({
  bed,
  gender,
  onClose,
}: BedSheetProps & { gender: Gender }): ReactElement {
  const { id, status, contractId, occupant } = bed;
  const [step, setStep] = useState<Step>(status === 'free' && contractId ? 'assign' : 'menu');
  if (step === 'assign') return <WorkerPickerSheet bed={bed} gender={gender} onClose={onClose} />;
  if (step === 'replace') return <ReplaceSheet bed={bed} onClose={onClose} />;
  if (step === 'move' && occupant) {
    return <BedPickerSheet worker={{ ...occupant, bed: { bedId: id } }} onClose={onClose} />;
  }
  if (step === 'release' && occupant) {
    return <ReleaseSheet workerIds={[occupant.id]} name={occupant.name} onClose={onClose} />;
  }
  return <BedMenu bed={bed} onClose={onClose} onChoose={setStep} />;
}
