import { accountRoutes } from '../accounts/routes';
import { assignmentRoutes } from '../housing/assignmentRoutes';
import { noticeRoutes } from '../notices/routes';
import type { Route } from '../platform/http/route';
import { workerRoutes } from '../workers/routes';
import { dashboardRoutes } from './dashboard/routes';

export const allRoutes: Route[] = [
  noticeRoutes,
  accountRoutes,
  workerRoutes,
  assignmentRoutes,
  dashboardRoutes,
].flat();
