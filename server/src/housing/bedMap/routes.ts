import { bedMapCalls } from '@housing/domain';
import { route } from '../../platform/http/route';
import { countBeds, listProperties, listRooms, showRoom } from './readBedMap';
import { replaceBed, restoreBed, takeOutOfService } from './serviceBeds';

export const bedMapRoutes = [
  route(bedMapCalls.listProperties, listProperties),
  route(bedMapCalls.countBeds, countBeds),
  route(bedMapCalls.listRooms, listRooms),
  route(bedMapCalls.showRoom, showRoom),
  route(bedMapCalls.takeOutOfService, takeOutOfService),
  route(bedMapCalls.restore, restoreBed),
  route(bedMapCalls.replace, replaceBed),
];
