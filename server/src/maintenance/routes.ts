import { jobCalls, requestCalls } from '@housing/domain';
import { route } from '../platform/http/route';
import { listFigures } from './figures';
import { listJobIds, listJobs } from './listJobs';
import { listPlaces, listReported, listRooms } from './places';
import { createRequest, reopenRequest } from './raiseRequests';
import { listRequests, showRequest } from './readRequests';
import { addRequestPhoto, showRequestPhoto } from './requestPhotos';
import { assignJobs, resolveJobs, startJobs } from './workJobs';

export const maintenanceRoutes = [
  route(requestCalls.create, createRequest),
  route(requestCalls.list, listRequests),
  route(requestCalls.show, showRequest),
  route(requestCalls.reopen, reopenRequest),
  route(requestCalls.addPhoto, addRequestPhoto, { ownTransaction: true }),
  route(requestCalls.photo, showRequestPhoto),
  route(requestCalls.places, listPlaces),
  route(requestCalls.rooms, listRooms),
  route(requestCalls.reported, listReported),
  route(requestCalls.figures, listFigures),

  route(jobCalls.list, listJobs),
  route(jobCalls.listIds, listJobIds),
  route(jobCalls.assign, assignJobs),
  route(jobCalls.start, startJobs),
  route(jobCalls.resolve, resolveJobs),
];
