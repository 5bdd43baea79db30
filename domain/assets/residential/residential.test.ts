import { describe, expect, it } from 'vitest';
import { sampleAnswers } from '@/dev/scenarios/answers';
import { readableText } from '../../document/readableText';
import { withValues, type Answers, type AnswerValues } from '../../drafting/answers';
import { assembleLease } from '../../drafting/assembleLease';
import { checklistOf, hasOfficialText, withOfficialText } from '../../drafting/checklist';
import { findingsOf, limitNotesOf, obstaclesOf } from '../../drafting/findings';
import { requiredSectionsOf } from '../../drafting/requiredSections';
import { termsOf } from '../../drafting/termsOf';
import { CHECKED_PLACES } from '../../places/residentialRules';
import { disclosuresOf } from './disclosures';
import { localFacts } from './localFacts';

const apartment = (place: string, values?: AnswerValues) => sampleAnswers('apartment', place, values);
const textOf = (answers: Answers) => readableText(assembleLease(answers));
const fixed = (answers: Answers) =>
  findingsOf(answers).reduce((all, { fix }) => withValues(all, fix?.values ?? {}), answers);

describe('local limits', () => {
  const figures = { rentAmount: 2000_00, deposit: 4000_00, lateFeeKind: 'flat', lateFeeAmount: 100_00 };
  const newYork = apartment('US-NY', figures);

  it('flags a New York deposit and late fee with citations, and fixes each in one step', () => {
    expect(findingsOf(newYork)).toMatchObject([
      {
        level: 'limit',
        key: 'deposit',
        cite: expect.stringContaining('7-108'),
        fix: { label: 'Set to $2,000.00' },
      },
      {
        level: 'limit',
        key: 'lateFeeAmount',
        cite: expect.stringContaining('238-a'),
        fix: { label: 'Set to $50.00' },
      },
    ]);
    expect(termsOf(fixed(newYork))).toMatchObject({ deposit: 2000_00, lateFeeValue: 50_00 });
    expect(obstaclesOf(fixed(newYork))).toEqual([]);
  });

  it('leaves an office alone, but not an "other" asset that someone lives in', () => {
    expect(findingsOf(sampleAnswers('office', 'US-NY', figures))).toEqual([]);
    expect(findingsOf(sampleAnswers('other', 'US-NY', { ...figures, sleptIn: true }))).toHaveLength(2);
  });

  it('lets a reason keep one figure, and no other', () => {
    const reasons = Object.fromEntries(findingsOf(newYork).map(({ id }) => [id, 'A seasonal rental']));
    expect(obstaclesOf({ ...newYork, reasons })).toEqual([]);
    expect(obstaclesOf(withValues({ ...newYork, reasons }, { deposit: 6000_00 }))).toHaveLength(1);
  });

  it('catches a percentage fee that passes the limit only after a rent step', () => {
    const rentSteps = [{ from: '2027-08-01', amount: 1100_00 }];
    const answers = apartment('US-NY', {
      rentAmount: 900_00,
      lateFeeKind: 'percent',
      lateFeeCap: null,
      increases: 'steps',
      rentSteps,
    });
    expect(termsOf(fixed(answers)).lateFeeCap).toBe(50_00);
  });

  it('says "not checked" where there is no rule', () => {
    expect(limitNotesOf(apartment('DE')).deposit).toBe('Not checked for this place.');
    expect(textOf(apartment('DE'))).toContain('not checked for this place (Germany)');
    expect(textOf(apartment('US-TX'))).not.toMatch(/not checked|compliant/i);
  });
});

describe('the place’s own terms', () => {
  it('sets entry, notice and deposit return', () => {
    expect(textOf(apartment('US-AZ'))).toContain('at least 48 hours’ written notice');
    expect(textOf(apartment('US-CA'))).toContain('(60 days if the tenancy has lasted 12 months or more)');
    expect(textOf(apartment('US-NY'))).toContain('within 14 days after the tenancy ends');
  });

  it('never ends an English tenancy on a date, and rounds its deposit limit down', () => {
    const answers = fixed(
      apartment('GB-ENG', { termKind: 'fixed', endDate: '2028-01-31', deposit: 2400_00 }),
    );
    expect(termsOf(answers)).toMatchObject({ endDate: null, deposit: 1384_61, lateFeeValue: 0 });
  });

  it('writes only an addendum where an official form is compulsory', () => {
    expect(assembleLease(apartment('CA-ON')).title).toMatch(/^Addendum to .*2229E/);
    expect(textOf(apartment('CA-ON'))).not.toMatch(/this Lease/i);
    expect(checklistOf(apartment('CA-ON'))).toContainEqual(expect.objectContaining({ id: 'official-lease' }));
  });
});

describe('disclosures', () => {
  it.each([
    [1977, true],
    [null, true],
    [1978, false],
  ])('built in %s, lead paint is disclosed: %s', (yearBuilt, disclosed) => {
    expect('lead-paint' in requiredSectionsOf(apartment('US-TX', { yearBuilt }))).toBe(disclosed);
  });

  it('takes prescribed wording only as pasted', () => {
    const answers = sampleAnswers('home');
    const warning = checklistOf(answers).find(({ id }) => id === 'lead-warning')!;
    const pasted = withOfficialText(assembleLease(answers), warning, 'The official words.');
    expect(hasOfficialText(pasted, warning)).toBe(true);
    expect(requiredSectionsOf(answers)['official-lead-warning']).toContain('745.113');
    expect(withOfficialText(pasted, warning, '')).toEqual(assembleLease(answers));
  });

  it('makes each one that the answers set off, in a required section or on the checklist', () => {
    for (const place of CHECKED_PLACES) {
      const house = sampleAnswers('home', place);
      const offered = localFacts.question(house);
      const eventful = withValues(house, {
        localFacts: offered.kind === 'choices' ? offered.options.map(({ value }) => value) : [],
        features: ['pool', 'well'],
        buildingUnits: 3,
        afterEnd: 'month_to_month',
        sharedUtilities: 'water, equally',
        petRent: 25_00,
        signingCharges: [{ label: 'Move-in fee', amount: 100_00 }],
      });
      for (const answers of [house, eventful, sampleAnswers('condo', place)]) {
        const made = [
          ...Object.values(requiredSectionsOf(answers)),
          ...checklistOf(answers).map(({ cite }) => cite),
        ].join();
        expect(
          disclosuresOf(answers).filter(({ cite }) => !made.includes(cite)),
          place,
        ).toEqual([]);
      }
    }
  });
});
