import { accountRoutes } from '../accounts/routes';
import { noticeRoutes } from '../notices/routes';
import type { Route } from '../platform/http/route';
import { workerRoutes } from '../workers/routes';

export const allRoutes: Route[] = [noticeRoutes, accountRoutes, workerRoutes].flat();
