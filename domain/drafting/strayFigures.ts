import { normalizeNumbers } from '../copilot/text/numbers';
import { headingOf, type LeaseDocument, type Section } from '../document/document';
import type { LeaseTerms } from '../leases/terms';
import { formatDate } from '../values/dates';
import { formatMoney } from '../values/money';
import { readAmount } from '../values/typedNumbers';
import { readingsOf, WRITTEN_DATE } from './writtenDates';

const NUMBER = '\\d(?:[\\d,.\\u00a0\\u202f]{0,14}\\d)?';
const AMOUNT = new RegExp(
  `(?:[$€£¥₹]|\\b[A-Z]{3})\\s?${NUMBER}|\\b${NUMBER}\\s?(?:€|dollars|euros|[A-Z]{3}\\b)|\\b(?:is|of|be|pay|to) (?=[\\d,.]{3})${NUMBER}(?=[.,;]?$|[,;]? (?:per|a|each|monthly|by|due)\\b)`,
  'g',
);
const DUE_DAY = /\b(?:due|payable) (?:on|by)(?: or before)? the (\d\d?)(?:st|nd|rd|th)\b/gi;
const ABOUT_THE_TERM =
  /\b(?:lease|charter|term|tenancy)\b.{0,80}\b(?:begins?|starts?|commences?|ends?|expires?|terminates?|runs?)\b|\b(?:start|end) date\b/i;

const TOPICS = {
  rent: /\b(?:rent|hire)\b/gi,
  deposit: /\bdeposit\b/gi,
  'late fee': /\blate (?:fee|charge)\b/gi,
};
type Topic = keyof typeof TOPICS;
const SECTION_TOPICS: Record<string, Topic> = { rent: 'rent', deposit: 'deposit', 'late-fees': 'late fee' };

const sentencesOf = (text: string) => text.replace(/([.!?]) +(?=[A-Z])/g, '$1\n').split('\n');

const SPELLED_AMOUNT = /\b(?:hundred|thousand|[a-z]+ (?:dollars|euros))\b/i;

/** Rewrites "fifteen hundred dollars" as "$1500". A sentence without a spelled amount is returned unchanged. */
const normalizeSpelledAmounts = (sentence: string) =>
  SPELLED_AMOUNT.test(sentence) ? normalizeNumbers(sentence.toLowerCase().replaceAll('-', ' ')) : sentence;

function topicNearest(sentence: string, position: number) {
  const mentions = (Object.keys(TOPICS) as Topic[]).flatMap((topic) =>
    [...sentence.matchAll(TOPICS[topic])].map(({ index }) => ({
      topic,
      distance: Math.abs(index - position),
    })),
  );
  return mentions.sort((a, b) => a.distance - b.distance)[0]?.topic;
}

function findMismatches(section: Section, original: string, terms: LeaseTerms, locale: string): string[] {
  const parseAmount = (written: string) => {
    const reading = readAmount(written.replace(/[a-z]/gi, ''), terms.currency, locale);
    return reading.ok ? reading.value : null;
  };
  const isMoney = (written: string) => !/[A-Z]{3}/.test(written) || written.includes(terms.currency);
  const amounts = (list: { amount: number }[]) => list.map(({ amount }) => amount);
  const agreed: Record<Topic, (number | null)[]> = {
    rent: [terms.rentAmount, ...amounts(terms.rentSteps), ...amounts(terms.extras)],
    deposit: [terms.deposit],
    'late fee': [terms.lateFeeType === 'flat' ? terms.lateFeeValue : terms.lateFeeCap],
  };
  const originalAmounts = (original.match(AMOUNT) ?? []).map(parseAmount);
  const agreedDays = [
    terms.startDate,
    terms.endDate,
    ...(original.match(WRITTEN_DATE) ?? []).flatMap(readingsOf),
  ];
  const termDescription = `the term ${terms.endDate ? `runs from ${formatDate(terms.startDate, locale)} through ${formatDate(terms.endDate, locale)}` : `starts on ${formatDate(terms.startDate, locale)}`}`;
  const describeAgreedAmount = (topic: Topic) => {
    const [sum] = agreed[topic];
    if (topic === 'late fee' && terms.lateFeeType === 'percent')
      return `the late fee is ${terms.lateFeeValue}%`;
    return sum ? `the ${topic} is ${formatMoney(sum, terms.currency, locale)}` : `there is no ${topic}`;
  };

  const findAmountMismatches = (sentence: string) =>
    [...sentence.matchAll(AMOUNT)].flatMap(({ 0: written, index }) => {
      const [sum, topic] = [
        parseAmount(written),
        topicNearest(sentence, index) ?? SECTION_TOPICS[section.id],
      ];
      const isMismatch =
        topic && sum !== null && isMoney(written) && ![...agreed[topic], ...originalAmounts].includes(sum);
      return isMismatch
        ? [`${formatMoney(sum, terms.currency, locale)}, but ${describeAgreedAmount(topic)}`]
        : [];
    });
  const findDateMismatches = (sentence: string) =>
    (['term', 'rent'].includes(section.id) || ABOUT_THE_TERM.test(sentence)
      ? (sentence.match(WRITTEN_DATE) ?? [])
      : []
    )
      .filter((written) => !readingsOf(written).some((day) => agreedDays.includes(day)))
      .map((written) => `${written}, but ${termDescription}`);
  const findDueDayMismatches = (sentence: string) =>
    [...sentence.matchAll(DUE_DAY)]
      .filter(({ 1: day, index }) => topicNearest(sentence, index) === 'rent' && Number(day) !== terms.dueDay)
      .map(([written]) => `“${written}”, but rent is not billed on that day`);

  const unchanged = new Set(sentencesOf(original));
  return sentencesOf(section.text)
    .filter((sentence) => !unchanged.has(sentence))
    .flatMap((sentence) => [
      ...findAmountMismatches(normalizeSpelledAmounts(sentence)),
      ...findDateMismatches(sentence),
      ...findDueDayMismatches(sentence),
    ]);
}

/** Where the manager's own words give a rent, deposit, late fee or date other than the one that is billed. */
export function strayFigures(
  edited: LeaseDocument,
  generated: LeaseDocument,
  terms: LeaseTerms,
  locale: string,
) {
  const fromLibrary = generated.sections.filter(({ id }) => !id.startsWith('special-'));
  return edited.sections
    .filter(({ id }) => !id.startsWith('official-'))
    .flatMap((section) => {
      const original = fromLibrary.find(({ id }) => id === section.id)?.text ?? '';
      return [...new Set(findMismatches(section, original, terms, locale))].map((mismatch) => ({
        sectionId: section.id,
        message: `“${headingOf(section)}” says ${mismatch}.`,
      }));
    });
}
