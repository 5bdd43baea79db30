import type { Control } from 'react-hook-form';
import * as v from 'valibot';
import type { LeasedUnit } from '@/domain/leases/knownFacts';
import { termsSchema } from '@/domain/leases/terms';
import { existingLeaseProblem } from '@/domain/rent/existingLease';
import { addExistingLease } from '@/domain/rent/operations';
import { addMonths, dayIn, monthOf, type CalendarDate } from '@/domain/values/dates';

const fields = v.object({
  ...v.omit(addExistingLease.input, ['requestId', 'unitId', 'terms']).entries,
  ...termsSchema.entries,
});

type Typed = v.InferInput<typeof fields>;
export interface ExistingProps {
  control: Control<Typed, unknown, v.InferOutput<typeof fields>>;
  leased: LeasedUnit;
}

export const existingSchema = (today: CalendarDate) =>
  v.pipe(
    fields,
    v.rawCheck(({ dataset, addIssue }) => {
      const found =
        dataset.typed && !dataset.issues && existingLeaseProblem(dataset.value, dataset.value, today);
      if (!found) return;
      const [input, key] = [dataset.value, found.field];
      addIssue({
        message: found.problem,
        path: [{ type: 'object', origin: 'value', input, key, value: input[key] }],
      });
    }),
  );

export const NO_TENANT = { name: '', email: '', phone: '' };

export const existingDefaults = ({ property, unit }: LeasedUnit, today: CalendarDate) => ({
  tenants: [NO_TENANT],
  startDate: null,
  endDate: null,
  afterEnd: 'month_to_month' as const,
  currency: property.currency,
  rentAmount: unit.marketRent,
  frequency: 'monthly' as const,
  dueDay: 1,
  monthsRunFromDueDay: false,
  graceDays: 5,
  lateFeeType: 'flat' as const,
  lateFeeValue: 0,
  lateFeeCap: null,
  returnedPaymentFee: 0,
  deposit: 0,
  rentSteps: [],
  extras: [],
  signingCharges: [],
  metered: [],
  billFrom: addMonths(dayIn(monthOf(today), 1), 1),
  openingBalance: 0,
  depositHeld: 0,
  body: '',
});
