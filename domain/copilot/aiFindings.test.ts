import { describe, expect, it } from 'vitest';
import { quotedRisks, withAiRisks } from './aiFindings';
import { builtInReview } from './builtInReview';

const TEXT =
  'Tenant waives trial by jury. Landlord shall not read the Tenant’s\nmail (or parcels). The rent is $1,200.';
const quoting = (...quotations: string[]) =>
  quotedRisks(
    TEXT,
    quotations.map((quotation) => ({ quotation, severity: 'low', title: '', note: '', advice: '' })),
  );

describe('findings from AI', () => {
  it('keeps a quotation despite capitals, quotes and line breaks, and shows its whole sentence', () => {
    expect(quoting("READ THE TENANT'S MAIL (or")).toMatchObject([
      { clause: 'Landlord shall not read the Tenant’s mail (or parcels).', byAi: true },
    ]);
  });

  it('drops one that is invented, altered, too short to mean anything, or a pattern', () => {
    expect(
      quoting(
        'Tenant must feed the cat',
        'Landlord shall read the Tenant’s mail',
        'The rent is $1,20',
        'rent',
        '',
        '.* .* .* .*',
      ),
    ).toEqual([]);
  });

  it('never replaces a built-in finding or repeats a passage', () => {
    const aiRisks = quoting(
      'Tenant waives trial by jury',
      'Landlord shall not read',
      'read the Tenant’s mail',
    );
    expect(withAiRisks(builtInReview(TEXT), aiRisks).risks).toMatchObject([
      { kind: 'jury_waiver', severity: 'medium', byAi: false },
      { byAi: true },
    ]);
  });
});
