import type { ContractDetail } from '@housing/domain';
import type { ReactElement } from 'react';
import { Card, FactRow, Rows } from '@/components';
import { format, t } from '@/i18n';

export interface ContractSheetProps<Contract = ContractDetail> {
  contract: Contract;
  onClose: () => void;
}

interface EffectsProps {
  beds: number;
  workers?: number;
  /** The day from or until which it applies. */
  when: { label: string; value: string };
  money: { label: string; halalas: number };
}

/** What a change to a contract affects: beds, people, a date and riyals. */
export function Effects({ beds, workers, when, money }: EffectsProps): ReactElement {
  return (
    <Card rows tone="neutral">
      <Rows>
        <FactRow icon="bed-outline" label={t('contracts.beds')} value={format.number(beds)} />
        {workers !== undefined && (
          <FactRow
            icon="people-outline"
            label={t('contracts.workersInThem')}
            value={format.number(workers)}
          />
        )}
        <FactRow icon="calendar-outline" {...when} />
        <FactRow total label={money.label} value={format.money(money.halalas)} />
      </Rows>
    </Card>
  );
}
