import { placeOf, regionsOf } from '@/domain/places/place';

/** Of the countries with regions, only the United States has every one of them listed. */
export const listsEveryRegion = (country: string) => country === 'US';

/** What follows from a place. Where it spans time zones, the device's is the likeliest. */
export function defaultsAt(jurisdiction: string, deviceTimeZone: string) {
  const { currency, timeZone, timeZones } = placeOf(jurisdiction);
  return { jurisdiction, currency, timeZone: timeZones.includes(deviceTimeZone) ? deviceTimeZone : timeZone };
}

/** The law differs by region, so a region is never guessed. */
export const defaultsIn = (country: string, deviceTimeZone: string) => ({
  ...defaultsAt(country, deviceTimeZone),
  jurisdiction: regionsOf(country).length > 0 ? '' : country,
});
