import { bedStatusSchema, type BedStatus } from '@housing/domain';
import type { ReactElement } from 'react';
import { FilterChips, type Option } from '@/components';
import { t } from '@/i18n';
import { bedLooks } from './BedMark';

interface StatusFilterProps {
  counts: Record<BedStatus, number>;
  value: BedStatus | undefined;
  onChange: (status: BedStatus | undefined) => void;
}

/** Doubles as the map's legend: each chip carries the sign of its beds. */
export function StatusFilter({ counts, ...choice }: StatusFilterProps): ReactElement {
  const options: Option<BedStatus | undefined>[] = bedStatusSchema.options
    .filter((status) => counts[status] > 0 || status === choice.value)
    .map((status) => ({
      value: status,
      label: t(`bedMap.status.${status}`),
      icon: bedLooks[status].icon,
      count: counts[status],
    }));
  return (
    <FilterChips
      {...choice}
      label={t('common.filters')}
      options={[{ value: undefined, label: t('common.all') }, ...options]}
    />
  );
}
