import {
  formatAmount,
  orBlank,
  riyalsField,
  unitFilterSchema,
  type UnitFilter,
} from '@housing/domain';
import type { ReactElement } from 'react';
import { z } from 'zod';
import { ChoiceField, PickerField, Sheet, TextField } from '@/components';
import { useCallForm } from '@/hooks';
import { t } from '@/i18n';
import { cityOptions, genderOptions } from './propertyTexts';

const { city, gender, beds } = unitFilterSchema.shape;
const typedFilterSchema = z.object({
  city: city.nullable(),
  gender: gender.nullable(),
  beds: orBlank(
    z
      .string()
      .transform((typed): string | number => typed)
      .pipe(beds.unwrap()),
  ),
  ceiling: orBlank(riyalsField),
});

const everything = { value: null, label: t('common.all') };

interface UnitFilterSheetProps {
  filter: UnitFilter;
  onChange: (filter: UnitFilter) => void;
  onClose: () => void;
}

export function UnitFilterSheet({ filter, onChange, onClose }: UnitFilterSheetProps): ReactElement {
  function apply(chosen: UnitFilter): void {
    onChange(chosen);
    onClose();
  }
  const form = useCallForm({
    schema: typedFilterSchema,
    defaults: {
      city: filter.city ?? null,
      gender: filter.gender ?? null,
      beds: String(filter.beds ?? ''),
      ceiling: filter.maxPriceHalalas ? formatAmount(filter.maxPriceHalalas) : '',
    },
    send: async (_, checked) => ({ data: checked }),
    onSaved: (_, checked) =>
      apply({
        city: checked.city ?? undefined,
        gender: checked.gender ?? undefined,
        beds: checked.beds ?? undefined,
        maxPriceHalalas: checked.ceiling ?? undefined,
      }),
  });
  return (
    <Sheet
      title={t('common.filters')}
      onClose={onClose}
      action={{ label: t('common.apply'), onPress: form.submit }}
      secondAction={{ label: t('common.clearFilters'), onPress: () => apply({}) }}
    >
      <PickerField
        form={form}
        name="city"
        label={t('common.city')}
        options={[everything, ...cityOptions]}
      />
      <TextField form={form} name="beds" kind="number" label={t('properties.bedsNeeded')} />
      <ChoiceField
        form={form}
        name="gender"
        label={t('properties.housingFor')}
        options={[everything, ...genderOptions]}
      />
      <TextField
        form={form}
        name="ceiling"
        kind="decimal"
        unit={t('properties.riyals')}
        label={t('properties.priceCeiling')}
        hint={t('properties.priceCeilingHint')}
        submits
      />
    </Sheet>
  );
}
