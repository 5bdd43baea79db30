import { expect, it } from 'vitest';
import { maskPersonalData, mentions } from './masking';

const details = ['ann+1@example.com', '(512) 555-0142', '12', ''];

it('takes out a person’s details and nobody else’s', () => {
  const record = {
    parties: [{ email: 'Ann+1@example.com' }, { email: 'joann+1@example.com' }],
    body: 'Unit 12: call (512) 555-0142.',
    rent: 12,
  };
  expect(maskPersonalData(record, { names: [], details })).toEqual({
    parties: [{ email: '' }, { email: 'joann+1@example.com' }],
    body: 'Unit 12: call ••••••••••••••.',
    rent: 12,
  });
});

it.each([
  { name: 'Ann Lee', body: 'Tenant: ANN\nLEE.', expected: 'Tenant: •••••••.' },
  { name: '李明', body: 'Tenant: 李明.', expected: 'Tenant: ••.' },
])('masks the name $name', ({ name, body, expected }) => {
  expect(maskPersonalData({ body }, { names: [name], details: [] })).toEqual({ body: expected });
});

it('does not mask a name that is a single ordinary word', () => {
  const record = { role: 'tenant', body: 'Tenant may pay.' };
  expect(maskPersonalData(record, { names: ['Tenant', 'May', ''], details: [] })).toEqual(record);
});

it('finds a name or address only as a whole', () => {
  expect(mentions({ title: 'Message from\n李明' }, ['李明'])).toBe(true);
  expect(mentions({ to: 'ann+1@example.com.au', title: 'Annual notice' }, [...details, 'Ann'])).toBe(false);
  expect(mentions({ title: '' }, [])).toBe(false);
});
