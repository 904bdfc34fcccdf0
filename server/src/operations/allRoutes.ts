import { accountRoutes } from '../accounts/routes';
import { contractRoutes } from '../contracts/routes';
import { assignmentRoutes } from '../housing/assignmentRoutes';
import { bedMapRoutes } from '../housing/bedMap/routes';
import { occupancyRoutes } from '../housing/occupancy/routes';
import { documentRoutes } from '../documents/routes';
import { maintenanceRoutes } from '../maintenance/routes';
import { noticeRoutes } from '../notices/routes';
import type { Route } from '../platform/http/route';
import { propertyRoutes } from '../properties/routes';
import { workerRoutes } from '../workers/routes';
import { dashboardRoutes } from './dashboard/routes';
import { deletionRoutes } from './deletion/routes';
import { withdrawalRoute } from './endContracts';
import { staffChangeRoute } from './staffChange';

export const allRoutes: Route[] = [
  noticeRoutes,
  maintenanceRoutes,
  accountRoutes,
  staffChangeRoute,
  propertyRoutes,
  contractRoutes,
  withdrawalRoute,
  workerRoutes,
  assignmentRoutes,
  bedMapRoutes,
  occupancyRoutes,
  dashboardRoutes,
  deletionRoutes,
  documentRoutes,
].flat();
