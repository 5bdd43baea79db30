import * as v from 'valibot';
import { expect, test } from 'vitest';
import { searchTermOf, searchTermsFor } from './search';
import { emailSchema, idSchema, nameSchema } from './text';

test('an address is trimmed and lower-cased, and is exactly one address', () => {
  expect(v.parse(emailSchema, "O'Neil+Rent@Example.COM \u200B")).toBe("o'neil+rent@example.com");
  expect(
    ['a@example.com,b@example.com', 'a@example', 'a b@example.com'].filter((typed) =>
      v.is(emailSchema, typed),
    ),
  ).toEqual([]);
});

test('a pasted name becomes one line, and an invisible one is refused', () => {
  expect(v.parse(nameSchema, ' Zoe\u0308\n Łęcka ')).toBe('Zoë Łęcka');
  expect(v.is(nameSchema, '\u200B ')).toBe(false);
});

test('an id cannot name another path', () => {
  expect(['a/b', '..', '__name__', ''].filter((id) => v.is(idSchema, id))).toEqual([]);
});

test.each(['map', 'MAPLE DUP', 'duplex', 'cafe', '412 maple street, austin', 'oneil'])(
  'a search for “%s” finds its record',
  (typed) => {
    expect(searchTermsFor('Maple Duplex', '412 Maple Street, Austin', 'O’Neil’s Café')).toContain(
      searchTermOf(typed),
    );
  },
);
