import type { Amenity, City, Day, Gender, Id, Instant, PropertyStatus } from '@housing/domain';
import type { Generated, GeneratedAlways } from 'kysely';
import type { Json } from './columns';

export interface PriceColumns {
  bedRateHalalas: number;
  fees: Json<{ name: string; amountHalalas: number }[]>;
  perBedHalalas: number;
}

export interface PropertyTables {
  properties: {
    id: GeneratedAlways<Id>;
    ownerId: Id;
    name: string;
    city: City;
    district: string;
    address: string;
    lat: number;
    lon: number;
    licenceNo: string;
    licenceExpiry: Day;
    warnedExpiry: Day | null;
    renewalNo: string | null;
    renewalExpiry: Day | null;
    status: PropertyStatus;
    rejectReason: string | null;
    amenities: Amenity[];
    genderDesignation: Gender;
    bedCount: GeneratedAlways<number>;
    freeBeds: GeneratedAlways<number>;
    createdAt: Instant;
  };
  rooms: {
    id: GeneratedAlways<Id>;
    propertyId: Id;
    label: string;
    searchLabel: string;
    position: number;
    bedCount: number;
  };
  beds: {
    id: GeneratedAlways<Id>;
    roomId: Id;
    propertyId: Id;
    label: string;
    position: number;
    outOfService: Generated<boolean>;
  };
  prices: PriceColumns & { propertyId: Id; effectiveFrom: Day };
  propertyPhotos: {
    id: GeneratedAlways<Id>;
    propertyId: Id;
    addedBy: Id;
    fileKey: string;
    thumbnailKey: string;
  };
  ratings: {
    id: GeneratedAlways<Id>;
    workerId: Id;
    propertyId: Id;
    month: string;
    stars: number;
    comment: string | null;
  };
}
