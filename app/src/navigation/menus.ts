import type { Role, User } from '@housing/domain';
import type { IconName } from '@/components';

export const menuIcons = {
  Dashboard: 'home',
  Bookings: 'calendar',
  Workers: 'people',
  Maintenance: 'construct',
  Browse: 'search',
  BedMap: 'bed',
  Occupancy: 'pulse',
  Documents: 'document-text',
  Notices: 'notifications',
  Colleagues: 'person-add',
  Profile: 'person-circle',
  Console: 'speedometer',
  CheckInDesk: 'log-in',
  Jobs: 'construct',
  Properties: 'business',
  Contracts: 'calendar',
  Certificates: 'ribbon',
  Staff: 'id-card',
  Deletions: 'trash',
  WorkerHome: 'home',
  Requests: 'construct',
} as const satisfies Record<string, IconName>;

export type MenuName = keyof typeof menuIcons;

export interface Menu {
  tabs: MenuName[];
  /** Under a fifth tab, in a sheet. */
  more: MenuName[];
}

const menus: Record<Role, Menu> = {
  company: {
    tabs: ['Dashboard', 'Bookings', 'Workers', 'Maintenance'],
    more: ['Browse', 'BedMap', 'Occupancy', 'Documents', 'Notices', 'Colleagues', 'Profile'],
  },
  staff: {
    tabs: ['Console', 'CheckInDesk', 'Jobs', 'BedMap'],
    more: [
      'Occupancy',
      'Properties',
      'Contracts',
      'Certificates',
      'Notices',
      'Staff',
      'Deletions',
      'Profile',
    ],
  },
  worker: { tabs: ['WorkerHome', 'Requests', 'Notices', 'Profile'], more: [] },
  owner: { tabs: ['Properties', 'Maintenance', 'Notices', 'Profile'], more: [] },
  newcomer: { tabs: [], more: [] },
};

export function menuFor({ role, isLead }: Pick<User, 'role' | 'isLead'>): Menu {
  const { tabs, more } = menus[role];
  return { tabs, more: more.filter((name) => name !== 'Staff' || isLead) };
}
