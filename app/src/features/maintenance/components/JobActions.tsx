import { resolutionSchema, type Id, type JobsOutcome } from '@housing/domain';
import { useState, type ReactElement } from 'react';
import { Button, Chips, ListCard, PagedList, Sheet, TextField } from '@/components';
import { useCallForm } from '@/hooks';
import { t } from '@/i18n';
import { showToast } from '@/services/toast';
import { useAssignees, useAssignJobs, useResolveJobs, useStartJobs } from '../api';

/** One job, or those that are ticked. */
interface Batch {
  jobIds: Id[];
  name: string;
  isStarted?: boolean;
}

interface JobSheetProps extends Batch {
  onDone: (outcome: JobsOutcome | undefined) => void;
  onClose: () => void;
}

const presets = (['repaired', 'replaced', 'cleaned', 'noFault'] as const).map((preset) => {
  const label = t(`jobs.preset.${preset}`);
  return { value: label, label };
});

function ResolveSheet({ jobIds, name, onDone, onClose }: JobSheetProps): ReactElement {
  const { send } = useResolveJobs();
  const form = useCallForm({
    schema: resolutionSchema,
    defaults: { note: '' },
    send: ({ note }) => send({ jobIds, note }),
    onSaved: onDone,
  });
  const lines = form.watch('note').split('\n');
  const typed = lines.filter((line) => !presets.some(({ value }) => value === line));
  return (
    <Sheet
      title={t('jobs.resolve')}
      subtitle={name}
      form={form}
      onClose={onClose}
      action={{ label: t('jobs.markResolved'), onPress: form.submit, busy: form.isSaving }}
    >
      <Chips
        options={presets}
        value={lines[0]}
        onChange={(preset) =>
          form.reset(
            { note: [preset, ...typed].join('\n').trim() },
            { keepDefaultValues: typed.some(Boolean) },
          )
        }
      />
      <TextField form={form} name="note" kind="multiline" label={t('jobs.note')} />
    </Sheet>
  );
}

function AssignSheet({ jobIds, name: subtitle, onDone, onClose }: JobSheetProps): ReactElement {
  const staff = useAssignees();
  const { send, failure, isSending } = useAssignJobs();
  const assign = async (staffId: Id): Promise<void> => {
    if (!isSending) onDone((await send({ jobIds, staffId })).data);
  };
  return (
    <Sheet
      list
      title={t('jobs.assignTo')}
      subtitle={subtitle}
      error={failure?.message}
      onClose={onClose}
    >
      <PagedList
        query={{ ...staff, items: staff.items.filter(({ disabled }) => !disabled) }}
        empty={{ icon: 'people', title: t('common.noMatches') }}
        renderItem={({ id, name }) => (
          <ListCard title={name} initial={name} onPress={() => assign(id)} />
        )}
      />
    </Sheet>
  );
}

interface JobActions {
  /** Buttons that share a row. */
  buttonsFor: (batch: Batch) => ReactElement;
  /** Belongs to the screen, since a list's rows are recycled. */
  sheet: ReactElement | undefined;
}

export function useJobActions(afterwards?: () => void): JobActions {
  const start = useStartJobs();
  const [open, setOpen] = useState<{ Form: typeof AssignSheet; batch: Batch }>();

  function finish(outcome: JobsOutcome | undefined): void {
    if (!outcome) return;
    const counts = { done: outcome.done.length, skipped: outcome.skipped.length };
    if (counts.skipped === 0) showToast(t('jobs.updated', counts));
    else showToast(t('jobs.partlyUpdated', counts), 'brand');
    setOpen(undefined);
    afterwards?.();
  }

  const shared = { grow: true, small: true, disabled: start.isSending };
  return {
    sheet: open && <open.Form {...open.batch} onDone={finish} onClose={() => setOpen(undefined)} />,
    buttonsFor: (batch) => (
      <>
        <Button
          {...shared}
          kind="secondary"
          label={t('jobs.assign')}
          onPress={() => setOpen({ Form: AssignSheet, batch })}
        />
        {!batch.isStarted && (
          <Button
            {...shared}
            kind="secondary"
            label={t('jobs.start')}
            onPress={async () => finish(await start.run({ jobIds: batch.jobIds }))}
          />
        )}
        <Button
          {...shared}
          kind="tonal"
          label={t('jobs.resolve')}
          onPress={() => setOpen({ Form: ResolveSheet, batch })}
        />
      </>
    ),
  };
}
