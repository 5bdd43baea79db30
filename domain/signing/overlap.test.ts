import { describe, expect, it } from 'vitest';
import { requireNoOverlap, type Tenure } from './overlap';

const current: Tenure = {
  id: 'current',
  startDate: '2027-05-01',
  endDate: '2028-04-30',
  afterEnd: 'ends',
  billing: null,
  renewsLeaseId: null,
  parties: [{ role: 'tenant', name: 'Ana Ruiz', email: '', phone: '' }],
};
const sending =
  (change: Partial<Tenure>, other = current) =>
  () =>
    requireNoOverlap({ ...current, id: 'next', endDate: '2029-04-30', ...change }, [other]);

describe('two leases on one unit', () => {
  it('may follow each other, but not share a day', () => {
    expect(sending({ startDate: '2028-05-01' })).not.toThrow();
    expect(sending({ startDate: '2026-05-01', endDate: '2027-04-30' })).not.toThrow();
    expect(sending({ startDate: '2028-04-30' })).toThrow(
      'This overlaps the lease with Ana Ruiz, which runs from May 1, 2027 to April 30, 2028.',
    );
  });

  it('overlap when the earlier one carries on month to month', () => {
    const continuing = { ...current, afterEnd: 'month_to_month' } as const;
    expect(sending({ startDate: '2028-05-01' }, continuing)).toThrow('until you record a move-out');
  });

  it('may overlap when one renews the other from a later day', () => {
    expect(sending({ startDate: '2028-03-01', renewsLeaseId: 'current' })).not.toThrow();
    expect(sending({ startDate: '2027-05-01', renewsLeaseId: 'current' })).toThrow('overlaps');
  });
});
