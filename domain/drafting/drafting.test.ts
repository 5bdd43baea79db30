import { describe, expect, it } from 'vitest';
import { sampleAnswers } from '@/dev/scenarios/answers';
import { addSection, changeSection } from '../document/editSections';
import { readableText } from '../document/readableText';
import { inviteesFrom } from '../signing/invitees';
import type { AnswerValues } from './answers';
import { assembleLease } from './assembleLease';
import { problemsOf } from './questionsFor';
import { reusableValues } from './startAnswers';
import { strayFigures } from './strayFigures';
import { partiesOf, termsOf, valuesFromTerms } from './termsOf';

const apartment = (values?: AnswerValues) => sampleAnswers('apartment', 'US-TX', values);
const textOf = (values: AnswerValues) => readableText(assembleLease(apartment(values)));

describe('the lease says what the ledger bills', () => {
  it.each<[AnswerValues, string]>([
    [
      { startDate: '2027-04-16' },
      'The first payment is $600.00, for April 16, 2027 through April 30, 2027, due on April 16, 2027.',
    ],
    [
      { startDate: '2027-03-09', dueDay: 9 },
      'The first payment is $1,200.00, for March 9, 2027 through April 8, 2027',
    ],
    [{ endDate: '2027-10-10' }, 'The last is $387.10, for October 1, 2027 through October 10, 2027'],
    [
      { startDate: '2027-04-16', extras: [{ label: 'Parking', amount: 50_00 }] },
      'Total due at the start: $1,825.00',
    ],
    [{ graceDays: 5 }, 'payment on the 6th avoids the fee, and the fee is charged on the 7th'],
    [{ frequency: 'once' }, '$1,200.00 for the Term (the “Rent”), due on February 1, 2027'],
    [{ lateFeeKind: 'none', deposit: null }, 'There is no late fee'],
  ])('with %o', (values, words) => expect(textOf(values)).toContain(words));
});

describe('a late-fee limit measured on the unpaid rent', () => {
  it.each([
    ['US-MD', { percent: 5, floor: 0 }],
    ['US-CO', { percent: 5, floor: 50_00 }],
    ['US-VA', { percent: 10, floor: 0 }],
    ['US-NY', null],
  ])('is a term of a lease in %s: %o', (jurisdiction, expected) => {
    expect(termsOf(sampleAnswers('apartment', jurisdiction)).lateFeeUnpaidLimit).toEqual(expected);
  });

  it('is stated in the lease', () => {
    const text = readableText(assembleLease(sampleAnswers('apartment', 'US-MN')));
    expect(text).toContain('The fee is never more than 8% of the unpaid Rent for that period.');
  });
});

describe('answers', () => {
  it.each<[AnswerValues, string]>([
    [{ rentAmount: 1_000_000_01 }, 'rentAmount'],
    [{ deposit: NaN }, 'deposit'],
    [{ endDate: '2027-01-31' }, 'endDate'],
    [{ dueDay: 29 }, 'dueDay'],
    [{ termKind: 'periodic', frequency: 'once' }, 'frequency'],
    [{ tenants: [{ name: 'Sam', email: 'sam@' }] }, 'tenants.0.email'],
    [{ tenants: [] }, 'tenants'],
    [{ specialTerms: 'x'.repeat(4001) }, 'specialTerms'],
  ])('have problem %# beside its field', (values, path) => {
    expect(problemsOf(apartment(values))).toMatchObject([{ path }]);
  });

  it('forget what was typed for a question that no longer applies', () => {
    const answers = apartment({ petsAllowed: false, pets: 'one iguana', petRent: 25_00 });
    expect(termsOf(answers).extras).toEqual([]);
    expect(readableText(assembleLease(answers))).not.toContain('iguana');
  });

  it('can be rebuilt from the terms', () => {
    const answers = apartment({
      frequency: 'weekly',
      lateFeeKind: 'percent',
      extras: [{ label: 'Parking', amount: 20_00 }],
    });
    expect(termsOf(apartment(valuesFromTerms(termsOf(answers), partiesOf(answers))))).toEqual(
      termsOf(answers),
    );
  });

  it.each(['condo', 'retail', 'vehicle', 'aircraft'] as const)(
    'leave a %s template no party, date or address',
    (assetType) => {
      const kept = reusableValues(sampleAnswers(assetType));
      expect(kept).toHaveProperty('graceDays');
      expect(JSON.stringify(kept)).not.toMatch(/Ellis|Reyes|Juniper|Fairview|example|\d{4}-\d\d|N123AZ/);
    },
  );
});

it('says whether AI worded the special terms', () => {
  const answers = apartment({ specialTerms: 'tenant can plant tomatoes' });
  const special = { clauses: [{ title: 'Garden', text: 'Tenant may grow vegetables.' }], byAi: true };
  expect(readableText(assembleLease(answers))).toMatch(/tenant can plant tomatoes[^]*as typed/);
  expect(readableText(assembleLease(answers, { special }))).toMatch(
    /\d+\. Garden[^]*worded by an AI service/,
  );
});

it.each([
  ['Jordan Ellis, Manager', 'Jordan Ellis'],
  ['Jordan Ellis, Jr., President', 'Jordan Ellis, Jr.'],
  ['Ana Ruiz-Lee (CEO)', 'Ana Ruiz-Lee'],
  ['', 'Acme LLC'],
])('invites the signer of a company “signed by %s” as %s', (signer, expectedName) => {
  const tenants = [{ name: 'Acme LLC', email: 'office@example.test', signer }];
  const [invitee] = inviteesFrom(partiesOf(sampleAnswers('office', 'US-TX', { tenants })));
  expect(invitee).toMatchObject({ name: expectedName, party: 'Acme LLC' });
});

describe('edited prose', () => {
  const [generated, terms] = [assembleLease(apartment()), termsOf(apartment())];
  const straysIn = (text: string) =>
    strayFigures(addSection(generated, { title: 'Extra', text }), generated, terms, 'en-US');

  it.each([
    'Rent is $1,300 from June.',
    'The monthly rent shall be 1300 per month.',
    'Tenant pays a deposit of 500 dollars.',
    'A late fee of USD 75 applies.',
    'This lease ends on 30th June 2027.',
    'The term starts 3/1/2027.',
    'Rent is due on the 5th.',
    'The rent is Thirteen Hundred Twenty-Five Dollars.',
  ])('is flagged for “%s”', (text) => expect(straysIn(text)).toHaveLength(1));

  it.each([
    'Rent of $1200 and the deposit of $1,200.00 go to the same account.',
    'A lost key costs $25.',
    'The rent is twelve hundred dollars ($1,200).',
    'The term starts 2/1/2027.',
    'Landlord will paint by March 5, 2027.',
    'Rent may be left at 900 Market Street.',
  ])('passes with “%s”', (text) => expect(straysIn(text)).toEqual([]));

  it('names both figures when the rent clause itself is changed', () => {
    const rent = generated.sections.find(({ id }) => id === 'rent')!;
    const edited = changeSection(generated, 'rent', {
      ...rent,
      text: rent.text.replace('$1,200.00', '$1,100.00'),
    });
    expect(strayFigures(edited, generated, terms, 'en-US')).toEqual([
      { sectionId: 'rent', message: '“5. Rent” says $1,100.00, but the rent is $1,200.00.' },
    ]);
  });
});
