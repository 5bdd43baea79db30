import * as v from 'valibot';
import { expect, test } from 'vitest';
import { inviteCodeSchema } from './inviteCode';

test.each(['7K01M-XQ2RT', ' 7k01m xq2rt\n', '7KOlM–XQ2RT', 'https://app.example.test/welcome#7K01M-XQ2RT'])(
  '%j is read as the code that was issued',
  (typed) => expect(v.parse(inviteCodeSchema, typed)).toBe('7K01MXQ2RT'),
);

test.each(['', '7K01M', '7K01M-XQ2RT9'])('%j is not a code', (typed) => {
  expect(v.is(inviteCodeSchema, typed)).toBe(false);
});
