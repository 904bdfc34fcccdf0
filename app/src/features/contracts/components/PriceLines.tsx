import { isolateName, monthlyTotalOf, type Price } from '@housing/domain';
import type { ReactElement } from 'react';
import { Card, FactRow, Rows } from '@/components';
import { format, t } from '@/i18n';
import { bedsText } from './contractTexts';

export function PriceLines({ price, bedCount }: { price: Price; bedCount?: number }): ReactElement {
  return (
    <Card rows>
      <Rows>
        <FactRow label={t('contracts.bedRate')} value={format.money(price.bedRateHalalas)} />
        {price.fees.map(({ name, amountHalalas }, index) => (
          <FactRow key={index} label={isolateName(name)} value={format.money(amountHalalas)} />
        ))}
        <FactRow label={t('contracts.perBed')} value={format.money(price.perBedHalalas)} />
        {bedCount !== undefined && (
          <FactRow
            total
            label={bedsText(bedCount)}
            value={format.money(monthlyTotalOf(price, bedCount))}
          />
        )}
      </Rows>
    </Card>
  );
}
