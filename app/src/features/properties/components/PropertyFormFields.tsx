import { amenitySchema, pinSchema, type Amenity, type City, type Pin } from '@housing/domain';
import { useEffect, type ReactElement } from 'react';
import { useWatch } from 'react-hook-form';
import {
  Chip,
  ChoiceField,
  DateField,
  Field,
  Grid,
  PickerField,
  Row,
  TextField,
  useField,
} from '@/components';
import { t } from '@/i18n';
import { hasMap, PinMap } from './PinMap';
import { cityOptions, genderOptions } from './propertyTexts';
import { RoomGroupFields, type PropertyFormProps, type PropertyValues } from './RoomGroupFields';

/** Only where the map opens. The property has no pin until its owner places one. */
const CITY_CENTRES: Record<City, Pin> = {
  riyadh: { lat: 24.69, lon: 46.72 },
  jeddah: { lat: 21.54, lon: 39.18 },
  dammam: { lat: 26.43, lon: 50.1 },
  makkah: { lat: 21.42, lon: 39.83 },
  madinah: { lat: 24.47, lon: 39.61 },
  khobar: { lat: 26.28, lon: 50.2 },
  jubail: { lat: 27.0, lon: 49.65 },
  yanbu: { lat: 24.09, lon: 38.06 },
  taif: { lat: 21.27, lon: 40.42 },
  tabuk: { lat: 28.39, lon: 36.57 },
  abha: { lat: 18.22, lon: 42.51 },
  buraydah: { lat: 26.33, lon: 43.97 },
};

function PinFields({ form }: PropertyFormProps): ReactElement {
  const [city = 'riyadh', lat, lon] = useWatch({
    control: form.control,
    name: ['city', 'lat', 'lon'],
  });
  const { setValue, setFocus } = form;
  // Maps apps copy a place as one text: "24.6553, 46.8381".
  useEffect(() => {
    const [, north, east] =
      /^\(?(\S+[.٫]\S+?)\s*[,،]\s*(\S+[.٫]\S{2,}?)\)?$/.exec(String(lat).trim()) ?? [];
    if (!north || !east) return;
    setValue('lat', north);
    setValue('lon', east);
    // If the pair is being typed, its remaining digits belong there.
    setFocus('lon');
  }, [lat, setValue, setFocus]);
  function move(pin: Pin): void {
    setValue('lat', pin.lat, { shouldDirty: true });
    setValue('lon', pin.lon, { shouldDirty: true });
    form.clearErrors(['lat', 'lon']);
  }
  return (
    <Field
      label={t('properties.pin')}
      hint={t(hasMap ? 'properties.pinHint' : 'properties.coordinatesHint')}
    >
      <PinMap
        key={city}
        pin={pinSchema.safeParse({ lat, lon }).data ?? CITY_CENTRES[city]}
        label={t('properties.pin')}
        onMove={move}
      />
      <Grid columns={2}>
        <TextField form={form} name="lat" kind="decimal" label={t('properties.latitude')} />
        <TextField form={form} name="lon" kind="decimal" label={t('properties.longitude')} />
      </Grid>
    </Field>
  );
}

function AmenityField({ form }: PropertyFormProps): ReactElement {
  const { value, change, error } = useField<Amenity[], PropertyValues>(form, 'amenities');
  const chosen = value ?? [];
  const toggle = (amenity: Amenity): void =>
    change(amenitySchema.options.filter((each) => chosen.includes(each) !== (each === amenity)));
  return (
    <Field label={t('properties.amenities')} optional error={error}>
      <Row wrap style={{ rowGap: 0 }}>
        {amenitySchema.options.map((amenity) => (
          <Chip
            key={amenity}
            role="checkbox"
            label={t(`properties.amenity.${amenity}`)}
            chosen={chosen.includes(amenity)}
            onPress={() => toggle(amenity)}
          />
        ))}
      </Row>
    </Field>
  );
}

export function PropertyFormFields({ form }: PropertyFormProps): ReactElement {
  return (
    <>
      <TextField form={form} name="name" kind="name" label={t('properties.name')} />
      <ChoiceField
        form={form}
        name="genderDesignation"
        label={t('properties.housingFor')}
        options={genderOptions}
      />
      <PickerField form={form} name="city" label={t('common.city')} options={cityOptions} />
      <TextField form={form} name="district" kind="name" label={t('properties.district')} />
      <TextField form={form} name="address" label={t('properties.address')} />
      <PinFields form={form} />
      <TextField form={form} name="licenceNo" kind="code" label={t('properties.licenceNo')} />
      <DateField form={form} name="licenceExpiry" label={t('properties.licenceExpiry')} />
      <AmenityField form={form} />
      <RoomGroupFields form={form} />
    </>
  );
}
