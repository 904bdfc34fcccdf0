import { addDays, type Day, MAX_CHART_DAYS } from '@housing/domain';
import { type ReactElement, useState } from 'react';
import { DateInput, Field, FilterChips, Sheet } from '@/components';
import { useToday } from '@/hooks';
import { format, t } from '@/i18n';

export interface DayRange {
  from: Day;
  to: Day;
}

/** A number of days up to today, which moves on at midnight, or two chosen days. */
export type Period = number | DayRange;

const USUAL_LENGTHS = [7, 30, 90];

export function rangeOf(period: Period, today: Day): DayRange {
  return typeof period === 'number' ? { from: addDays(today, 1 - period), to: today } : period;
}

interface RangeFilterProps {
  period: Period;
  onChange: (period: Period) => void;
}

function RangeSheet({
  period,
  onChange,
  onClose,
}: RangeFilterProps & { onClose: () => void }): ReactElement {
  const today = useToday();
  const [draft, setDraft] = useState(rangeOf(period, today));
  const earliest = addDays(draft.to || today, 1 - MAX_CHART_DAYS);
  const isUsable = draft.from >= earliest && draft.from <= draft.to && draft.to <= today;
  const apply = (): void => {
    onChange(draft);
    onClose();
  };
  return (
    <Sheet
      title={t('occupancy.chooseDates')}
      onClose={onClose}
      error={isUsable ? undefined : t('occupancy.rangeRule')}
      action={{ label: t('common.apply'), onPress: apply, disabled: !isUsable }}
    >
      {(['from', 'to'] as const).map((end) => (
        <Field key={end} label={t(`occupancy.${end}`)}>
          <DateInput
            label={t(`occupancy.${end}`)}
            value={draft[end]}
            max={today}
            onChange={(day) => setDraft({ ...draft, [end]: day })}
          />
        </Field>
      ))}
    </Sheet>
  );
}

export function RangeFilter({ period, onChange }: RangeFilterProps): ReactElement {
  const [isChoosing, setIsChoosing] = useState(false);
  const isUsual = typeof period === 'number';
  const chosenDays = isUsual
    ? t('occupancy.dates')
    : `${format.day(period.from, 'd MMM')} – ${format.day(period.to, 'd MMM')}`;
  return (
    <>
      <FilterChips<number | 'chosen'>
        label={t('occupancy.chooseDates')}
        options={[
          ...USUAL_LENGTHS.map((count) => ({ value: count, label: t('common.days', { count }) })),
          { value: 'chosen', label: chosenDays, icon: 'calendar-outline' },
        ]}
        value={isUsual ? period : 'chosen'}
        onChange={(value) => (value === 'chosen' ? setIsChoosing(true) : onChange(value))}
      />
      {isChoosing && <RangeSheet {...{ period, onChange }} onClose={() => setIsChoosing(false)} />}
    </>
  );
}
