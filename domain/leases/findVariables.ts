import { withValues, type Answers } from '../drafting/answers';
import { assembleLease } from '../drafting/assembleLease';
import { startDate } from '../drafting/questions/term';
import { readingsOf, WRITTEN_DATE } from '../drafting/writtenDates';
import { placeOf } from '../places/place';
import { daysBetween, isCalendarDate } from '../values/dates';
import { readAmount } from '../values/typedNumbers';
import { phrasePattern } from './masking';
import { particularsOf, privacyOf, spellingsOf, type Particular } from './particulars';
import { variable } from './variables';

/** Earlier than this before the start, a date is a fact about the past rather than a deadline. */
const LEAD_DAYS = 120;
const CUE_DISTANCE = 80;
const MAIN_SUMS = ['rent amount', 'deposit'];

type Pass = [pattern: RegExp, replace: (found: string, position: number, text: string) => string];

function privatePasses(particulars: Particular[], answers: Answers): Pass[] {
  const wholes = particulars
    .filter(privacyOf)
    .flatMap((particular) =>
      spellingsOf(particular).map((spelling) => ({ name: particular.name, spelling })),
    );
  const standardText = wholes.reduce(
    (text, { spelling }) => text.replaceAll(spelling, ''),
    assembleLease(withValues(answers, { specialTerms: '', houseRules: '' }))
      .sections.map(({ text }) => text)
      .join(' '),
  );
  // "Maria" stands for Maria Lopez, but "Equipment" does not stand for Acme Equipment LLC.
  const parts = particulars
    .filter((particular) => privacyOf(particular) === 'name')
    .flatMap(({ name, value }) =>
      (String(value).match(/\p{Lu}[\p{L}'’-]+/gu) ?? []).map((spelling) => ({ name, spelling })),
    )
    .filter(({ spelling }) => !phrasePattern(spelling, 'u').test(standardText));
  return [
    ...wholes
      .sort((a, b) => b.spelling.length - a.spelling.length)
      .map(({ name, spelling }): Pass => [phrasePattern(spelling), () => variable(name)]),
    ...parts.map(({ name, spelling }): Pass => [phrasePattern(spelling, 'gu'), () => variable(name)]),
  ];
}

function datePass(particulars: Particular[], answers: Answers, relative: boolean): Pass {
  const dayFirst = placeOf(answers.jurisdiction).locale !== 'en-US';
  function replace(written: string) {
    const days = readingsOf(written).filter(isCalendarDate);
    const answer = particulars.find(({ value }) => days.some((day) => day === value));
    if (answer) return variable(answer.name);
    const day = days.at(dayFirst ? -1 : 0);
    const offset = relative && day ? daysBetween(startDate(answers), day) : -Infinity;
    return offset < -LEAD_DAYS ? written : variable('start date', offset);
  }
  return [WRITTEN_DATE, replace];
}

/** Rent and deposit are often the same sum, so the nearest word that names one of them decides. */
function amountPass(particulars: Particular[], { currency, jurisdiction }: Answers): Pass {
  const number = '\\d(?:[\\d,.]{0,14}\\d)?';
  const pattern = new RegExp(
    `(?:[A-Z]{0,2}\\p{Sc}|${currency}) ?${number}|\\b${number} ?(?:€|dollars|euros|${currency})`,
    'gu',
  );
  function replace(written: string, position: number, text: string) {
    const sum = readAmount(written.replace(/[a-z]/gi, ''), currency, placeOf(jurisdiction).locale);
    const equal = particulars.filter(
      ({ question, value }) => question.kind === 'money' && sum.ok && value === sum.value,
    );
    const distanceTo = ({ name }: Particular) => {
      const mentions = [...text.matchAll(phrasePattern(name.replace(/ (amount|\d).*/, '')))];
      const between = mentions.map(({ index }) =>
        text.slice(Math.min(index, position), Math.max(index, position)),
      );
      return Math.min(
        ...between.filter((words) => !/[.;]\s|\n/.test(words)).map(({ length }) => length),
        CUE_DISTANCE,
      );
    };
    const [nearest] = [...equal].sort((a, b) => distanceTo(a) - distanceTo(b));
    if (!nearest) return written;
    const certain =
      distanceTo(nearest) < CUE_DISTANCE || (equal.length === 1 && MAIN_SUMS.includes(nearest.name));
    return certain ? variable(nearest.name) : written;
  }
  return [pattern, replace];
}

/**
 * Turns a lease's parties, addresses, dates and amounts in a text back into variables. Given the answers
 * that will replace them, it touches only those that differ.
 */
export function variableFinder(answers: Answers, next?: Answers) {
  const staying = next ? particularsOf(next) : [];
  const particulars = particularsOf(answers).filter(
    ({ name, value }) => !staying.some((other) => other.name === name && other.value === value),
  );
  const changing = new Set(particulars.map(({ name }) => variable(name)));
  const [sums, nameSum] = amountPass(particularsOf(answers), answers);
  const passes: Pass[] = [
    datePass(particulars, answers, !next),
    [
      sums,
      (written, ...where) =>
        changing.has(nameSum(written, ...where)) ? nameSum(written, ...where) : written,
    ],
    ...privatePasses(particulars, answers),
  ];
  const isInVariable = (text: string, position: number) =>
    text.lastIndexOf('{{', position) > text.lastIndexOf('}}', position);
  return (text: string) =>
    passes.reduce(
      (current, [pattern, replace]) =>
        current.replace(pattern, (found: string, position: number) =>
          isInVariable(current, position) ? found : replace(found, position, current),
        ),
      text,
    );
}
