import { MAX_ROSTER_ROWS } from '@housing/domain';
import type { ReactElement } from 'react';
import {
  Button,
  Card,
  ErrorStrip,
  Note,
  ProgressBar,
  Screen,
  Shortcut,
  TextField,
} from '@/components';
import type { CallForm } from '@/hooks';
import { format, t } from '@/i18n';
import { pickFile } from '@/services/pickFile';
import type { RosterImport } from '../hooks/useRosterImport';

/** Generous, since phones label CSV files in many ways; the server goes by the content. */
const ROSTER_TYPES = [
  'application/vnd.openxmlformats-officedocument.spreadsheetml.sheet',
  'application/vnd.ms-excel',
  'application/csv',
  'application/octet-stream',
  'text/*',
];

interface SourceStepProps {
  roster: RosterImport;
  form: CallForm<{ text: string }>;
}

export function ImportSourceStep({ roster, form }: SourceStepProps): ReactElement {
  const isReadingFile = roster.isBusy && !form.isSaving;
  async function chooseFile(): Promise<void> {
    const file = await pickFile(ROSTER_TYPES);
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
