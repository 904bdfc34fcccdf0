import { occupancyCalls } from '@housing/domain';
import { route } from '../../platform/http/route';
import { dailyOccupancy } from './dailyOccupancy';
import { exportEvents, listEvents } from './listEvents';
import { listBookedProperties, listCrews, listSites, showOccupancy } from './presence';
import { recordChecks } from './recordChecks';

export const occupancyRoutes = [
  route(occupancyCalls.record, recordChecks),
  route(occupancyCalls.listEvents, listEvents),
  route(occupancyCalls.exportEvents, exportEvents),
  route(occupancyCalls.now, showOccupancy),
  route(occupancyCalls.daily, dailyOccupancy),
  route(occupancyCalls.listProperties, listBookedProperties),
  route(occupancyCalls.listSites, listSites),
  route(occupancyCalls.listCrews, listCrews),
];
