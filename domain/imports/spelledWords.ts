import type { AssetType } from '../assets/assetType';
import type { RentFrequency } from '../leases/terms';
import { COUNTRIES, regionsOf } from '../places/place';
import { countryOf } from '../places/placeCode';
import { understood, unreadable, type Reading } from '../values/reading';

const ASSET_SPELLINGS: Record<AssetType, RegExp> = {
  boat: /boat|yacht|vessel/i,
  condo: /condo|co-?op/i,
  apartment: /apartment|\bapt|flat|studio|multi|plex/i,
  office: /office|commercial/i,
  retail: /retail|shop|store\b|restaurant/i,
  vehicle: /vehicle|\b(car|van|suv|rv)\b|truck|motor/i,
  aircraft: /aircraft|plane|helicopter/i,
  equipment: /equipment|machine|tool/i,
  other: /other|storage|parking|warehouse/i,
  home: /home|house|single.?family|sfr|residential/i,
};

const FREQUENCY_SPELLINGS: Record<RentFrequency, RegExp> = {
  monthly: /month|\b(mo|mth|pcm|pm)\b/i,
  weekly: /week|\b(wk|pw)\b/i,
  quarterly: /quarter|\bqtr\b/i,
  yearly: /year|annu|\b(yr|pa)\b/i,
  once: /once|one.?(time|off)/i,
};
const OTHER_FREQUENCY =
  /bi.?(week|month|annu)|semi|half|twice|fortnight|(\b\d|two|four|six|other).?(week|month)/i;
const PERIOD_AFTER_AMOUNT =
  /(\/|per |a )? ?((month|week|quarter|year|annual)(ly)?|annum|mo|mth|wk|qtr|yr|pcm|p[mwa])\.?$/i;

const firstSpelled = <Word extends string>(spellings: Record<Word, RegExp>, text: string) =>
  (Object.keys(spellings) as Word[]).find((word) => spellings[word].test(text));

export const assetTypeIn = (text: string) => firstSpelled(ASSET_SPELLINGS, text);

/** "$350/wk" as "$350" and "/wk". */
export function splitRent(cell: string) {
  const [period = ''] = PERIOD_AFTER_AMOUNT.exec(cell) ?? [];
  return { amount: cell.slice(0, cell.length - period.length), period };
}

export const frequencyIn = (text: string) => firstSpelled(FREQUENCY_SPELLINGS, text.replaceAll('_', ' '));

export function readFrequency(text: string): Reading<RentFrequency> {
  const frequency = OTHER_FREQUENCY.test(text) ? undefined : frequencyIn(text);
  return frequency ? understood(frequency) : unreadable('Use monthly, weekly, quarterly, yearly or once.');
}

/** "TX", "Texas", "US-TX" or "Ireland". The expected country's regions come first, so "CA" is California there. */
export function readPlace(text: string, expected: string): Reading<string> {
  const typed = text.toUpperCase().replaceAll('.', '').replace(/^USA$/, 'US').replace(/^UK$/, 'GB');
  const home = countryOf(expected);
  const place = [...regionsOf(home), ...regionsOf(countryOf(typed)), ...COUNTRIES].find(
    ({ code, name }) => code === `${home}-${typed}` || code === typed || name.toUpperCase() === typed,
  );
  // Only the United States has every region listed. Elsewhere "SA" is likelier a region than Saudi Arabia.
  const unlistedRegion = home !== 'US' && (!place || place.code === typed) && !typed.includes('-');
  if (unlistedRegion || place?.code === home) return understood(place?.code === home ? expected : home);
  return place ? understood(place.code) : unreadable('Write a state or country, such as TX or Ireland.');
}
