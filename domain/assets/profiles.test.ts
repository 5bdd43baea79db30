import { describe, expect, it } from 'vitest';
import { sampleAnswers } from '@/dev/scenarios/answers';
import { blocksOf } from '../document/blocks';
import { withValues, type Answers, type AnswerValues } from '../drafting/answers';
import { assembleLease } from '../drafting/assembleLease';
import { checklistOf } from '../drafting/checklist';
import { findingsOf, obstaclesOf } from '../drafting/findings';
import { questionsFor } from '../drafting/questionsFor';
import { remindersOf } from '../drafting/reminders';
import { termsOf } from '../drafting/termsOf';
import type { AssetType } from './assetType';

const inTexas = (assetType: AssetType) => (values?: AnswerValues) =>
  sampleAnswers(assetType, 'US-TX', values);
const sectionOf = (answers: Answers, id: string) =>
  assembleLease(answers).sections.find((section) => section.id === id);

describe('an aircraft', () => {
  const aircraft = inTexas('aircraft');

  it('above 12,500 lb ends with truth in leasing, in large print, after everything that was added', () => {
    const blocks = blocksOf(assembleLease(aircraft({ specialTerms: 'No smoking aboard.' })));
    expect(blocks.slice(-5)).toMatchObject([
      { kind: 'heading', id: 'truth-in-leasing' },
      { emphasis: 'large', text: expect.stringContaining('12 months') },
      { emphasis: 'large', text: expect.stringContaining('Ellis Survey LLC, of 77 Cedar Lane') },
      { emphasis: 'large', text: expect.stringContaining('Flight Standards office') },
      { kind: 'signatures' },
    ]);
  });

  it.each([
    [{ takeoffWeight: 12_500 }, false],
    [{ takeoffWeight: 12_501 }, true],
    [{ identifier: 'G-ABCD' }, false],
    [{ identifier: 'NI23AZ' }, true],
  ])('with %o has the clause: %s', (values, has) => {
    expect(Boolean(sectionOf(aircraft(values), 'truth-in-leasing'))).toBe(has);
  });

  it('is stopped by a crew from the lessor, whatever reason is given', () => {
    const wet = {
      ...aircraft({ crew: 'lessor', takeoffWeight: 2500 }),
      reasons: { 'wet-lease': 'A friend' },
    };
    expect(obstaclesOf(wet)).toMatchObject([{ message: expect.stringContaining('wet lease') }]);
  });

  it('dates the FAA’s 24 and 48 hours', () => {
    const dates = remindersOf(aircraft({ firstFlight: '2027-02-10' }), '2027-01-20').map(
      ({ id, dueDate }) => [id, dueDate],
    );
    expect(Object.fromEntries(dates)).toMatchObject({
      'faa-mail-lease': '2027-01-21',
      'faa-first-flight': '2027-02-08',
    });
  });
});

describe('a vehicle', () => {
  const vehicle = inTexas('vehicle');

  it('shows consumer-lease figures that add up', () => {
    const rows = sectionOf(vehicle(), 'consumer-disclosures')!.rows;
    expect(
      Object.fromEntries(rows.map(({ label, value }) => [label, /^\$[\d,]+/.exec(value)?.[0]])),
    ).toMatchObject({
      'Amount due at lease signing or delivery': '$2,928',
      'Adjusted capitalized cost': '$30,000',
      'Depreciation and amortized amounts': '$12,000',
      'Rent charge': '$4,200',
      'Total of base payments': '$16,200',
      'Total of payments': '$19,558',
    });
    expect(obstaclesOf(vehicle({ rentAmount: 300_00 }))).toMatchObject([{ id: 'negative-rent-charge' }]);
  });

  it.each([
    [{ purpose: 'business' }, false],
    [{ regularLessor: false }, false],
    [{ endDate: '2027-05-31' }, false],
    [{ endDate: '2027-06-01' }, true],
  ])('with %o has those figures: %s', (values, has) => {
    expect(Boolean(sectionOf(vehicle(values), 'consumer-disclosures'))).toBe(has);
  });

  it('is asked for no unit or address, and a doubtful VIN only warns', () => {
    const answers = vehicle({ identifier: '1HGCM82633A004353' });
    expect(
      questionsFor(answers, 'asset')
        .map(({ label }) => label)
        .join(),
    ).not.toMatch(/unit|address/i);
    expect(findingsOf(answers)).toMatchObject([{ key: 'identifier', level: 'warning' }]);
    expect(obstaclesOf(answers)).toEqual([]);
  });
});

it('holds a boat to its passenger limit, and to a crew of the charterer’s choosing', () => {
  const boat = inTexas('boat');
  expect(findingsOf(boat({ passengers: 12 }))).toEqual([]);
  expect(findingsOf(boat({ passengers: 13 }))).toMatchObject([{ fix: { values: { passengers: 12 } } }]);
  expect(findingsOf(boat({ payingPassengers: true }))).toMatchObject([
    { fix: { values: { passengers: 6 } } },
  ]);
  expect(findingsOf(boat({ crew: 'owner' }))).toMatchObject([{ level: 'stop' }]);
});

it('prints an equipment disclaimer conspicuously, and warns of a sale in disguise', () => {
  const equipment = inTexas('equipment');
  expect(sectionOf(equipment(), 'warranties')).toMatchObject({
    emphasis: 'bold',
    text: expect.stringContaining('merchantability'),
  });
  for (const answers of [equipment({ buyout: 1_00 }), equipment({ usefulYears: 1 })]) {
    expect(findingsOf(answers)).toMatchObject([{ id: 'disguised-sale' }]);
    expect(findingsOf(withValues(answers, { cancellable: true }))).toEqual([]);
  }
});

it('works out a shop’s rent steps, expense share and natural breakpoint', () => {
  const shop = sampleAnswers('retail', 'US-CA');
  expect(termsOf(shop).rentSteps.slice(0, 2)).toEqual([
    { from: '2028-02-01', amount: 5150_00 },
    { from: '2029-02-01', amount: 5304_50 },
  ]);
  expect(sectionOf(shop, 'operating-expenses')?.text).toContain('“Tenant’s Share” is 8%');
  expect(sectionOf(shop, 'percentage-rent')?.text).toContain('$1,000,000.00');
  expect(checklistOf(shop)[0]).toMatchObject({ id: 'us-ca-casp-notice', kind: 'wording' });
});

it.each([
  [{}, 'Personal Property Lease'],
  [{ nature: 'land' }, 'Lease of Land or Space'],
  [{ sleptIn: true }, 'Residential Lease Agreement'],
])('leads another asset with %o to a %s', (values, title) => {
  expect(assembleLease(sampleAnswers('other', 'US-TX', { ...values, address: '9 Mill Lane' })).title).toBe(
    title,
  );
});

it.each([
  ['2030-01-31', false],
  ['2030-02-01', true],
])('an English office lease from 2027-02-01 to %s needs a deed: %s', (endDate, needsDeed) => {
  const itemIds = checklistOf(sampleAnswers('office', 'GB-ENG', { endDate })).map(({ id }) => id);
  expect(itemIds.includes('gb-eng-deed')).toBe(needsDeed);
});
