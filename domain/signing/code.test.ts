import fc from 'fast-check';
import * as v from 'valibot';
import { expect, it } from 'vitest';
import { CODE_LENGTH, codeFrom, codeSchema } from './code';

it('reads a verification code however it is retyped', () => {
  fc.assert(
    fc.property(fc.uint8Array({ minLength: CODE_LENGTH, maxLength: CODE_LENGTH }), (bytes) => {
      const code = codeFrom(bytes);
      const retyped = ` ${code.toLowerCase().replace(/-/g, ' – ').replace(/0/g, 'o').replace(/1/g, 'l')}\n`;
      expect(v.parse(codeSchema, retyped)).toBe(code);
    }),
  );
});

it('says what is wrong with a short code', () => {
  expect(() => v.parse(codeSchema, 'ABCD-EFGH')).toThrow('16 letters and digits');
});
