import { accountRoutes } from '../accounts/routes';
import { noticeRoutes } from '../notices/routes';
import type { Route } from '../platform/http/route';

export const allRoutes: Route[] = [...noticeRoutes, ...accountRoutes];
