import {
  addressCall,
  citySchema,
  genderSchema,
  isolateCode,
  isolateName,
  unitCalls,
  type Id,
  type UnitRow,
} from '@housing/domain';
import { t } from '@/i18n';

export const cityOptions = citySchema.options.map((value) => ({
  value,
  label: t(`common.city.${value}`),
}));

export const genderOptions = genderSchema.options.map((value) => ({
  value,
  label: t(`common.housingFor.${value}`),
}));

export function whereText({ city, district }: Pick<UnitRow, 'city' | 'district'>): string {
  return `${t(`common.city.${city}`)} – ${isolateName(district)}`;
}

export function ratingText({ average, count }: UnitRow['rating']): string {
  return average === null
    ? t('properties.notRated')
    : isolateCode(`${average.toFixed(1)} (${count})`);
}

export function photoPath(id: Id, thumbnail = false): string {
  return `${addressCall(unitCalls.photo, { id }).url}?thumbnail=${thumbnail}`;
}
