import { assignmentCalls } from '@housing/domain';
import { route } from '../platform/http/route';
import { assignBed } from './assignBed';
import { fillBeds, moveToProperty } from './fillBeds';
import { listBedChoices, listVacancies } from './listChoices';
import { markLeft, releaseBeds } from './releaseBeds';

export const assignmentRoutes = [
  route(assignmentCalls.fill, fillBeds),
  route(assignmentCalls.assign, assignBed),
  route(assignmentCalls.move, moveToProperty),
  route(assignmentCalls.release, releaseBeds),
  route(assignmentCalls.markLeft, markLeft),
  route(assignmentCalls.bedChoices, listBedChoices),
  route(assignmentCalls.vacancies, listVacancies),
];
