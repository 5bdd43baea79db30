import { COUNTRIES, regionsOf } from '../../places/place';
import { countryOf } from '../../places/placeCode';
import { wording } from '../text/wording';

const REGIONS = COUNTRIES.flatMap(({ code }) => regionsOf(code));

// Indian leases usually name a state or a city but not the country.
const INDIAN_PLACES =
  'maharashtra,karnataka,tamil nadu,telangana,kerala,gujarat,rajasthan,haryana,uttar pradesh,west bengal,new delhi,delhi,mumbai,pune,bengaluru,bangalore,chennai,kolkata'.split(
    ',',
  );

// Regions come last, so that Georgia is the state.
const CODES = new Map([
  ...[...COUNTRIES, ...REGIONS].map(({ name, code }) => [name.toLowerCase(), code] as const),
  ['washington, d.c', 'US-DC'],
  ['washington, dc', 'US-DC'],
  ['québec', 'CA-QC'],
  ['northern ireland', 'GB'],
  ['scotland', 'GB'],
  ...INDIAN_PLACES.map((name) => [name, 'IN'] as const),
  ...['dubai', 'abu dhabi', 'uae'].map((name) => [name, 'AE'] as const),
]);
const NAMES = new RegExp(
  `\\b(?:${[...CODES.keys()]
    .filter((name) => !/[()]/.test(name))
    .sort((a, b) => b.length - a.length)
    .join('|')})\\b`,
  'g',
);
const POSTAL_FORMS = {
  US: /, ([a-z]{2})\.?,? \d{5}\b/g,
  CA: /\b([a-z]{2}),? [a-z]\d[a-z] ?\d[a-z]\d\b/g,
  AU: /\b(nsw|vic|qld),? \d{4}\b/g,
};

const LAW_BEFORE = wording('(laws?|courts?|statutes) (of|in) (the )?((state|commonwealth|province) of )?$');
const LAW_AFTER = /^(?:'s)? (?:state )?(?:laws?|(?:\w+ ){0,3}(?:code|statutes|act))\b/;
const SOMETHING_ELSE =
  /^ (?:corporation|limited|llc|company|general|nonprofit|street|st|avenue|ave|road|blvd|boulevard|drive|city)\b/;
/** Jordan, Georgia and Victoria are people too. The bar stands for the name. */
const ENDS_AN_ADDRESS =
  /(?:,|\bin|\b(?:state|province) of) \|(?: ?[,.;()]| \w?\d|$)|^\| (?:residential|commercial|lease|rental|standard)/;
const WEIGHTS = { law: 10, address: 2 };

/** Whose law the lease names; failing that, where its addresses are. Null if it names no place. */
export function findPlace(words: string): string | null {
  const scores = new Map<string, number>();
  const add = (code: string, weight: number) => scores.set(code, (scores.get(code) ?? 0) + weight);

  for (const { index, 0: name } of words.matchAll(NAMES)) {
    const before = words.slice(Math.max(0, index - 70), index);
    const after = words.slice(index + name.length, index + name.length + 50);
    if (SOMETHING_ELSE.test(after) || /\b(?:organi[sz]ed|incorporated|existing)\b/.test(before)) continue;
    const code = CODES.get(name) ?? '';
    if (LAW_BEFORE.test(before) || LAW_AFTER.test(after)) add(code, WEIGHTS.law);
    else if (ENDS_AN_ADDRESS.test(`${before}|${after}`)) add(code, WEIGHTS.address);
  }
  for (const [country, form] of Object.entries(POSTAL_FORMS)) {
    for (const [, region = ''] of words.matchAll(form)) {
      const code = `${country}-${region.toUpperCase()}`;
      if (REGIONS.some((place) => place.code === code)) add(code, WEIGHTS.address);
    }
  }

  const ranked = [...scores].sort(([, a], [, b]) => b - a).map(([code]) => code);
  const [best] = ranked;
  return best ? (ranked.find((code) => code !== best && countryOf(code) === best) ?? best) : null;
}
