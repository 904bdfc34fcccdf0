import { accountRoutes } from '../accounts/routes';
import { noticeRoutes } from '../notices/routes';
import type { Route } from '../platform/http/route';
import { workerRoutes } from '../workers/routes';
import { dashboardRoutes } from './dashboard/routes';

export const allRoutes: Route[] = [
  noticeRoutes,
  accountRoutes,
  workerRoutes,
  dashboardRoutes,
].flat();
