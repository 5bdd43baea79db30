import { FAMILIES, type AssetType } from '../assets/assetType';
import { placeOf } from './place';
import type { PlaceRules } from './rules';
import { ABROAD_DISCLOSURES, ABROAD_TOPICS } from './tables/abroad';
import { US_TOPICS } from './tables/unitedStates';
import { US_DISCLOSURES } from './tables/unitedStatesDisclosures';

const AS_OF = '2027-01-07';
const TOPICS = { ...US_TOPICS, ...ABROAD_TOPICS };
const DISCLOSURES = { ...US_DISCLOSURES, ...ABROAD_DISCLOSURES };

export const CHECKED_PLACES = Object.keys(TOPICS);

/** The rules for a dwelling. Null means "not checked for this place", never that anything goes. */
export function residentialRules(code: string): PlaceRules | null {
  const topics = TOPICS[code];
  if (!topics) return null;
  return { code, name: placeOf(code).name, asOf: AS_OF, ...topics, disclosures: DISCLOSURES[code] ?? [] };
}

/** The rules that bind a lease or property. Residential rules never touch commercial space or goods. */
export const rulesFor = ({ assetType, jurisdiction }: { assetType: AssetType; jurisdiction: string }) =>
  FAMILIES[assetType] === 'residential' ? residentialRules(jurisdiction) : null;
