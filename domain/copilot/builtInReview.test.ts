import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import { sampleAnswers } from '@/dev/scenarios/answers';
import * as TEXTS from '@/dev/scenarios/leaseTexts';
import { ASSET_TYPES } from '../assets/assetType';
import { readableText } from '../document/readableText';
import { assembleLease } from '../drafting/assembleLease';
import { termsOf } from '../drafting/termsOf';
import { CHECKED_PLACES } from '../places/residentialRules';
import { formatMoney } from '../values/money';
import { builtInReview, looksLikeLease } from './builtInReview';
import { reviewableText } from './input';
import { libraryClauses } from './libraryClauses';

const review = (text: string) => builtInReview(reviewableText(text));
const termsIn = (text: string) =>
  Object.fromEntries(review(text).keyTerms.map(({ label, value }) => [label, value]));
const generated = (...kind: Parameters<typeof sampleAnswers>) =>
  readableText(assembleLease(sampleAnswers(...kind), {}));

describe('leases written elsewhere', () => {
  it('lists the security deposit as missing when the word only comes up in passing @check-04', () => {
    expect(review(TEXTS.NO_DEPOSIT_LEASE)).toMatchObject({
      assetType: 'apartment',
      place: 'US-TX',
      risks: [],
      missing: expect.arrayContaining(['security_deposit']),
    });
    expect(review(`${TEXTS.NO_DEPOSIT_LEASE}\nTenant has paid $900 as security.`).missing).not.toContain(
      'security_deposit',
    );
  });

  it('reads a formal US lease', () => {
    expect(termsIn(TEXTS.ONE_SIDED_LEASE)).toEqual({
      Landlord: 'Stonegate Holdings, LLC',
      Tenant: 'Luis Ortega',
      Starts: 'June 1, 2027',
      Ends: 'May 31, 2028',
      Rent: '$1,800.00 per month',
      Deposit: '$4,500.00',
      'Late fee': '$125.00 plus $20.00 a day',
    });
    expect(
      review(TEXTS.ONE_SIDED_LEASE)
        .risks.map(({ kind }) => kind)
        .sort(),
    ).toEqual([
      'auto_renewal',
      'entry_without_notice',
      'excessive_deposit',
      'excessive_late_fee',
      'jury_waiver',
      'one_way_attorney_fees',
      'self_help_eviction',
      'slow_deposit_return',
    ]);
  });

  it('reads an English tenancy, with the day first and a cap in weeks', () => {
    expect(termsIn(TEXTS.ENGLISH_TENANCY)).toMatchObject({
      Tenant: 'Zoë Łęcka',
      Starts: '3 April 2027',
      Rent: '£1,200.00 per month',
    });
    expect(review(TEXTS.ENGLISH_TENANCY)).toMatchObject({
      place: 'GB-ENG',
      present: expect.arrayContaining([
        'utilities',
        'assignment',
        'maintenance',
        'entry',
        'notices',
        'governing_law',
      ]),
      risks: [{ kind: 'excessive_deposit', note: expect.stringContaining('£1,384.61') }],
    });
  });

  it('reads an Indian licence, and does not claim to have checked its limits', () => {
    expect(termsIn(TEXTS.INDIAN_LICENCE)).toMatchObject({
      Landlord: 'Meera Kulkarni',
      Tenant: 'Arjun Nair',
      Length: '11 months',
      Deposit: '₹1,50,000.00',
    });
    expect(review(TEXTS.INDIAN_LICENCE)).toMatchObject({
      assetType: 'apartment',
      place: 'IN',
      limitsChecked: false,
    });
  });

  it('follows a lessor that goes by its own name', () => {
    expect(review(TEXTS.EQUIPMENT_HIRE)).toMatchObject({
      assetType: 'equipment',
      place: 'AU-QLD',
      risks: [{ kind: 'unilateral_change' }, { kind: 'liability_waiver' }],
    });
  });

  it('follows a lessee that goes by its own name', () => {
    const text =
      'Member shall pay $400 per month. Member acknowledges the rules. Member shall pay the legal fees of Owner.';
    expect(review(text).risks).toMatchObject([{ kind: 'one_way_attorney_fees' }]);
  });

  it('reads amounts that are written with an ISO currency code', () => {
    expect(termsIn('The annual rent is AED 84,000.').Rent).toMatch(/^AED\s84,000\.00 per year$/);
  });

  it('reads a deposit “in the amount of” a sum', () => {
    expect(termsIn('Tenant gives a security deposit in the amount of $950.').Deposit).toBe('$950.00');
  });

  it.each([
    'Tenant shall pay a late payment charge equal to $10.00 per day.',
    'A further occupant costs extra rent of $120 per month.',
    'Base rent is $42.00 per rentable square foot.',
  ])('does not read a rent from “%s”', (text) => {
    expect(termsIn(text).Rent).toBeUndefined();
  });

  it('leaves a date as written when it could be read two ways', () => {
    expect(termsIn('The term starts on 03/04/2027 and ends on 13/04/2028.')).toEqual({
      Starts: '03/04/2027',
      Ends: 'April 13, 2028',
    });
  });

  it('doubts text that is not a lease', () => {
    const employment =
      'The Employee starts on 1 May. Either party may terminate on notice. Notices go to the office. Ohio law applies. The Employee shall indemnify the firm.';
    for (const text of [
      'Whisk two eggs with sugar.',
      'Rents rose again, and tenants are moving.',
      employment,
    ]) {
      expect(looksLikeLease(text, review(text))).toBe(false);
    }
    for (const text of Object.values(TEXTS)) expect(looksLikeLease(text, review(text))).toBe(true);
  });
});

