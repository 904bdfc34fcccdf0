import type { ReactElement } from 'react';
import { Button, EmptyState, ErrorStrip, Note, Row, Screen } from '@/components';
import { t } from '@/i18n';
import { go } from '@/navigation/go';
import { showToast } from '@/services/toast';
import type { Preview, RosterImport } from '../hooks/useRosterImport';
import { genderChoices, ImportPreview } from './ImportPreview';

interface StepProps {
  roster: RosterImport;
  preview: Preview;
}

function GenderQuestion({ roster, preview }: StepProps): ReactElement {
  const workers = t('common.workers', { count: preview.report.withoutGender });
  return (
    <>
      <EmptyState
        icon="people"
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

export function ImportPreviewStep({ roster, preview }: StepProps): ReactElement {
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
      subtitle={'file' in source ? source.file.name : t('roster.pastedRows')}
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
