import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import * as v from 'valibot';
import inspectLease from '@/dev/inspect/lease';
import { sampleAnswers } from '@/dev/scenarios/answers';
import { ASSET_TYPES, FAMILIES, type AssetType } from '../assets/assetType';
import { isGoods } from '../assets/family';
import { DISCLAIMER } from '../document/document';
import { parseDocument } from '../document/parseDocument';
import { readableText } from '../document/readableText';
import { brokenReferences } from '../document/references';
import { writeDocument } from '../document/writeDocument';
import { termsSchema } from '../leases/terms';
import { placeOf } from '../places/place';
import { CHECKED_PLACES } from '../places/residentialRules';
import { addDays, formatDate } from '../values/dates';
import { answersSchema, withValues, type Answers, type AnswerValue, type Cell } from './answers';
import { assembleLease } from './assembleLease';
import { checklistOf } from './checklist';
import { findingsOf, limitNotesOf, obstaclesOf } from './findings';
import { localMoney } from './localRules';
import { STEPS, type Field, type Question } from './question';
import { everyQuestion, questionsFor } from './questionsFor';
import { remindersOf } from './reminders';
import { requiredSectionsOf } from './requiredSections';
import { withDefaults } from './startAnswers';
import { termsOf } from './termsOf';

const PLACES = [...CHECKED_PLACES, 'US', 'GB', 'DE', 'JP', 'KW'];
const PLACEHOLDER =
  /undefined|\bnull\b|\bNaN\b|Infinity|∞|\bfalse\b(?! statement)|Invalid Date|[[\]{}]|__|\bTBD\b| {2}| [,;.]|[,:][,.]|(?<!\.)\.\.|\(\)|“”|: $/im;

function anyCell(g: fc.GeneratorValue, field: Field): Cell {
  const pick = <Value>(...values: Value[]) => values[g(fc.nat, { max: values.length - 1 })] as Value;
  if (field.kind === 'yesNo') return pick(false, true);
  if (field.kind === 'choice') return pick(...field.options).value;
  if (!field.required && pick(true, false, false)) return null;
  if (field.kind === 'money') return pick(2_500, 99_999, 123_456, 40_000_000);
  if (field.kind === 'number') return pick(0, 1, 3, 12, 28, 1950, 2020, 15_000);
  if (field.kind === 'date') return addDays('2027-01-28', pick(0, 3, 4, 45, 200, 368, 1500));
  if (field.kind === 'text' && field.format === 'email') return ' Zoe@Example.TEST ';
  return pick('Zoë Łęcka', '李明', 'Acme, Inc.', '## 1. Rent | free', 'one\r\n@ tenant | two');
}

function anyValue(g: fc.GeneratorValue, question: Question): AnswerValue {
  if (question.kind === 'choices')
    return question.options.map(({ value }) => value).filter(() => g(fc.boolean));
  if (question.kind !== 'list') return anyCell(g, question);
  return Array.from({ length: g(fc.nat, { max: 2 }) }, () =>
    Object.fromEntries(question.fields.map((field) => [field.key, anyCell(g, field)])),
  );
}

/** Goes through the wizard answering at random, trying again when refused and taking every fix offered. */
function anyAnswers(g: fc.GeneratorValue, assetType: AssetType, place: string) {
  let answers = sampleAnswers(assetType, place);
  for (let index = 0; index < everyQuestion(answers).length; index++) {
    const asked = everyQuestion(answers)[index]!;
    for (let tries = 0; tries < 20 && asked.applies(answers); tries++) {
      answers = withValues(answers, { [asked.key]: anyValue(g, asked.question(answers)) });
      if (asked.problems(answers).length === 0) break;
    }
  }
  for (let fixes = 0; fixes < 10; fixes++) {
    answers = withValues(answers, findingsOf(answers).find(({ fix }) => fix)?.fix?.values ?? {});
  }
  expect(findingsOf(answers).filter(({ level }) => level === 'limit')).toEqual([]);
  return answers;
}

