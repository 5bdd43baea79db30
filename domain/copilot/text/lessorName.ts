/** Places in a sentence that the lessor fills. Each captures the last word of whoever stands there. */
const LESSOR_PLACES = [
  /\b([a-z]{3,}) (?:reserves the right|may (?:terminate|repossess|enter|inspect|charge)|(?:shall|will) not be (?:held )?liable)\b/g,
  /\b(?:pay|notify|reimburse|indemnify|(?:consent|approval|permission) of|(?:payable|returned|reported) to) (?:the )?([a-z]{3,})(?=[.,]| (?:for|the|an?|all|immediately|within|against|from)\b)/g,
  /\b([a-z]{3,})'s (?:(?:prior|written|sole) ){1,2}(?:consent|approval|discretion)\b/g,
];
const NOT_A_NAME =
  /^(?:tenant|party|parties|other|and|but|who|which|they|them|him|her|she|agents?|employees|rent|all|any|for|the|promptly|immediately|directly|either|side)$/;
const FEWEST_SIGHTINGS = 3;

/** The word by which a lease calls its lessor when that is a name of its own, such as "Acme" or "the Club". */
export function lessorNameIn(words: string): string | undefined {
  const sightings = new Map<string, number>();
  for (const place of LESSOR_PLACES) {
    for (const [, name = ''] of words.matchAll(place)) {
      if (!NOT_A_NAME.test(name)) sightings.set(name, (sightings.get(name) ?? 0) + 1);
    }
  }
  const [name, count = 0] = [...sightings].sort(([, a], [, b]) => b - a)[0] ?? [];
  return count >= FEWEST_SIGHTINGS && name !== 'landlord' ? name : undefined;
}
