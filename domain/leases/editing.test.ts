import fc from 'fast-check';
import { expect, test } from 'vitest';
import { sampleAnswers } from '@/dev/scenarios/answers';
import { parseDocument } from '../document/parseDocument';
import { writeDocument } from '../document/writeDocument';
import { withValues } from '../drafting/answers';
import { templateFrom } from '../templates/templateFrom';
import { applyEdit } from './applyEdit';
import { beforeSending } from './beforeSending';
import { compose, withAnswers } from './compose';
import { buildRedline } from './redline';
import { termsOf } from '../drafting/termsOf';

const stored = ({ document, drafting }) => ({
  body: writeDocument(document),
  drafting,
  terms: termsOf(drafting.answers),
});
const draft = (values = {}, wording?, place = 'US-TX') =>
  stored(
    compose({
      summary: '',
      answers: sampleAnswers('apartment', place, values),
      aiClauses: null,
      officialTexts: {},
      wording,
    }),
  );
const sectionOf = ({ body }, id) =>
  parseDocument(body).sections.find((section) => section.id === id) ?? expect.unreachable(id);
const edit = (version, change) => stored(applyEdit(version, change));
const reword = (version, sectionId, rewrite) => {
  const { title, text } = sectionOf(version, sectionId);
  return edit(version, { kind: 'change', sectionId, title, text: rewrite(text) });
};
const reanswer = (version, values) =>
  stored(withAnswers(version, withValues(version.drafting.answers, values), {}));
const flagKinds = (version) => beforeSending(version).flags.map(({ kind }) => kind);

test('new answers keep the manager’s sentence, and the rest of its section follows them', () => {
  const edited = reword(
    draft(),
    'rent',
    (text) => `${text} Jordan may pay the rent of $1200 in two parts. The deposit of $1,200 is apart.`,
  );
  const next = reanswer(edited, { rentAmount: 1350_00, dueDay: 5 });
  const { text } = sectionOf(next, 'rent');
  expect(text).toBe(
    `${sectionOf(draft({ rentAmount: 1350_00, dueDay: 5 }), 'rent').text} Jordan may pay the rent of $1,350.00 in two parts. The deposit of $1,200 is apart.`,
  );
  expect(flagKinds(next)).toEqual([]);
});

test('wording that new answers contradict is kept, flagged, and can be restored', () => {
  const next = reanswer(
    reword(draft(), 'pets', () => 'No animals at all.'),
    { petsAllowed: true, pets: 'one cat' },
  );
  expect(sectionOf(next, 'pets').text).toContain('No animals at all.');
  expect(flagKinds(next)).toEqual(['outdated']);
  const restored = edit(next, { kind: 'restore', sectionId: 'pets' });
  expect(restored.body).toBe(draft({ petsAllowed: true, pets: 'one cat' }).body);
  expect(flagKinds(restored)).toEqual([]);
});

test('another rent in prose, and a removed section that the law requires, are flagged', () => {
  expect(flagKinds(reword(draft(), 'rent', (text) => text.replace('$1,200.00', '$1,100.00')))).toEqual([
    'figure',
  ]);
  const newYork = draft({}, null, 'US-NY');
  const without = edit(newYork, { kind: 'remove', sectionId: 'sprinklers' });
  expect(flagKinds(without)).toEqual(['removed']);
  expect(edit(without, { kind: 'restore', sectionId: 'sprinklers' }).body).toBe(newYork.body);
});

test('whatever was edited, the same answers give the same lease', () => {
  const step = fc.record({
    kind: fc.constantFrom('change', 'add', 'remove'),
    at: fc.nat(20),
    words: fc.lorem({ mode: 'sentences', maxCount: 3 }),
    whole: fc.boolean(),
  });
  const apply = (version, { kind, at, words, whole }) => {
    const { id, title, text } = parseDocument(version.body).sections[at] ?? expect.unreachable();
    return edit(version, {
      kind,
      sectionId: id,
      afterId: id,
      title: kind === 'add' ? 'Extra' : title,
      text: whole ? words : `${words} ${text}`,
    });
  };
  const unnumbered = ({ body }) => body.replace(/Section \d+ \(/g, '(');
  fc.assert(
    fc.property(fc.array(step, { maxLength: 5 }), (steps) => {
      const edited = steps.reduce(apply, draft());
      expect(unnumbered(reanswer(edited, {}))).toBe(unnumbered(edited));
    }),
    { numRuns: 30 },
  );
});

test('a template keeps wording, and no party, address, date or signature', () => {
  const text =
    'Jordan paints 418 Maple Street by 2/15/2027 and tells morgan reyes on 555-0100. Rent of $1,200 starts Feb 1st, 2027. Keys cost $60.';
  const source = edit(
    reword(
      draft({ specialTerms: 'Ms. Ellis keeps the piano.' }),
      'parties',
      (words) => `${words} All are adults.`,
    ),
    { kind: 'add', title: 'Paint', text },
  );
  const template = templateFrom(source);
  expect(JSON.stringify(template)).not.toMatch(/jordan|ellis|morgan|reyes|maple|market street|2027|555-/i);

  const next = draft(
    {
      tenants: [{ name: 'Kim Vu', email: 'kim@example.test' }],
      address: '9 Oak Road',
      startDate: '2028-06-01',
      rentAmount: 900_00,
    },
    template,
  );
  expect(sectionOf(next, 'added-1').text).toBe(
    'Kim Vu paints 9 Oak Road by June 15, 2028 and tells Morgan Reyes on 555-0100. Rent of $900.00 starts June 1, 2028. Keys cost $60.',
  );
  expect(sectionOf(next, 'parties').text).toMatch(/Kim Vu.*All are adults\.$/s);
  expect(next.body).not.toMatch(/\{\{|Jordan/);
});

test('a redline shows whole figures, and additions and removals in place', () => {
  const first = draft();
  const last = edit(edit(reanswer(first, { deposit: 1250_00 }), { kind: 'remove', sectionId: 'smoking' }), {
    kind: 'add',
    afterId: 'pets',
    title: 'Shed',
    text: 'Included.',
  });
  const parts = buildRedline(parseDocument(first.body), parseDocument(last.body));
  expect(parts.map(({ id, change }) => `${id} ${change}`)).toEqual([
    ':terms changed',
    'deposit changed',
    'smoking removed',
    'added-1 added',
  ]);
  expect(parts[0]?.runs.filter(({ change }) => change !== 'same').map(({ text }) => text.trim())).toEqual([
    '$1,200.00',
    '$1,250.00',
    '$2,400.00',
    '$2,450.00',
  ]);
});
