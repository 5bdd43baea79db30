import type { AssetType } from '../assets/assetType';
import { ASSET_WORDS } from '../assets/words';
import { placeOf } from '../places/place';
import { listOf, plural } from '../values/text';
import type { termsInWords } from './facts/keyTerms';
import type { Findings } from './records';
import { topicOf } from './topics';

type Terms = ReturnType<typeof termsInWords>;

function subjectOf(assetType: AssetType) {
  const name = ASSET_WORDS[assetType].name.toLowerCase();
  if (assetType === 'other') return 'property';
  if (assetType === 'equipment' || assetType === 'retail') return name;
  return `${/^[aeiou]/.test(name) ? 'an' : 'a'} ${name}`;
}

function termSentence({ start, end, length }: Terms) {
  if (start && end) return `It runs from ${start.value} to ${end.value}.`;
  if (length) return `It runs for ${length.value}${start ? ` from ${start.value}` : ''}.`;
  return start && `It starts on ${start.value}.`;
}

function verdict({ risks, missing }: Pick<Findings, 'risks' | 'missing'>) {
  const found = [
    risks.length > 0 && `${plural(risks.length, 'term')} worth a second look`,
    missing.length > 0 && plural(missing.length, 'missing clause'),
  ].filter((part) => part !== false);
  return `The built-in review found ${found.length > 0 ? listOf(found) : 'no one-sided terms and no missing clauses'}.`;
}

export function summaryOf(
  findings: Pick<Findings, 'assetType' | 'place' | 'risks' | 'missing'>,
  terms: Terms,
) {
  const { lessor, lessee, rent, deposit } = terms;
  const subject = `${subjectOf(findings.assetType)}${findings.place ? ` in ${placeOf(findings.place).name}` : ''}`;
  return [
    lessor && lessee
      ? `${lessor.value} leases ${subject} to ${lessee.value}.`
      : `This is a lease of ${subject}.`,
    termSentence(terms),
    rent && `The rent is ${rent.value}.`,
    deposit && (deposit.value === 'None' ? 'There is no deposit.' : `The deposit is ${deposit.value}.`),
    verdict(findings),
  ]
    .filter(Boolean)
    .join(' ');
}

export const suggestionsFor = ({ risks, missing }: Pick<Findings, 'risks' | 'missing'>) => [
  ...risks.map(({ advice }) => advice),
  ...missing.map((id) => `Add a clause: ${topicOf(id).label}.`),
];
