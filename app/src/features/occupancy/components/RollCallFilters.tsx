import type { Presence } from '@housing/domain';
import type { ReactElement } from 'react';
import { FilterChips, type Option, SearchStrip, ToggleChips } from '@/components';
import { t } from '@/i18n';
import { PRESENCES } from './presence';

export interface RollFilter {
  status: keyof Presence | 'noBed';
  /** None means all. */
  crews: string[];
  search?: string;
}

interface RollCallFiltersProps {
  crews: (Presence & { name: string | null })[] | undefined;
  withoutBed: number;
  filter: RollFilter;
  onChange: (filter: RollFilter) => void;
}

export function RollCallFilters(props: RollCallFiltersProps): ReactElement {
  const { crews, withoutBed, filter, onChange } = props;
  const { status } = filter;
  const statuses: Option<RollFilter['status']>[] = PRESENCES.map((value) => ({
    value,
    label: t(`workers.status.${value}`),
    count: crews?.reduce((total, crew) => total + crew[value], 0),
  }));
  if (withoutBed > 0 || status === 'noBed') {
    statuses.push({ value: 'noBed', label: t('workers.status.noBed'), count: withoutBed });
  }
  const crewOptions = (crews ?? []).flatMap(({ name, ...counts }) =>
    name && status !== 'noBed' && (counts[status] > 0 || filter.crews.includes(name))
      ? { value: name, label: name, count: counts[status] }
      : [],
  );
  return (
    <>
      <SearchStrip
        placeholder={t('workers.search')}
        value={filter.search ?? ''}
        onChange={(search) => onChange({ ...filter, search })}
      />
      <FilterChips
        options={statuses}
        value={status}
        onChange={(chosen) => onChange({ ...filter, status: chosen })}
      />
      {crewOptions.length > 0 && (
        <ToggleChips
          label={t('workers.field.crew')}
          options={crewOptions}
          values={filter.crews}
          onChange={(chosen) => onChange({ ...filter, crews: chosen })}
        />
      )}
    </>
  );
}