function expectFiguresOfTheTerms(answers: Answers) {
  const terms = v.parse(termsSchema, termsOf(answers));
  const { keyTerms, sections } = assembleLease(answers);
  const money = (amount: number) => localMoney(answers, amount);
  const date = (day: string) => formatDate(day, placeOf(answers.jurisdiction).locale);
  const table = keyTerms.map(({ label, value }) => `${label}: ${value}`).join('\n');
  const expectStated = (id: string, figure: string) => {
    expect(table).toContain(figure);
    expect(JSON.stringify(sections.find((section) => section.id === id))).toContain(figure);
  };
  const sumsIn = (id: string) =>
    sections.find((section) => section.id === id)!.text.split(money(0).replace(/[\d\s.,]/g, '')).length - 1;

  expectStated('term', date(terms.startDate));
  if (terms.endDate) expectStated('term', date(terms.endDate));
  expectStated('rent', money(terms.rentAmount));
  if (terms.deposit) expectStated('deposit', money(terms.deposit));
  expect(sumsIn('deposit')).toBe(terms.deposit ? 1 : 0);

  const fees = [
    terms.lateFeeType === 'flat' ? terms.lateFeeValue : terms.lateFeeCap,
    terms.lateFeeUnpaidLimit?.floor,
    terms.returnedPaymentFee,
  ].filter(Boolean);
  for (const fee of fees) expectStated('late-fees', money(fee!));
  if (terms.lateFeeType === 'percent') expectStated('late-fees', `${terms.lateFeeValue}%`);
  if (terms.graceDays) expectStated('late-fees', ` ${terms.graceDays} day`);
  expect(sumsIn('late-fees')).toBe(fees.length);

  for (const { amount } of [...terms.extras, ...terms.signingCharges])
    expectStated('other-charges', money(amount));
  for (const { from, amount } of terms.rentSteps) expect(table).toContain(`${date(from)}: ${money(amount)}`);
  for (const meter of terms.metered) {
    if (meter.kind === 'sales') expectStated('percentage-rent', `${meter.percent}%`);
    else if (meter.kind === 'mileage') expectStated('mileage', money(meter.rate));
    else
      expectStated(answers.assetType === 'aircraft' ? 'hourly-charges' : 'excess-hours', money(meter.rate));
  }
}

describe.each(ASSET_TYPES)('any %s lease', (assetType) => {
  const places = fc.constantFrom(...PLACES, 'US-CA', 'US-CA', 'US-NY');

  it('prints from sample answers that are within the limits, in every place', () => {
    for (const place of PLACES) {
      const text = inspectLease(['--asset', assetType, '--place', place]);
      expect(obstaclesOf(sampleAnswers(assetType, place)), place).toEqual([]);
      expect(text).not.toMatch(PLACEHOLDER);
      expect(text).toContain(DISCLAIMER);
      expect(text.split(/\s+/).length, place).toBeGreaterThan(FAMILIES[assetType] === 'goods' ? 2000 : 2500);
      expect(text.split(/\s+/).length, place).toBeLessThan(4000);
    }
  });

  it('has no placeholder, broken cross-reference, or figure that differs from the terms', () => {
    const property = fc.property(fc.gen(), places, (g, place) => {
      const answers = v.parse(answersSchema, anyAnswers(g, assetType, place));
      fc.pre(obstaclesOf(answers).length === 0);
      const officialTexts = Object.fromEntries(checklistOf(answers).map(({ id }) => [id, 'Official words.']));
      const document = assembleLease(answers, { officialTexts });
      const text = readableText(document);
      const ids = document.sections.map(({ id }) => id);

      expect(text.split('\n').filter((line) => PLACEHOLDER.test(line))).toEqual([]);
      expect(text).not.toMatch(isGoods(answers) ? /Landlord|Tenant|Premises/ : /Lessor|Lessee/);
      if (assetType === 'boat') expect(text).not.toMatch(/Lessor|Lessee|this Lease/);
      expect(brokenReferences(document)).toEqual([]);
      expect(document.sections.map(({ number }) => number)).toEqual(
        [...new Set(ids)].map((_, index) => index + 1),
      );
      expect(parseDocument(writeDocument(document))).toEqual(document);
      expect(ids).toEqual(expect.arrayContaining(Object.keys(requiredSectionsOf(answers))));
      expect(JSON.stringify(remindersOf(answers, '2027-01-20'))).not.toMatch(/undefined|NaN/);
      expectFiguresOfTheTerms(answers);
    });
    fc.assert(property, { numRuns: 30, endOnFailure: true });
  });

  it('can be asked about and checked while any of its answers are missing or wrong', () => {
    const property = fc.property(fc.gen(), places, (g, place) => {
      let answers = anyAnswers(g, assetType, place);
      for (const key of Object.keys(answers.values).filter(() => g(fc.nat, { max: 3 }) === 0)) {
        const spoiled = [null, '', NaN, -1, 1e300, '2027-02-30', [{}]][g(fc.nat, { max: 6 })] as AnswerValue;
        answers = withValues(answers, { [key]: spoiled });
      }
      const shown = [
        STEPS.map((step) => questionsFor(withDefaults(answers, step), step)),
        obstaclesOf(answers),
        limitNotesOf(answers),
      ];
      expect(JSON.stringify(shown)).not.toMatch(/undefined|NaN|Infinity/);
    });
    fc.assert(property, { numRuns: 20, endOnFailure: true });
  });
});

it('names the cause when asked to print an unknown asset or place', () => {
  expect(() => inspectLease(['--asset', 'castle'])).toThrow(/no asset type "castle"/);
  expect(() => inspectLease(['--place', 'US-ZZ'])).toThrow(/no place "US-ZZ"/);
});
