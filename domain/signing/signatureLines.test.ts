import { expect, it } from 'vitest';
import { signatureLines } from './signatureLines';

const blocks = [
  { role: 'tenant', label: 'Charterer', name: 'Ana', capacity: '' },
  { role: 'tenant', label: 'Charterer', name: 'Ben', capacity: '' },
  { role: 'lessor', label: 'Owner', name: 'Harbor LLC', capacity: '' },
] as const;
const signed = (role: 'tenant' | 'lessor', name: string, party: string) =>
  ({
    id: name,
    role,
    name,
    party,
    mark: { kind: 'typed', name },
    signedAt: '2027-04-01T15:00:00.000Z',
  }) as const;

it('puts a mark only on the line of the party that it was made for', () => {
  const lines = signatureLines(blocks, [
    signed('lessor', 'Mo', 'Harbor LLC'),
    signed('tenant', 'Cy', ''),
    signed('tenant', 'Ben', 'Ben'),
  ]);
  expect(lines).toMatchObject([
    { name: 'Ana', mark: null },
    { name: 'Ben', mark: { name: 'Ben' }, capacity: '' },
    { name: 'Harbor LLC', mark: { name: 'Mo' }, capacity: 'Signer: Mo' },
    { name: 'Cy', mark: { name: 'Cy' }, label: 'Charterer' },
  ]);
});
