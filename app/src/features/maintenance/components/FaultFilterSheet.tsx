import { faultCategorySchema, type FaultCategory, type Id, type JobFilter } from '@housing/domain';
import { useState, type ReactElement } from 'react';
import { Chips, Field, Picker, Sheet, type Option } from '@/components';
import { useUser } from '@/hooks';
import { t } from '@/i18n';
import { useFaultFigures, useFaultPlaces } from '../api';
import { categoryLooks } from './faultLooks';

type FaultFilter = Pick<JobFilter, 'propertyId' | 'category'>;

export const everything: Option<undefined> = { value: undefined, label: t('common.all') };

const categories = faultCategorySchema.options.map((value) => ({
  value,
  label: t(`maintenance.category.${value}`),
  icon: categoryLooks[value].icon,
}));

interface FaultFilterSheetProps {
  filter: FaultFilter;
  onApply: (filter: FaultFilter) => void;
  onClose: () => void;
}

export function FaultFilterSheet({
  filter,
  onApply,
  onClose,
}: FaultFilterSheetProps): ReactElement {
  const isOwner = useUser().role === 'owner';
  const reportable = useFaultPlaces(isOwner ? null : {}).data;
  const owned = useFaultFigures(isOwner ? {} : null).data;
  const places = (reportable ?? owned)?.items ?? [];
  const [draft, setDraft] = useState({ propertyId: filter.propertyId, category: filter.category });
  const apply = (chosen: FaultFilter): void => {
    onApply(chosen);
    onClose();
  };
  return (
    <Sheet
      title={t('common.filters')}
      onClose={onClose}
      action={{ label: t('common.apply'), onPress: () => apply(draft) }}
      secondAction={{ label: t('common.clearFilters'), onPress: () => apply({}) }}
    >
      {places.length > 1 && (
        <Field label={t('maintenance.property')}>
          <Picker<Id | undefined>
            label={t('maintenance.property')}
            options={[everything, ...places.map(({ id, name }) => ({ value: id, label: name }))]}
            value={draft.propertyId}
            onChange={(propertyId) => setDraft({ ...draft, propertyId })}
          />
        </Field>
      )}
      <Field label={t('maintenance.category')}>
        <Chips<FaultCategory | undefined>
          label={t('maintenance.category')}
          options={[everything, ...categories]}
          value={draft.category}
          onChange={(category) => setDraft({ ...draft, category })}
        />
      </Field>
    </Sheet>
  );
}