describe('the way a lease was saved', () => {
  function findingsIn(text: string) {
    const { assetType, place, present, missing, risks, keyTerms } = review(text);
    const terms = keyTerms.map(({ value }) => value.toUpperCase());
    return {
      assetType,
      place,
      present,
      missing,
      terms,
      risks: risks.map(({ kind, severity, note }) => [kind, severity, note]),
    };
  }
  const SAVINGS = [
    (text: string) => text.replaceAll('\n', '\r\n'),
    (text: string) => text.replace(/"(.*?)"/g, '“$1”').replaceAll("'", '’'),
    (text: string) => text.toUpperCase(),
    (text: string) => text.replaceAll('\n', '\n\n'),
    (text: string) => text.replaceAll(' ', '\u00A0 '),
  ];
  const wrapped = (text: string, width: number) =>
    text.replace(new RegExp(`(?=.{${width + 1}})(.{1,${width}}) `, 'g'), '$1\n');

  it.each(Object.entries(TEXTS))('changes no finding in %s', (_, text) => {
    const expected = findingsIn(text);
    fc.assert(
      fc.property(fc.subarray(SAVINGS), fc.integer({ min: 55, max: 130 }), (savings, width) => {
        expect(findingsIn(savings.reduce((saved, save) => save(saved), wrapped(text, width)))).toEqual(
          expected,
        );
      }),
      { numRuns: 60 },
    );
  });
});

describe('our own leases', () => {
  it.each(ASSET_TYPES)('%s: nothing missing, no high risk, and the right rent', (assetType) => {
    const text = generated(assetType);
    const { rentAmount, currency } = termsOf(sampleAnswers(assetType));
    const findings = review(text);
    expect(findings).toMatchObject({ assetType, place: 'US-TX', missing: [] });
    expect(findings.risks.filter(({ severity }) => severity === 'high')).toEqual([]);
    expect(termsIn(text).Rent).toContain(formatMoney(rentAmount, currency));
  });

  it.each(CHECKED_PLACES)('an apartment in %s has nothing above a low risk', (place) => {
    const findings = review(generated('apartment', place));
    expect(findings).toMatchObject({ place, missing: [] });
    expect(findings.risks.filter(({ severity }) => severity !== 'low')).toEqual([]);
  });

  it.each(ASSET_TYPES)('%s: each suggested clause fills its gap and adds no risk', (assetType) => {
    const blank = builtInReview('Lease', { assetType });
    expect(libraryClauses(blank).map(({ topic }) => topic)).toEqual(blank.missing);
    for (const { topic, title, text } of libraryClauses(blank)) {
      expect(builtInReview(`${title}\n${text}`, { assetType })).toMatchObject({
        present: expect.arrayContaining([topic]),
        risks: [],
      });
    }
  });
});
