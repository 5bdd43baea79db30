import type { AssetType } from '../../assets/assetType';
import { placeOf } from '../../places/place';
import { countryOf } from '../../places/placeCode';
import { CURRENCY_CODES } from '../text/numbers';
import type { Passage } from '../text/passages';
import { findDeposit, findRent, monthlyAmount } from './amounts';
import { findAssetType } from './assetType';
import { findGraceDays, findLateFees } from './lateFees';
import { findParties } from './parties';
import { findPlace } from './place';
import { firstStated } from './stated';
import { findTerm } from './term';

/** What the manager has said about the lease. It overrides what the text suggests. */
export interface Known {
  assetType?: AssetType | null;
  place?: string | null;
}

const EXAMPLE = /\b(?:for|by way of) example\b|\be\.g\.,? (?:[$£€₹\d]|\w+ \d)/;
const SIGNS: Record<string, string> = { '£': 'GBP', '€': 'EUR', '₹': 'INR' };
const WRITTEN_CODE = new RegExp(String.raw`\b(${CURRENCY_CODES})\s?\$?\d`, 'i');
const DOLLARS = ['USD', 'CAD', 'AUD', 'NZD', 'SGD', 'HKD'];

/** Canada writes dates both ways round. */
function writesDayFirst(place: string | null) {
  return !place || countryOf(place) === 'CA' ? undefined : countryOf(place) !== 'US';
}

/** Returns the ISO code for `sign`. For `$`, a code written in the text takes precedence over `localCurrency`. */
function findCurrency(passages: Passage[], sign: string, localCurrency: string) {
  const writtenCode = firstStated(passages, ({ text }) => WRITTEN_CODE.exec(text)?.[1])?.value.toUpperCase();
  return SIGNS[sign] ?? writtenCode ?? (DOLLARS.includes(localCurrency) ? localCurrency : 'USD');
}

export function extractFacts(passages: Passage[], known: Known) {
  const words = passages.map((passage) => passage.words).join(' ');
  const place = known.place ?? findPlace(words);
  const { currency: localCurrency, locale } = placeOf(place ?? 'US');
  const binding = passages.filter((passage) => !EXAMPLE.test(passage.words));
  const rent = findRent(binding);
  const monthlyRent = rent && monthlyAmount(rent.value);
  const sign = rent?.value.sign ?? /[$£€₹]/.exec(words)?.[0] ?? '$';
  return {
    passages,
    assetType: known.assetType ?? findAssetType(words),
    place,
    locale,
    currency: findCurrency(passages, sign, localCurrency),
    ...findParties(passages),
    ...findTerm(binding, writesDayFirst(place)),
    rent,
    monthlyRent,
    deposit: findDeposit(binding, monthlyRent),
    lateFees: findLateFees(binding),
    graceDays: findGraceDays(passages),
  };
}

export type Facts = ReturnType<typeof extractFacts>;
