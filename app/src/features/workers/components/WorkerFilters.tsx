import { type WorkerCounts, type WorkerFilter, workerStatusSchema } from '@housing/domain';
import { type ReactElement, useState } from 'react';
import { Chips, Field, FilterChips, type Option, SearchStrip, Sheet } from '@/components';
import { t } from '@/i18n';

interface FilterProps {
  counts: WorkerCounts;
  filter: WorkerFilter;
  onChange: (filter: WorkerFilter) => void;
}

const everyone: Option<undefined> = { value: undefined, label: t('common.all') };

function FilterSheet(props: FilterProps & { onClose: () => void }): ReactElement {
  const { counts, filter, onChange, onClose } = props;
  const [draft, setDraft] = useState({ propertyId: filter.propertyId, crew: filter.crew });
  const apply = (chosen: typeof draft): void => {
    onChange({ ...filter, ...chosen });
    onClose();
  };
  const properties = counts.properties.map(({ id, name, count }) => ({
    value: id,
    label: name,
    count,
  }));
  const crews = counts.crews.map(({ name, count }) => ({ value: name, label: name, count }));
  const groups = [
    { key: 'propertyId', label: t('workers.property'), options: properties },
    { key: 'crew', label: t('workers.field.crew'), options: crews },
  ] as const;
  return (
    <Sheet
      title={t('common.filters')}
      onClose={onClose}
      action={{ label: t('common.apply'), onPress: () => apply(draft) }}
      secondAction={{
        label: t('common.clearFilters'),
        onPress: () => apply({ propertyId: undefined, crew: undefined }),
      }}
    >
      {groups
        .filter(({ options }) => options.length > 0)
        .map(({ key, label, options }) => (
          <Field key={key} label={label}>
            <Chips<string | undefined>
              label={label}
              options={[everyone, ...options]}
              value={draft[key]}
              onChange={(value) => setDraft({ ...draft, [key]: value })}
            />
          </Field>
        ))}
    </Sheet>
  );
}

/** Offers only what would narrow this company's list. */
export function WorkerFilters(props: FilterProps): ReactElement {
  const { counts, filter, onChange } = props;
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const filterCount = [filter.propertyId, filter.crew].filter(Boolean).length;
  const hasGroups = filterCount > 0 || counts.crews.length > 0 || counts.properties.length > 1;
  // The counts are of the whole company, so they would mislead beside another filter.
  const showsCounts = filterCount === 0 && !filter.search;
  const statuses = workerStatusSchema.options
    .filter((status) => counts.statuses[status] > 0 || status === filter.status)
    .map((status) => ({
      value: status,
      label: t(`workers.status.${status}`),
      count: showsCounts ? counts.statuses[status] : undefined,
    }));
  return (
    <>
      <SearchStrip
        placeholder={t('workers.search')}
        value={filter.search ?? ''}
        onChange={(search) => onChange({ ...filter, search })}
        filterCount={filterCount}
        onFilter={hasGroups ? () => setIsSheetOpen(true) : undefined}
      />
      {(statuses.length > 1 || filter.status || counts.statuses.left > 0) && (
        <FilterChips<WorkerFilter['status']>
          options={[everyone, ...statuses]}
          value={filter.status}
          onChange={(status) => onChange({ ...filter, status })}
        />
      )}
      {isSheetOpen && <FilterSheet {...props} onClose={() => setIsSheetOpen(false)} />}
    </>
  );
}
