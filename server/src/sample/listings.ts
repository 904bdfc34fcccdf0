import type { City, Gender, RoomGroup } from '@housing/domain';

export interface Listing {
  name: string;
  city: City;
  district: string;
  pin: [lat: number, lon: number];
  gender?: Gender;
  roomGroups: RoomGroup[];
  rateRiyals: number;
  feeRiyals: number;
  /** From today. Three years and a month unless given. */
  licenceDays?: number;
}

/** Floors of equal rooms, numbered 101, 201 and so on. */
function floors(count: number, roomCount: number, bedsPerRoom: number): RoomGroup[] {
  return Array.from({ length: count }, (_, floor) => ({
    firstLabel: `${floor + 1}01`,
    roomCount,
    bedsPerRoom,
  }));
}

export const listings = {
  sulay: {
    name: 'سكن السلي · Al Sulay',
    city: 'riyadh',
    district: 'السلي · Al Sulay',
    pin: [24.6553, 46.8381],
    roomGroups: floors(5, 14, 6),
    rateRiyals: 450,
    feeRiyals: 60,
  },
  mishal: {
    name: 'سكن المشاعل · Al Mishal',
    city: 'riyadh',
    district: 'المشاعل · Al Mishal',
    pin: [24.6102, 46.8725],
    roomGroups: floors(5, 7, 6),
    rateRiyals: 480,
    feeRiyals: 45,
  },
  khodariyah: {
    name: 'سكن الخضرية · Khodariyah',
    city: 'dammam',
    district: 'الخضرية · Khodariyah',
    pin: [26.4287, 50.0412],
    roomGroups: floors(2, 10, 4),
    rateRiyals: 520,
    feeRiyals: 40,
  },
  safa: {
    name: 'دار الصفا · Dar Al Safa',
    city: 'jeddah',
    district: 'الصفا · Al Safa',
    pin: [21.5853, 39.2118],
    gender: 'female',
    roomGroups: floors(2, 4, 3),
    rateRiyals: 650,
    feeRiyals: 75,
  },
  malaz: {
    name: 'بيت الملز · Al Malaz',
    city: 'riyadh',
    district: 'الملز · Al Malaz',
    pin: [24.6664, 46.7352],
    roomGroups: [...floors(1, 1, 6), { firstLabel: '102', roomCount: 1, bedsPerRoom: 4 }],
    rateRiyals: 500,
    feeRiyals: 50,
  },
  khumrah: {
    name: 'قرية الخمرة · Al Khumrah',
    city: 'jeddah',
    district: 'الخمرة · Al Khumrah',
    pin: [21.3489, 39.2247],
    roomGroups: floors(4, 24, 8),
    rateRiyals: 400,
    feeRiyals: 55,
  },
  sharai: {
    name: 'سكن الشرائع · Al Sharai',
    city: 'makkah',
    district: 'الشرائع · Al Sharai',
    pin: [21.4686, 39.9431],
    roomGroups: floors(3, 10, 4),
    rateRiyals: 540,
    feeRiyals: 35,
    licenceDays: 24,
  },
  noor: {
    name: 'سكن النور · Al Noor',
    city: 'dammam',
    district: 'النور · Al Noor',
    pin: [26.4031, 50.0268],
    roomGroups: floors(2, 8, 4),
    rateRiyals: 490,
    feeRiyals: 50,
  },
} satisfies Record<string, Listing>;
