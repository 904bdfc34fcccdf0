import { rosterCalls } from '@housing/domain';
import type { ReactElement } from 'react';
import { useCallForm } from '@/hooks';
import { ImportPreviewStep } from '../components/ImportPreviewStep';
import { ImportSourceStep } from '../components/ImportSourceStep';
import { useRosterImport } from '../hooks/useRosterImport';

const pasteSchema = rosterCalls.importText.input.pick({ text: true });

export function ImportWorkersScreen(): ReactElement {
  const roster = useRosterImport();
  // Held here, so that pasted rows are still there on coming back from their preview.
  const form = useCallForm({
    schema: pasteSchema,
    defaults: { text: '' },
    send: (pasted) => roster.read(pasted),
  });
  return roster.preview ? (
    <ImportPreviewStep roster={roster} preview={roster.preview} />
  ) : (
    <ImportSourceStep roster={roster} form={form} />
  );
}
