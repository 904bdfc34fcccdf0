import {
  type Gender,
  genderSchema,
  type ImportedWorker,
  type ImportReport,
  type RefusedRow,
} from '@housing/domain';
import { type ReactElement, useState } from 'react';
import { Card, Chips, Column, Field, List, Note, SwitchRow } from '@/components';
import { t } from '@/i18n';
import type { Preview } from '../hooks/useRosterImport';
import { ImportedCard, MatchedColumns, RefusedCard } from './ImportRows';

const TABS = ['refused', 'new', 'changed', 'left', 'unchanged'] as const;
type Tab = (typeof TABS)[number];

export const genderChoices = genderSchema.options.map((value) => ({
  value,
  label: t(`common.housingFor.${value}`),
}));

function rowsByTab(report: ImportReport): Record<Tab, (ImportedWorker | RefusedRow)[]> {
  const having = (wanted: ImportedWorker['outcome']): ImportedWorker[] =>
    report.workers.filter(({ outcome }) => outcome === wanted);
  return {
    refused: report.refused,
    new: having('new'),
    changed: having('changed'),
    left: [...report.archived, ...having('restored')],
    unchanged: having('unchanged'),
  };
}

interface ImportPreviewProps {
  preview: Preview;
  isBusy: boolean;
  onChoose: (choices: Preview['choices']) => void;
}

export function ImportPreview({ preview, isBusy, onChoose }: ImportPreviewProps): ReactElement {
  const { report, choices } = preview;
  const rows = rowsByTab(report);
  const tabs = TABS.filter((tab) => rows[tab].length > 0);
  const [chosenTab, setChosenTab] = useState<Tab>();
  const shown = tabs.find((tab) => tab === chosenTab) ?? tabs[0];
  const chooseGender = (gender: Gender): void => {
    if (!isBusy) onChoose({ ...choices, gender });
  };
  const header = (
    <Column>
      <MatchedColumns columns={report.columns} />
      {choices.gender && (
        <Field label={t('roster.genderLabel')}>
          <Chips options={genderChoices} value={choices.gender} onChange={chooseGender} />
        </Field>
      )}
      {rows.left.length > 0 && (
        <Card>
          <SwitchRow
            label={t('roster.restoreLabel', { count: rows.left.length })}
            hint={t('roster.restoreHint')}
            value={Boolean(choices.restore)}
            disabled={isBusy}
            onChange={(restore) => onChoose({ ...choices, restore })}
          />
        </Card>
      )}
      {rows.refused.length > 0 && (
        <Note
          tone="caution"
          icon="warning"
          message={t('roster.refusedNote', { count: rows.refused.length })}
        />
      )}
      <Chips
        options={tabs.map((tab) => ({
          value: tab,
          label: t(`roster.tab.${tab}`),
          count: rows[tab].length,
        }))}
        value={shown}
        onChange={setChosenTab}
      />
    </Column>
  );
  return (
    <List
      header={header}
      items={shown ? rows[shown] : []}
      keyOf={(item) => ('row' in item ? `${item.sheet}/${item.row}` : item.idNumber)}
      renderItem={(item) =>
        'row' in item ? <RefusedCard {...item} /> : <ImportedCard worker={item} />
      }
    />
  );
}
