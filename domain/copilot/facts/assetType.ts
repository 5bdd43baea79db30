import type { AssetType } from '../../assets/assetType';
import { wording } from '../text/wording';

const OPENING_CHARACTERS = 300;
const REST_OF_A_TITLE = /^ (?:unit |dry )?(?:lease|rental|hire|charter)\b/;

/** A title such as "Condominium Lease" all but settles it, and the opening lines count for more than the rest. */
function weightOf(words: string, signEnd: number) {
  if (signEnd > OPENING_CHARACTERS) return 1;
  return REST_OF_A_TITLE.test(words.slice(signEnd, signEnd + 20)) ? 100 : 8;
}

const signs = (phrase: string) => new RegExp(wording(phrase).source, 'g');

const SUBJECTS = {
  premises: signs(
    'premises|commercial(?= lease)|apartment|dwelling|tenancy|residential|flat(?! fee| rate| tire)|house|building|suite|bedrooms?|utilities|sublease|office space|(?<!storage )(the|rental) unit|pets?|facility|kitchen|warehouse',
  ),
  vehicle: signs('vehicles?|cars?|automobile|truck|van|motorcycle|vin|odometer|mileage'),
  boat: signs('vessel|boat|yacht|bareboat|skipper|marina|moor*|seaworth*'),
  aircraft: signs('aircraft|airplane|aeroplane|helicopter|pilots?|faa|airworth*'),
  equipment: signs('equipment|machine*|goods'),
  other: signs(
    'self storage|storage (unit|space)|parking (space|stall) (lease|rental|agreement)|farmland|pasture|grazing|horse|billboard|asset|personal property(?= lease)',
  ),
};
const USES = {
  living: signs(
    'residential|residence|dwelling|apartment|flat|bedrooms?|pets?|household|roommates?|guests?|occupants?|home|house|shorthold|habitab*',
  ),
  business: signs(
    "commercial(?! purpose| use| activit)|offices?|retail|(tenant's|its) business|trade fixtures|rentable|operating (expenses|costs)|signage|square (feet|foot)|warehouse|facility|shop|estoppel|invitees|employees|(only|solely|exclusively) for (the )?(commercial|business)",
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
    for (const sign of words.matchAll(kinds[kind])) score += weightOf(words, sign.index + sign[0].length);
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
