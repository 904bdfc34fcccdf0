import { useState, type ReactElement } from 'react';
import { FilterChips, PagedList, Screen, type EmptyStateProps } from '@/components';
import { useUser } from '@/hooks';
import { t } from '@/i18n';
import { go } from '@/navigation/go';
import { useContracts } from '../api';
import { ContractCard } from '../components/ContractCard';

const GROUPS = ['current', 'requested', 'past'] as const;
type Group = (typeof GROUPS)[number];

/** A list this short is taken in at a glance, so it gets no filters. */
const FEW = 3;

const browse = { label: t('contracts.findBeds'), onPress: () => go.to('Browse') };

function emptyState(isStaff: boolean, group: Group | undefined): EmptyStateProps {
  if (group) return { icon: 'search', title: t('common.noMatches') };
  return isStaff
    ? { icon: 'calendar', title: t('contracts.noContracts'), hint: t('contracts.noContractsHint') }
    : {
        icon: 'calendar',
        title: t('contracts.noBookings'),
        hint: t('contracts.noBookingsHint'),
        action: browse,
      };
}

export function ContractListScreen(): ReactElement {
  const isStaff = useUser().role === 'staff';
  const [group, setGroup] = useState<Group>();
  const list = useContracts({ status: group }, { pollSeconds: 30 });
  const counts = list.data?.counts;
  const total = counts ? counts.current + counts.requested + counts.past : 0;
  const options = [
    { value: undefined, label: t('common.all'), count: total },
    ...GROUPS.map((value) => ({
      value,
      label: t(`contracts.group.${value}`),
      count: counts?.[value],
    })),
  ];
  return (
    <Screen
      list
      title={t(isStaff ? 'menu.Contracts' : 'menu.Bookings')}
      toolbar={
        (total > FEW || group) && (
          <FilterChips options={options} value={group} onChange={setGroup} />
        )
      }
      add={!isStaff && total > 0 ? browse : undefined}
    >
      <PagedList
        query={list}
        empty={emptyState(isStaff, group)}
        renderItem={(contract) => <ContractCard contract={contract} />}
      />
    </Screen>
  );
}
