import * as v from 'valibot';
import { paymentFormSchema } from '@/domain/rent/operations';
import { amountProblem, amountSchema } from '@/domain/values/money';

/** A queued payment meets the server only later, so the form holds it to its currency's exact limit. */
export const paymentForm = (currency: string) =>
  v.object({
    ...paymentFormSchema.entries,
    amount: v.pipe(
      amountSchema,
      v.check(
        (amount) => !amountProblem(amount, currency),
        ({ input }) => amountProblem(input, currency) ?? '',
      ),
    ),
    chargeId: v.pipe(
      v.string(),
      v.transform((id) => id || null),
    ),
  });
