import type { Site } from '@housing/domain';
import { type ReactElement, useState } from 'react';
import { ListCard, PagedList, Screen, SearchStrip } from '@/components';
import { useToday } from '@/hooks';
import { format, t } from '@/i18n';
import { go } from '@/navigation/go';
import type { ScreenProps } from '@/navigation/params';
import { useSites } from '../api';
import { PRESENCES } from '../components/presence';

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
      title={site.propertyName}
      subtitle={site.companyName}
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

export function CheckInDeskScreen({ route: { params } }: ScreenProps<'CheckInDesk'>): ReactElement {
  const [search, setSearch] = useState(params?.search ?? '');
  const sites = useSites({ search });
  return (
    <Screen
      list
      title={t('occupancy.desk')}
      subtitle={t('occupancy.deskHint')}
      actions={[
        {
          icon: 'hourglass-outline',
          label: t('occupancy.endedContracts'),
          onPress: () => go.to('Occupancy', { kind: 'contractEnd' }),
        },
      ]}
      toolbar={
        <SearchStrip placeholder={t('occupancy.searchSites')} value={search} onChange={setSearch} />
      }
    >
      <PagedList
        query={sites}
        keyOf={({ propertyId, companyId }) => `${propertyId}/${companyId}`}
        empty={
          search
            ? { icon: 'search', title: t('common.noMatches'), hint: t('common.noMatchesHint') }
            : { icon: 'bus', title: t('occupancy.noSites'), hint: t('occupancy.noSitesHint') }
        }
        renderItem={(site) => <SiteCard site={site} />}
      />
    </Screen>
  );
}
