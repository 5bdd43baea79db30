type Role = 'landlord' | 'tenant';

/** Sentence patterns whose capture group is the last word of the party that has the role. */
const ROLE_PATTERNS: Record<Role, RegExp[]> = {
  landlord: [
    /\b([a-z]{3,}) (?:reserves the right|may (?:terminate|repossess|enter|inspect|charge)|(?:shall|will) not be (?:held )?liable)\b/g,
    /\b(?:pay|notify|reimburse|indemnify|(?:consent|approval|permission) of|(?:payable|returned|reported) to) (?:the )?([a-z]{3,})(?=[.,]| (?:for|the|an?|all|immediately|within|against|from)\b)/g,
    /\b([a-z]{3,})'s (?:(?:prior|written|sole) ){1,2}(?:consent|approval|discretion)\b/g,
  ],
  tenant: [
    /\b([a-z]{3,}) (?:shall|will|must|agrees to) (?:pay|indemnify|vacate|not (?:assign|sublet|use|make))\b/g,
    /\b([a-z]{3,}) (?:acknowledges|understands|waives)\b/g,
  ],
};
const STOP_WORDS =
  /^(?:party|parties|other|and|but|who|which|they|them|him|her|she|agents?|employees|rent|all|any|for|the|promptly|immediately|directly|either|side|also|further|guarantor|undersigned)$/;
const MIN_MATCH_COUNT = 3;

/** Returns the lease's own term for `role`, such as "acme" or "client", or undefined if it uses the standard one. */
export function findPartyAlias(text: string, role: Role): string | undefined {
  const otherRole = role === 'landlord' ? 'tenant' : 'landlord';
  const matchCounts = new Map<string, number>();
  for (const pattern of ROLE_PATTERNS[role]) {
    for (const [, name = ''] of text.matchAll(pattern)) {
      if (name !== otherRole && !STOP_WORDS.test(name))
        matchCounts.set(name, (matchCounts.get(name) ?? 0) + 1);
    }
  }
  const [alias, matchCount = 0] = [...matchCounts].sort(([, a], [, b]) => b - a)[0] ?? [];
  return matchCount >= MIN_MATCH_COUNT && alias !== role ? alias : undefined;
}
