import type { ImportOptions, ImportReport } from '@housing/domain';
import { useState } from 'react';
import type { Outcome } from '@/services/failure';
import type { PickedFile } from '@/services/fileTypes';
import { useImportFile, useImportText } from '../api';

type Source = { file: PickedFile } | { text: string };
type Choices = Partial<Pick<ImportOptions, 'gender' | 'restore'>>;

/** A dry run's report, with exactly what was sent to get it. */
export interface Preview {
  source: Source;
  choices: Choices;
  report: ImportReport;
}

export interface RosterImport {
  preview: Preview | undefined;
  read: (source: Source, choices?: Choices) => Promise<Outcome<ImportReport>>;
  save: (preview: Preview) => Promise<ImportReport | undefined>;
  startOver: () => void;
  isBusy: boolean;
  /** Of a file's upload, from 0 to 1. */
  progress: number;
  error: string | undefined;
}

export function useRosterImport(): RosterImport {
  const file = useImportFile();
  const text = useImportText();
  const [preview, setPreview] = useState<Preview>();
  const [error, setError] = useState<string>();

  async function send(
    source: Source,
    choices: Choices,
    dryRun: boolean,
  ): Promise<Outcome<ImportReport>> {
    setError(undefined);
    const options = { ...choices, dryRun };
    const outcome = await ('file' in source
      ? file.send({ ...source, ...options })
      : text.send({ ...source, ...options }));
    // Before there is a preview, the form shows what is wrong with pasted text.
    if (preview || 'file' in source) setError(outcome.failure?.message);
    return outcome;
  }

  return {
    preview,
    error,
    isBusy: file.isSending || text.isSending,
    progress: file.progress,
    read: async (source, choices = {}) => {
      const outcome = await send(source, choices, true);
      if (outcome.data) setPreview({ source, choices, report: outcome.data });
      return outcome;
    },
    save: async ({ source, choices }) => (await send(source, choices, false)).data,
    startOver: () => {
      setPreview(undefined);
      setError(undefined);
    },
  };
}
