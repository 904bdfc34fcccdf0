import { isolateName, searchForm, type Site } from '@housing/domain';
import { type ReactElement, useState } from 'react';
import { EmptyState, List, ListCard, QueryView, Screen, SearchStrip } from '@/components';
import { useToday } from '@/hooks';
import { format, t } from '@/i18n';
import { go } from '@/navigation/go';
import { useSites } from '../api';
import { PRESENCES } from '../components/presence';

const MOST_WITHOUT_SEARCH = 6;

function SiteCard({ site }: { site: Site }): ReactElement {
  const hasStarted = site.startDate <= useToday();
  const status = PRESENCES.find((presence) => site[presence] > 0) ?? 'notArrived';
  const expected = site.notArrived > 0 ? t('occupancy.expected', { number: site.notArrived }) : '';
  const notice = hasStarted
    ? expected
    : t('occupancy.starts', { day: format.day(site.startDate, 'd MMM') });
  return (
    <ListCard
      icon="business-outline"
      title={isolateName(site.propertyName)}
      subtitle={isolateName(site.companyName)}
      pill={notice ? { label: notice, tone: hasStarted ? 'brand' : 'neutral' } : undefined}
      facts={[
        { icon: 'log-in-outline', text: t('occupancy.countIn', { number: site.in }) },
        site.onLeave > 0 && {
          icon: 'airplane-outline',
          text: t('occupancy.countOnLeave', { number: site.onLeave }),
        },
      ]}
      onPress={() => go.to('RollCall', { site, status })}
    />
  );
}

export function CheckInDeskScreen(): ReactElement {
  const query = useSites();
  const [search, setSearch] = useState('');
  const sites = query.data?.sites ?? [];
  const words = searchForm(search).split(' ');
  const matches = sites.filter(({ propertyName, companyName }) => {
    const names = searchForm(`${propertyName} ${companyName}`);
    return words.every((word) => names.includes(word));
  });
  const nothing = search ? (
    <EmptyState icon="search" title={t('common.noMatches')} hint={t('common.noMatchesHint')} />
  ) : (
    <EmptyState icon="bus" title={t('occupancy.noSites')} hint={t('occupancy.noSitesHint')} />
  );
  return (
    <Screen
      list
      title={t('occupancy.desk')}
      subtitle={t('occupancy.deskHint')}
      toolbar={
        (sites.length > MOST_WITHOUT_SEARCH || search !== '') && (
          <SearchStrip
            placeholder={t('occupancy.searchSites')}
            value={search}
            onChange={setSearch}
          />
        )
      }
    >
      <List
        items={matches}
        source={search}
        keyOf={({ propertyId, companyId }) => `${propertyId}/${companyId}`}
        renderItem={(site) => <SiteCard site={site} />}
        onRefresh={query.refetch}
        header={<QueryView query={query}>{() => matches.length === 0 && nothing}</QueryView>}
      />
    </Screen>
  );
}
