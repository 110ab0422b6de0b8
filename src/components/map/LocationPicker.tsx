import { useState, type ReactElement } from 'react';
import { useController, type Control, type FieldPath, type FieldValues } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import type { Coordinate, MapRegion } from '@/adapters/map/types';
import { FieldRow } from '@/components/form/FieldRow';
import { SelectField } from '@/components/form/SelectField';
import { TextField } from '@/components/form/TextField';
import { useFormatters } from '@/hooks/useFormatters';
import { findDistrict, findNearestDistrict, findProvince, PROVINCES } from '@/utils/regions';
import { PinMap } from './PinMap';

const COUNTRY_REGION: MapRegion = { latitude: 35.9, longitude: 127.8, latitudeDelta: 5.6, longitudeDelta: 4 };
const DISTRICT_SPAN_DEGREES = 0.3;
/** About one metre. */
const COORDINATE_DECIMAL_COUNT = 5;

interface LocationPickerProps<Values extends FieldValues> {
  control: Control<Values>;
  /** The form's four text fields: two region codes, and two coordinates in degrees. */
  names: Record<'region' | 'district' | 'latitude' | 'longitude', FieldPath<Values>>;
}

function parseCoordinate(latitudeText: string, longitudeText: string): Coordinate | undefined {
  const latitude = Number.parseFloat(latitudeText);
  const longitude = Number.parseFloat(longitudeText);
  return Math.abs(latitude) <= 90 && Math.abs(longitude) <= 180 ? { latitude, longitude } : undefined;
}

function getDistrictRegion(center: Coordinate): MapRegion {
  return { ...center, latitudeDelta: DISTRICT_SPAN_DEGREES, longitudeDelta: DISTRICT_SPAN_DEGREES };
}

/** Choosing a district puts the pin in it. The pin then follows the map or the typed coordinates. */
export function LocationPicker<Values extends FieldValues>({
  control,
  names,
}: LocationPickerProps<Values>): ReactElement {
  const { t } = useTranslation();
  const { formatProvince, formatDistrict } = useFormatters();
  const provinceField = useController({ control, name: names.region }).field;
  const districtField = useController({ control, name: names.district }).field;
  const latitudeField = useController({ control, name: names.latitude }).field;
  const longitudeField = useController({ control, name: names.longitude }).field;
  const pin = parseCoordinate(latitudeField.value, longitudeField.value);
  const [mapRegion, setMapRegion] = useState(pin ? getDistrictRegion(pin) : COUNTRY_REGION);
  const province = findProvince(provinceField.value);

  function movePin({ latitude, longitude }: Coordinate): void {
    latitudeField.onChange(latitude.toFixed(COORDINATE_DECIMAL_COUNT));
    longitudeField.onChange(longitude.toFixed(COORDINATE_DECIMAL_COUNT));
  }

  function selectDistrict(districtCode: string): void {
    const district = findDistrict(districtCode);
    districtField.onChange(districtCode);
    if (!district) return;
    const center = { latitude: district.lat, longitude: district.lng };
    movePin(center);
    setMapRegion(getDistrictRegion(center));
  }

  function selectProvince(provinceCode: string): void {
    const [firstDistrict, secondDistrict] = findProvince(provinceCode)?.districts ?? [];
    selectDistrict(firstDistrict && !secondDistrict ? firstDistrict.code : '');
  }

  function pressMap(coordinate: Coordinate): void {
    movePin(coordinate);
    if (districtField.value) return;
    const nearest = findNearestDistrict(coordinate.latitude, coordinate.longitude);
    provinceField.onChange(nearest.provinceCode);
    districtField.onChange(nearest.districtCode);
    setMapRegion(getDistrictRegion(coordinate));
  }

  function showTypedPin(): void {
    if (pin) setMapRegion(getDistrictRegion(pin));
  }

  return (
    <>
      <FieldRow>
        <SelectField
          control={control}
          name={names.region}
          label={t('common.location.province')}
          required
          options={PROVINCES.map(({ code }) => ({ value: code, label: formatProvince(code) }))}
          onSelect={selectProvince}
        />
        <SelectField
          control={control}
          name={names.district}
          label={t('common.location.district')}
          required
          disabled={!province}
          options={(province?.districts ?? [])
            .map(({ code }) => ({ value: code, label: formatDistrict(code) }))
            .sort((first, second) => (first.label < second.label ? -1 : 1))}
          onSelect={selectDistrict}
        />
      </FieldRow>
      <PinMap region={mapRegion} pin={pin} onPress={pressMap} />
      <FieldRow>
        <TextField
          control={control}
          name={names.latitude}
          label={t('common.location.latitude')}
          type="decimal"
          required
          onEndEditing={showTypedPin}
        />
        <TextField
          control={control}
          name={names.longitude}
          label={t('common.location.longitude')}
          type="decimal"
          required
          onEndEditing={showTypedPin}
        />
      </FieldRow>
    </>
  );
}
