import * as v from 'valibot';
import { expect, test } from 'vitest';
import { handlers } from '@/functions/src/jobs';
import { findUnboundedFields } from '../support/schemas';

test('every string, array and record in an operation input has a maximum size', () => {
  const unboundedFields = [...handlers.values()].flatMap(({ operation }) =>
    findUnboundedFields(operation.input, operation.name),
  );
  expect(unboundedFields).toEqual([]);
});

test('the size check reports a nested unbounded string', () => {
  const schema = v.object({ notes: v.pipe(v.array(v.optional(v.string())), v.maxLength(3)) });
  expect(findUnboundedFields(schema, 'input')).toEqual(['input.notes.item.wrapped']);
});
