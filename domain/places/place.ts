import { countryOf } from './placeCode';
import { COUNTRY_ROWS } from './tables/countries';
import { REGION_ROWS } from './tables/regions';

export interface Place {
  code: string;
  name: string;
  currency: string;
  /** How dates and amounts are written in this place's documents. */
  locale: string;
  paper: 'LETTER' | 'A4';
  timeZone: string;
  timeZones: string[];
}

const LETTER_PAPER = 'BZ CA CL CO CR GT MX NI PA PH PR SV US VE'.split(' ');

const zoned = (timeZones: string[]) => ({ timeZones, timeZone: timeZones[0] ?? 'UTC' });

export const COUNTRIES: Place[] = COUNTRY_ROWS.map(([code, name, currency, locale, timeZones]) => ({
  code,
  name,
  currency,
  locale,
  paper: LETTER_PAPER.includes(code) ? 'LETTER' : 'A4',
  ...zoned(timeZones.split(' ')),
}));

const countryNamed = (code: string): Place =>
  COUNTRIES.find((country) => country.code === code) ?? {
    code,
    name: code,
    currency: 'USD',
    locale: 'en-GB',
    paper: 'A4',
    ...zoned(['UTC']),
  };

const REGIONS: Place[] = REGION_ROWS.map(([code, name, ...timeZones]) => ({
  ...countryNamed(countryOf(code)),
  code,
  name,
  ...zoned(timeZones),
}));

/** A region that has no rules of its own is treated as its country. */
export const placeOf = (code: string): Place =>
  REGIONS.find((region) => region.code === code) ?? countryNamed(countryOf(code));

/** Outside the United States these are not all of a country's regions: its own code stands for the rest. */
export const regionsOf = (country: string) => REGIONS.filter((region) => countryOf(region.code) === country);

/** "Texas, United States", or "New Zealand". */
export function fullPlaceName(code: string) {
  const [place, country] = [placeOf(code), placeOf(countryOf(code))];
  return place.code === country.code ? country.name : `${place.name}, ${country.name}`;
}
