import { useState } from 'react';
import { useFormContext, useWatch } from 'react-hook-form';
import { SelectField, SelectInput } from '@/components/forms';
import { placeOf, regionsOf } from '@/domain/places/place';
import { countryOf } from '@/domain/places/placeCode';
import type { PropertyDetails } from '@/domain/properties/records';
import { useFormat } from '@/hooks/useFormat';
import { useUser } from '@/hooks/useUser';
import { COUNTRY_OPTIONS, optionOfPlace } from '../../account/countries';
import { defaultsAt, defaultsIn, listsEveryRegion } from './placeDefaults';

const REGION_WORDS: Record<string, string> = { US: 'State', AU: 'State', CA: 'Province' };

const optionOfZone = (zone: string) => ({
  value: zone,
  label: zone.replace(/.*\//, '').replaceAll('_', ' '),
});

export function PlaceFields({ keepsCurrency }: { keepsCurrency: boolean }) {
  const { control, setValue } = useFormContext<PropertyDetails>();
  const jurisdiction = useWatch({ control, name: 'jurisdiction' });
  const { timeZone: deviceTimeZone } = useFormat();
  const user = useUser();
  const [country, setCountry] = useState(countryOf(jurisdiction) || user.country);
  const regions = regionsOf(country).map(optionOfPlace);
  const elsewhere = listsEveryRegion(country)
    ? []
    : [{ value: country, label: `Elsewhere in ${placeOf(country).name}` }];
  const { timeZones } = placeOf(jurisdiction);

  function chooseCountry(chosen: string) {
    if (chosen === country) return;
    const place = defaultsIn(chosen, deviceTimeZone);
    setCountry(chosen);
    setValue('jurisdiction', place.jurisdiction, { shouldDirty: true });
    setValue('timeZone', place.timeZone);
    if (!keepsCurrency) setValue('currency', place.currency);
  }

  return (
    <>
      <SelectInput label="Country" options={COUNTRY_OPTIONS} value={country} onChange={chooseCountry} />
      {regions.length > 0 && (
        <SelectField
          control={control}
          name="jurisdiction"
          label={REGION_WORDS[country] ?? 'Region'}
          hint="Leases follow the rules of this place."
          options={[...regions, ...elsewhere]}
          onChange={(region) => setValue('timeZone', defaultsAt(String(region), deviceTimeZone).timeZone)}
        />
      )}
      {timeZones.length > 1 && (
        <SelectField
          control={control}
          name="timeZone"
          label="Time zone"
          hint="Rent falls due by this clock."
          options={timeZones.map(optionOfZone)}
        />
      )}
    </>
  );
}
