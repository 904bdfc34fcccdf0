import { propertyCalls, ratingCalls, unitCalls } from '@housing/domain';
import { route } from '../platform/http/route';
import { addProperty, editProperty } from './editProperties';
import { listProperties, showProperty } from './managedProperties';
import { removePrice, setPrice } from './prices';
import { addPropertyPhoto, removePropertyPhoto, showPropertyPhoto } from './propertyPhotos';
import { listRatings, rateUnit, showOwnRating } from './ratings';
import { approveProperty, rejectProperty, renewLicence, submitProperty } from './review';
import { listUnits, showUnit } from './units';

export const propertyRoutes = [
  route(unitCalls.list, listUnits),
  route(unitCalls.show, showUnit),
  route(unitCalls.photo, showPropertyPhoto),

  route(ratingCalls.list, listRatings),
  route(ratingCalls.showOwn, showOwnRating),
  route(ratingCalls.rate, rateUnit),

  route(propertyCalls.list, listProperties),
  route(propertyCalls.show, showProperty),
  route(propertyCalls.add, addProperty),
  route(propertyCalls.edit, editProperty),
  route(propertyCalls.addPhoto, addPropertyPhoto, { ownTransaction: true }),
  route(propertyCalls.removePhoto, removePropertyPhoto),
  route(propertyCalls.submit, submitProperty),
  route(propertyCalls.renewLicence, renewLicence),
  route(propertyCalls.approve, approveProperty),
  route(propertyCalls.reject, rejectProperty),
  route(propertyCalls.setPrice, setPrice),
  route(propertyCalls.removePrice, removePrice),
];
