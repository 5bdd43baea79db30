import fc from 'fast-check';
import { expect, test } from 'vitest';
import { sampleAnswers } from '@/dev/scenarios/answers';
import { withValues } from '../drafting/answers';
import { createMask } from './masking';
import { clausesStillTrue, wordingRequest } from './specialClauses';

const answersWith = (specialTerms: string) =>
  sampleAnswers('apartment', 'US-TX', {
    tenants: [
      { name: 'Zoë O’Brien-Łęcka', email: 'zoe@example.test', phone: '555-0142' },
      { name: '李明', email: 'li@example.test' },
    ],
    occupants: 'Timmy and Ana Ruiz',
    furnished: true,
    specialTerms,
  });

test('no name, contact detail, address or figure reaches the AI service', () => {
  const { brief } = wordingRequest(
    answersWith(
      'ZOE and 李明先生 may park at 418 maple street for $35.50.\nMrs. O’Brien calls Morgan on (512) 555-0199 or other@mail.example.\nTimmy’s bike stays outside.',
    ),
  );
  expect(JSON.stringify(brief)).not.toMatch(/zo[eë]|李|brien|morgan|reyes|timmy|maple|@|\d/i);
  expect(brief.specialTerms).toHaveLength(3);
});

test('masking loses nothing', () => {
  const word = fc.oneof(
    fc.string(),
    fc.constantFrom('Ann', 'Figure', '[[FIGURE_A]]', '$1,200.50', 'a@b.co', '$&'),
  );
  fc.assert(
    fc.property(fc.array(word), (words) => {
      const mask = createMask({ names: [{ name: 'Ann Figure', role: 'tenant' }], phrases: [] });
      expect(mask.reveal(mask.hide(words.join(' ')))).toBe(words.join(' '));
    }),
  );
});

const { clausesFrom } = wordingRequest(answersWith('shed is $20 a month'));
const worded = (text: string) => ({ terms: [{ title: 'Shed', text }], additions: [] });

test('the manager’s own figure goes back into the worded clause', () => {
  expect(clausesFrom(worded('Tenant pays [[FIGURE_A]] a month.'))[0]?.text).toBe('Tenant pays $20 a month.');
});

test.each([
  'Tenant pays a monthly fee.',
  'Tenant pays [[FIGURE_A]] within 10 days.',
  'Tenant pays [[FIGURE_A]] within thirty days.',
  'Tenant pays [[FIGURE_A]] and [[FIGURE_B]].',
  'Tenant pays [[FIGURE_A]] to [name].',
  'Tenant pays [[FIGURE_A]] and must',
])('a reply that drops or invents something is refused: %s', (text) => {
  expect(() => clausesFrom(worded(text))).toThrow(/failed our checks/);
});

test('wording outlasts a change of answers only where its source does', () => {
  const clauses = clausesFrom({
    ...worded('Tenant pays [[FIGURE_A]] a month.'),
    additions: [
      { fact: 'Furnished', title: 'Furniture', text: 'Tenant will use coasters.' },
      { fact: 'Furnished', title: 'Fine', text: 'A stain costs $90.' },
    ],
  });
  const answers = answersWith('shed is $20 a month\nno drums');
  const textsAfter = (values) =>
    clausesStillTrue(clauses, withValues(answers, values))?.map(({ text }) => text);
  expect(textsAfter({})).toEqual(['Tenant pays $20 a month.', 'no drums', 'Tenant will use coasters.']);
  expect(textsAfter({ furnished: false, specialTerms: 'shed is $25 a month' })).toBeUndefined();
});
