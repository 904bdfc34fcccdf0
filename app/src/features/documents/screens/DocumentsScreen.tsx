import { useState, type ReactElement } from 'react';
import { FilterChips, Screen, SearchStrip } from '@/components';
import { useSelection, useUser } from '@/hooks';
import { t } from '@/i18n';
import { CertificateList, PrintBar } from '../components/CertificateList';
import { ComplianceList } from '../components/ComplianceList';
import { IssueBar, NeedingList } from '../components/NeedingList';

const COMPANY_VIEWS = ['valid', 'revoked', 'compliance'] as const;
const STAFF_VIEWS = ['needed', ...COMPANY_VIEWS] as const;
type View = (typeof STAFF_VIEWS)[number];

export function DocumentsScreen(): ReactElement {
  const isStaff = useUser().role === 'staff';
  const views = isStaff ? STAFF_VIEWS : COMPANY_VIEWS;
  const [view, setView] = useState<View>(views[0]);
  const [search, setSearch] = useState('');
  const selection = useSelection();
  const Bar = view === 'needed' ? IssueBar : PrintBar;

  function changeView(next: View): void {
    selection.clear();
    setView(next);
  }

  return (
    <Screen
      list
      title={t(isStaff ? 'menu.Certificates' : 'menu.Documents')}
      toolbar={
        <>
          {view !== 'compliance' && (
            <SearchStrip
              placeholder={t(view === 'needed' ? 'documents.searchWorkers' : 'documents.search')}
              value={search}
              onChange={setSearch}
            />
          )}
          <FilterChips
            options={views.map((value) => ({ value, label: t(`documents.${value}`) }))}
            value={view}
            onChange={changeView}
          />
        </>
      }
      footer={selection.ids.length > 0 && <Bar selection={selection} />}
    >
      {view === 'needed' && <NeedingList search={search} selection={selection} />}
      {(view === 'valid' || view === 'revoked') && (
        <CertificateList filter={{ search, status: view }} selection={selection} />
      )}
      {view === 'compliance' && <ComplianceList />}
    </Screen>
  );
}
