import { dashboardCalls } from '@housing/domain';
import { route } from '../../platform/http/route';
import { showDashboard } from './showDashboard';

export const dashboardRoutes = [route(dashboardCalls.show, showDashboard)];
