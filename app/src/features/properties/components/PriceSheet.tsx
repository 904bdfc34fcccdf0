import { feeNameField, formatAmount, MAX_FEES, newPriceSchema, riyalsField } from '@housing/domain';
import type { ReactElement } from 'react';
import { useFieldArray } from 'react-hook-form';
import { z } from 'zod';
import { Button, Column, DateField, IconButton, Row, Sheet, TextField } from '@/components';
import { useCallForm, useToday } from '@/hooks';
import { t } from '@/i18n';
import { showToast } from '@/services/toast';
import { useSetPrice } from '../api';
import type { PropertySheetProps } from './ReviewSheets';

/** The call's own fields, with each amount typed in riyals. */
const typedPriceSchema = newPriceSchema.extend({
  bedRateHalalas: riyalsField,
  fees: z.array(z.object({ name: feeNameField, amountHalalas: riyalsField })),
});

export function PriceSheet({ property: { id, price }, onClose }: PropertySheetProps): ReactElement {
  const today = useToday();
  const { send } = useSetPrice();
  const form = useCallForm({
    schema: typedPriceSchema,
    defaults: {
      effectiveFrom: today,
      bedRateHalalas: price ? formatAmount(price.bedRateHalalas) : '',
      fees:
        price?.fees.map((fee) => ({ ...fee, amountHalalas: formatAmount(fee.amountHalalas) })) ??
        [],
    },
    send: (_, checked) => send({ id, ...checked }),
    onSaved: () => {
      showToast(t('properties.priceSaved'));
      onClose();
    },
  });
  const fees = useFieldArray({ control: form.control, name: 'fees' });
  const amount = { form, kind: 'decimal', unit: t('properties.riyals') } as const;
  return (
    <Sheet
      title={t('properties.setPrice')}
      subtitle={t('properties.perBedMonthly')}
      form={form}
      onClose={onClose}
      action={{ label: t('common.save'), onPress: form.submit }}
    >
      <TextField {...amount} name="bedRateHalalas" label={t('properties.bedRate')} />
      {fees.fields.map((fee, index) => (
        <Row key={fee.id} align="flex-end">
          <Column grow>
            <TextField form={form} name={`fees.${index}.name`} label={t('properties.feeName')} />
          </Column>
          <Column grow>
            <TextField
              {...amount}
              name={`fees.${index}.amountHalalas`}
              label={t('properties.feeAmount')}
            />
          </Column>
          <IconButton
            kind="text"
            icon="trash-outline"
            label={t('properties.removeFee')}
            onPress={() => fees.remove(index)}
          />
        </Row>
      ))}
      {fees.fields.length < MAX_FEES && (
        <Button
          kind="tonal"
          small
          icon="add"
          label={t('properties.addFee')}
          onPress={() => fees.append({ name: '', amountHalalas: '' })}
        />
      )}
      <DateField
        form={form}
        name="effectiveFrom"
        min={today}
        label={t('properties.effectiveFrom')}
        hint={t('properties.priceHint')}
      />
    </Sheet>
  );
}
