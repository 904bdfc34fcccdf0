import {
  addDays,
  addHours,
  type Bulk,
  checkTimeSchema,
  type CheckType,
  dayOf,
  daysBetween,
  type Id,
  MAX_BACKDATING_HOURS,
  timeOf,
} from '@housing/domain';
import { type ReactElement, useState } from 'react';
import { Button, ChoiceField, Sheet, SkippedSheet, TextField } from '@/components';
import { useCallForm, useNow } from '@/hooks';
import { format, t } from '@/i18n';
import { showToast } from '@/services/toast';
import { useRecordChecks } from '../api';

interface Checks {
  type: CheckType;
  workerIds: Id[];
}

interface RecordSheetProps extends Checks {
  onSaved: (outcome: Bulk) => void;
  onClose: () => void;
}

function RecordSheet({ type, workerIds, onSaved, onClose }: RecordSheetProps): ReactElement {
  const now = useNow();
  const record = useRecordChecks();
  const form = useCallForm({
    schema: checkTimeSchema,
    defaults: { day: 'now', time: timeOf(now) },
    send: (_, { at }) => record.send({ type, workerIds, at }),
    onSaved,
  });
  const today = dayOf(now);
  const daysBack = daysBetween(dayOf(addHours(now, -MAX_BACKDATING_HOURS)), today);
  const days = Array.from({ length: daysBack + 1 }, (_, back) => addDays(today, -back));
  return (
    <Sheet
      title={t(`occupancy.confirmTitle.${type}`)}
      subtitle={t('common.workers', { count: workerIds.length })}
      form={form}
      onClose={onClose}
      action={{ label: t('occupancy.confirm'), onPress: form.submit, busy: form.isSaving }}
    >
      <ChoiceField
        form={form}
        name="day"
        label={t('occupancy.when')}
        options={[
          { value: 'now', label: t('occupancy.now') },
          ...days.map((day) => ({
            value: day,
            label: day === today ? t('occupancy.earlierToday') : format.day(day, 'EEEE d MMM'),
          })),
        ]}
      />
      {form.watch('day') !== 'now' && (
        <TextField
          form={form}
          name="time"
          kind="number"
          label={t('occupancy.time')}
          hint={t('occupancy.timeHint')}
          submits
        />
      )}
    </Sheet>
  );
}

function summaryOf(type: CheckType, { done }: Bulk): string {
  return t(`occupancy.recorded.${type}`, { workers: t('common.workers', { count: done.length }) });
}

export function RecordButton({
  type,
  workerIds,
  onDone,
}: Checks & { onDone: () => void }): ReactElement {
  // Held from the tap on, so that a refresh cannot change whom the sheet is about.
  const [asked, setAsked] = useState<Id[]>();
  const [partial, setPartial] = useState<Bulk>();

  function finish(outcome: Bulk): void {
    setAsked(undefined);
    if (outcome.done.length > 0) onDone();
    if (outcome.skipped.length > 0) setPartial(outcome);
    else showToast(summaryOf(type, outcome));
  }

  return (
    <>
      <Button
        icon={type === 'in' ? 'log-in-outline' : 'log-out-outline'}
        label={t(`occupancy.record.${type}`, { number: format.number(workerIds.length) })}
        disabled={workerIds.length === 0}
        onPress={() => setAsked(workerIds)}
      />
      {asked && (
        <RecordSheet
          type={type}
          workerIds={asked}
          onSaved={finish}
          onClose={() => setAsked(undefined)}
        />
      )}
      {partial && (
        <SkippedSheet
          title={t(`occupancy.event.${type}`)}
          summary={partial.done.length > 0 ? summaryOf(type, partial) : undefined}
          skipped={partial.skipped}
          onClose={() => setPartial(undefined)}
        />
      )}
    </>
  );
}
