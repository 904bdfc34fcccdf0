import { isolateName, MAX_ROSTER_ROWS, rosterCalls } from '@housing/domain';
import type { ReactElement } from 'react';
import {
  Button,
  Card,
  EmptyState,
  ErrorStrip,
  Note,
  ProgressBar,
  Row,
  Screen,
  Shortcut,
  TextField,
} from '@/components';
import { type CallForm, useCallForm } from '@/hooks';
import { format, t } from '@/i18n';
import { go } from '@/navigation/go';
import { pickFile } from '@/services/pickFile';
import { showToast } from '@/services/toast';
import { genderChoices, ImportPreview } from '../components/ImportPreview';
import { type Preview, type RosterImport, useRosterImport } from '../hooks/useRosterImport';

/** Generous, since phones label CSV files in many ways; the server goes by the content. */
const ROSTER_TYPES = [
  'application/vnd.openxmlformats-officedocument.spreadsheetml.sheet',
  'application/vnd.ms-excel',
  'application/csv',
  'application/octet-stream',
  'text/*',
];

const pasteSchema = rosterCalls.importText.input.pick({ text: true });

interface StepProps {
  roster: RosterImport;
}

function SourceStep({
  roster,
  form,
}: StepProps & { form: CallForm<{ text: string }> }): ReactElement {
  const isReadingFile = roster.isBusy && !form.isSaving;
  async function chooseFile(): Promise<void> {
    const file = await pickFile(ROSTER_TYPES).catch(() => showToast(t('common.fileFailed'), 'bad'));
    if (file) await roster.read({ file });
  }
  return (
    <Screen title={t('roster.title')} form={form}>
      <Shortcut
        icon="document-attach"
        title={t('roster.chooseFile')}
        hint={
          isReadingFile
            ? t('roster.reading')
            : t('roster.fileHint', { rows: format.number(MAX_ROSTER_ROWS) })
        }
        busy={isReadingFile}
        onPress={chooseFile}
      />
      {isReadingFile && <ProgressBar fraction={roster.progress} label={t('roster.reading')} />}
      <ErrorStrip message={roster.error} />
      <Card>
        <TextField
          form={form}
          name="text"
          kind="multiline"
          label={t('roster.pasteLabel')}
          hint={t('roster.pasteHint')}
        />
        <Button
          kind="tonal"
          label={t('roster.readPasted')}
          busy={form.isSaving}
          disabled={isReadingFile}
          onPress={form.submit}
        />
      </Card>
      <Note message={t('roster.whatItNeeds')} />
    </Screen>
  );
}

function GenderQuestion({ roster, preview }: StepProps & { preview: Preview }): ReactElement {
  const workers = t('common.workers', { count: preview.report.withoutGender });
  return (
    <>
      <EmptyState
        icon="male-female"
        tone="brand"
        title={t('roster.genderTitle')}
        hint={t('roster.genderQuestion', { workers })}
      />
      <Row>
        {genderChoices.map(({ value: gender, label }) => (
          <Button
            key={gender}
            grow
            kind="outline"
            label={label}
            busy={roster.isBusy}
            onPress={() => roster.read(preview.source, { gender })}
          />
        ))}
      </Row>
    </>
  );
}

function PreviewStep({ roster, preview }: StepProps & { preview: Preview }): ReactElement {
  const { source, report } = preview;
  const count = report.workers.filter(({ outcome }) => outcome !== 'unchanged').length;
  const needsGender = report.withoutGender > 0;

  async function save(): Promise<void> {
    const saved = await roster.save(preview);
    if (!saved) return;
    const touched = saved.workers.filter(({ outcome }) => outcome !== 'unchanged');
    showToast(t('roster.imported', { count: touched.length }));
    const needBeds = touched.some(({ outcome }) => outcome === 'new' || outcome === 'restored');
    if (needBeds) go.replace('FillBeds');
    else go.backTo('Workers');
  }

  return (
    <Screen
      list={!needsGender}
      title={t('roster.title')}
      subtitle={'file' in source ? isolateName(source.file.name) : t('roster.pastedRows')}
      footer={
        <>
          <ErrorStrip message={roster.error} />
          {!needsGender && count > 0 && (
            <Button label={t('roster.confirm', { count })} busy={roster.isBusy} onPress={save} />
          )}
          {!needsGender && count === 0 && <Note message={t('roster.nothingToDo')} />}
          <Button
            kind="text"
            small
            label={t('roster.otherList')}
            disabled={roster.isBusy}
            onPress={roster.startOver}
          />
        </>
      }
    >
      {needsGender ? (
        <GenderQuestion roster={roster} preview={preview} />
      ) : (
        <ImportPreview
          preview={preview}
          isBusy={roster.isBusy}
          onChoose={(choices) => roster.read(source, choices)}
        />
      )}
    </Screen>
  );
}

export function ImportWorkersScreen(): ReactElement {
  const roster = useRosterImport();
  // Held here, so that pasted rows are still there on coming back from their preview.
  const form = useCallForm({
    schema: pasteSchema,
    defaults: { text: '' },
    send: (pasted) => roster.read(pasted),
  });
  return roster.preview ? (
    <PreviewStep roster={roster} preview={roster.preview} />
  ) : (
    <SourceStep roster={roster} form={form} />
  );
}
