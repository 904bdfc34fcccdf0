import { dashboardCalls } from '@housing/domain';
import { defineQuery } from '@/store';

export const useDashboard = defineQuery(dashboardCalls.show, { keptOffline: true });
