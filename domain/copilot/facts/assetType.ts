import type { AssetType } from '../../assets/assetType';
import { wording } from '../text/wording';

/** The title and opening lines say most about what a lease is for. */
const OPENING_CHARACTERS = 300;
const OPENING_WEIGHT = 8;

const signs = (phrase: string) => new RegExp(wording(phrase).source, 'g');

const SUBJECTS = {
  premises: signs(
    'premises|apartment|dwelling|tenancy|residential|flat(?! fee| rate| tire)|house|building|suite|bedrooms?|utilities|sublease|office space',
  ),
  vehicle: signs('vehicles?|cars?|automobile|truck|van|motorcycle|vin|odometer|mileage'),
  boat: signs('vessel|boat|yacht|bareboat|skipper|marina|moor*|seaworth*'),
  aircraft: signs('aircraft|airplane|aeroplane|helicopter|pilots?|faa|airworth*'),
  equipment: signs('equipment|machine*|goods'),
  other: signs(
    'self storage|storage (unit|space)|parking (space|stall) (lease|rental|agreement)|farmland|pasture|grazing|horse|billboard|asset',
  ),
};
const USES = {
  living: signs(
    'residential|residence|dwelling|apartment|flat|bedrooms?|pets?|household|roommates?|guests?|occupants?|home|house|shorthold|habitab*',
  ),
  business: signs(
    "commercial(?! purpose| use| activit)|offices?|retail|(tenant's|its) business|trade fixtures|rentable|operating (expenses|costs)|signage|square (feet|foot)|warehouse|shop|estoppel|invitees|employees",
  ),
};
const WORKPLACE_KINDS = {
  office: signs('offices?|suite'),
  retail: signs('retail|shop|store(?! any)|storefront|shopping|restaurant|gross sales|percentage rent|mall'),
};
const HOME_KINDS = {
  home: signs('house(?! rules)|single family|lawn|yard|garden|bungalow|cottage'),
  apartment: signs('apartments?|apt|flat|unit \\d*|studio'),
  condo: signs('condo*|strata'),
};

/** The kind with the most signs; the first listed wins a tie, and `fallback` when there are none. */
function likeliest<Kind extends string>(
  words: string,
  kinds: Record<Kind, RegExp>,
  fallback: NoInfer<Kind>,
): Kind {
  let best = { kind: fallback, score: 0 };
  for (const kind of Object.keys(kinds) as Kind[]) {
    let score = 0;
    for (const { index } of words.matchAll(kinds[kind]))
      score += index < OPENING_CHARACTERS ? OPENING_WEIGHT : 1;
    if (score > best.score) best = { kind, score };
  }
  return best.kind;
}

export function findAssetType(words: string): AssetType {
  const subject = likeliest(words, SUBJECTS, 'other');
  if (subject !== 'premises') return subject;
  return likeliest(words, USES, 'living') === 'living'
    ? likeliest(words, HOME_KINDS, 'home')
    : likeliest(words, WORKPLACE_KINDS, 'office');
}
