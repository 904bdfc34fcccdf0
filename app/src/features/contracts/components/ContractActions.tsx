import type { ContractAction, ContractDetail } from '@housing/domain';
import { useState, type ComponentType, type ReactElement } from 'react';
import { ActionRow, Card, Rows, type IconName } from '@/components';
import { t } from '@/i18n';
import type { Tone } from '@/theme';
import { ApproveSheet, RejectSheet } from './AnswerSheets';
import type { ContractSheetProps } from './Effects';
import { CancelSheet, UndoCancelSheet, WithdrawSheet } from './EndingSheets';
import { GiveBackSheet, UndoGiveBackSheet } from './GiveBackSheets';
import { RenewSheet } from './RenewSheet';

interface Offer {
  icon: IconName;
  tone: Tone;
  sheet: ComponentType<ContractSheetProps>;
}

/** In the order shown: those that end a contract come last. */
const offers: Record<ContractAction, Offer> = {
  approve: { icon: 'checkmark-circle', tone: 'good', sheet: ApproveSheet },
  undoCancel: { icon: 'arrow-undo', tone: 'good', sheet: UndoCancelSheet },
  undoGiveBack: { icon: 'arrow-undo', tone: 'good', sheet: UndoGiveBackSheet },
  renew: { icon: 'refresh', tone: 'brand', sheet: RenewSheet },
  giveBack: { icon: 'bed', tone: 'indigo', sheet: GiveBackSheet },
  reject: { icon: 'close-circle', tone: 'bad', sheet: RejectSheet },
  withdraw: { icon: 'close-circle', tone: 'bad', sheet: WithdrawSheet },
  cancel: { icon: 'close-circle', tone: 'bad', sheet: CancelSheet },
};

export function ContractActions({ contract }: { contract: ContractDetail }): ReactElement {
  const [chosen, setChosen] = useState<ContractAction>();
  const ChosenSheet = chosen && offers[chosen].sheet;
  const rows = (Object.keys(offers) as ContractAction[])
    .filter((action) => contract.actions.includes(action))
    .map((action) => (
      <ActionRow
        key={action}
        icon={offers[action].icon}
        tone={offers[action].tone}
        title={t(`contracts.action.${action}`)}
        onPress={() => setChosen(action)}
      />
    ));
  return (
    <>
      {rows.length > 0 && (
        <Card rows>
          <Rows>{rows}</Rows>
        </Card>
      )}
      {ChosenSheet && <ChosenSheet contract={contract} onClose={() => setChosen(undefined)} />}
    </>
  );
}
