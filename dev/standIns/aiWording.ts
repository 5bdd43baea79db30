import type { WordingBrief, WordingReply } from '@/domain/leases/specialClauses';
import { capitalized } from '@/domain/values/text';

const TOPICS: [RegExp, string][] = [
  [/park|garage|driveway/i, 'Parking arrangements'],
  [/paint|decorat/i, 'Painting and decorating'],
  [/garden|lawn|yard|plant|snow/i, 'Outdoor upkeep'],
  [/\b(pets?|dogs?|cats?)\b/i, 'Pet arrangements'],
  [/stor(e|age)|shed|basement|hangar/i, 'Storage'],
  [/clean/i, 'Cleaning'],
  [/repair|replace|install/i, 'Agreed work'],
  [/\bsigns?\b|display/i, 'Displays'],
];

function wordTerm(typed: string, { lessor, lessee, asset }: WordingBrief) {
  const definedTerms: [RegExp, string][] = [
    [/\b(?:the )?(?:tenant|renter|lessee|charterer)\b/gi, lessee],
    [/\b(?:the )?(?:landlord|owner|lessor)\b/gi, lessor],
    [/\bthe (?:apartment|house|unit|condo|property|car|boat|plane)\b/gi, `the ${asset}`],
    [/\b(?:can['’]t|cannot|(?:is|are) not allowed to)\b/gi, 'may not'],
    [/\b(?:can|(?:is|are) allowed to)\b/gi, 'may'],
    [/\b(?:has to|have to|needs? to)\b/gi, 'must'],
  ];
  const text = definedTerms.reduce((words, [pattern, term]) => words.replace(pattern, term), typed);
  return {
    title: TOPICS.find(([pattern]) => pattern.test(typed))?.[1] ?? 'Further agreement',
    text: `${capitalized(text).replace(/[.!;,\s]+$/, '')}.`,
  };
}

/** Puts each special term into the lease's defined terms, and adds a clause where an answer invites one. */
export function wordingAnswer(input: string): WordingReply {
  const brief = JSON.parse(input) as WordingBrief;
  const { lessor, lessee, asset, facts } = brief;
  const furnished = facts.filter(({ label, value }) => /furnished/i.test(label) && /^yes/i.test(value));
  return {
    terms: brief.specialTerms.map((typed) => wordTerm(typed, brief)),
    additions: furnished.map(({ label }) => ({
      fact: label,
      title: 'Care instructions',
      text: `${lessor} will leave any care instructions for the furnishings at the ${asset}, and ${lessee} will follow them.`,
    })),
  };
}
