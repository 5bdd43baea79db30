import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import { calculate, inputsUsed } from './calculators';
import { CALCULATOR_KINDS, type CalculatorInputs, type CalculatorKind } from './records';

const run = (kind: CalculatorKind, inputs: CalculatorInputs) => calculate(kind, inputs, 'USD', 'en-US');

describe('calculators', () => {
  it.each<[CalculatorKind, CalculatorInputs, object]>([
    ['affordability', { income: 360_000, rent: 120_000 }, { value: 3, verdict: { good: true } }],
    ['affordability', { income: 359_999, rent: 120_000 }, { value: 2.99, verdict: { good: false } }],
    ['roi', { annualRent: 2_400_000, annualExpenses: 600_000, purchasePrice: 30_000_000 }, { value: 6 }],
    ['roi', { annualRent: 100_000, annualExpenses: 400_000, purchasePrice: 900_000_000 }, { value: -0.03 }],
    ['proration', { rent: 120_000, from: '2027-06-16' }, { value: 60_000 }],
    ['proration', { rent: 100_000, from: '2027-01-17' }, { value: 48_387 }],
    ['proration', { rent: 100_029, from: '2027-06-16' }, { value: 50_015 }],
    ['proration', { rent: 290_000, from: '2028-02-01', to: '2028-02-10' }, { value: 100_000 }],
    ['late-fee', { rent: 100_000, lateFeeType: 'flat', flatFee: 5_000 }, { value: 5_000 }],
    [
      'late-fee',
      { rent: 200_000, lateFeeType: 'percent', feePercent: 5, lateFeeCap: 7_500 },
      { value: 7_500 },
    ],
    ['renewal', { rent: 120_000, increasePercent: 5 }, { value: 126_000 }],
    ['renewal', { rent: 120_000, increasePercent: -2.5 }, { value: 117_000 }],
  ])('%s of %j', (kind, inputs, outcome) => {
    expect(run(kind, inputs)).toMatchObject({ ok: true, value: outcome });
  });

  it('names the last day on time and the day of the fee', () => {
    const result = run('late-fee', {
      rent: 100_000,
      lateFeeType: 'flat',
      flatFee: 5_000,
      dueDate: '2027-03-01',
      graceDays: 5,
    });
    expect(result.ok && result.value.working).toContain('Mar 6 is on time. The fee applies on Mar 7.');
  });

  it.each(CALCULATOR_KINDS)('%s gives a hint for empty or zero input', (kind) => {
    for (const inputs of [{}, { rent: 0, income: 5, annualRent: 5, purchasePrice: 0, increasePercent: 3 }]) {
      expect(run(kind, inputs)).toEqual({ ok: false, problem: expect.stringMatching(/^Enter /) });
    }
  });

  it('never shows NaN or Infinity, whatever is typed', () => {
    const figure = fc.oneof(
      fc.constantFrom(null, NaN, 0, -1, Number.MAX_SAFE_INTEGER),
      fc.nat(90),
      fc.nat(10_000_000),
    );
    const names =
      'rent income annualRent annualExpenses purchasePrice graceDays flatFee feePercent lateFeeCap increasePercent';
    const typed = fc.record(Object.fromEntries(names.split(' ').map((name) => [name, figure])));
    const dated = { from: '2027-02-11', dueDate: '2027-02-01', lateFeeType: 'percent' } as const;
    fc.assert(
      fc.property(fc.constantFrom(...CALCULATOR_KINDS), typed, (kind, inputs) => {
        expect(JSON.stringify(run(kind, { ...inputs, ...dated }))).not.toMatch(/NaN|∞|Infinity|null/);
      }),
      { numRuns: 500 },
    );
  });

  it('saves only the inputs in view', () => {
    expect(
      inputsUsed('late-fee', { rent: 1, lateFeeType: 'flat', flatFee: 2, feePercent: 5, lateFeeCap: null }),
    ).toEqual({
      rent: 1,
      lateFeeType: 'flat',
      flatFee: 2,
    });
  });
});
