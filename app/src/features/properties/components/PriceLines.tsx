import type { Price } from '@housing/domain';
import type { ReactElement } from 'react';
import { FactRow, Rows } from '@/components';
import { format, t } from '@/i18n';

interface PriceLinesProps {
  price: Price;
  /** Given, the sum goes on to the monthly total for this many beds. */
  bedCount?: number;
}

/** Every part of a price. It belongs in a `<Card rows>`. */
export function PriceLines({ price, bedCount }: PriceLinesProps): ReactElement {
  const hasBeds = bedCount !== undefined;
  return (
    <Rows>
      <FactRow label={t('properties.bedRate')} value={format.money(price.bedRateHalalas)} />
      {price.fees.map((fee, index) => (
        <FactRow key={index} label={fee.name} value={format.money(fee.amountHalalas)} />
      ))}
      <FactRow
        total={!hasBeds}
        label={t('properties.perBedMonthly')}
        value={format.money(price.perBedHalalas)}
      />
      {hasBeds && <FactRow label={t('properties.beds')} value={format.number(bedCount)} />}
      {hasBeds && (
        <FactRow
          total
          label={t('properties.monthlyTotal')}
          value={format.money(price.perBedHalalas * bedCount)}
        />
      )}
    </Rows>
  );
}
