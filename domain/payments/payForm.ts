import * as v from 'valibot';
import { amountProblem, formatMoney, type Minor } from '../values/money';
import { owedToward, TOWARD, type Owing } from './payable';
import { railSchema } from './records';

const fieldsSchema = v.object({
  option: v.picklist([...TOWARD, 'custom']),
  /** NaN while the field holds unparsable text. Ignored unless `option` is `custom`. */
  customAmount: v.nullable(v.union([v.number(), v.nan()])),
  rail: railSchema,
});
type PayFields = v.InferOutput<typeof fieldsSchema>;
export type AmountOption = PayFields['option'];

/** Returns the amount options that the lease allows, default first. Empty when nothing is payable. */
export function listAmountOptions(owing: Owing): AmountOption[] {
  const balance = owedToward(owing, 'balance');
  const maxAmount = owedToward(owing, 'next');
  const options: AmountOption[] = [];
  if (balance > 0) options.push('balance');
  if (maxAmount > balance) options.push('next');
  if (maxAmount > 0 && owing.onlinePayments === 'any') options.push('custom');
  return options;
}

/** Returns the amount that the form currently selects, or 0 if `customAmount` is empty or unparsable. */
export const getSelectedAmount = (
  owing: Owing,
  { option, customAmount }: Pick<PayFields, 'option' | 'customAmount'>,
): Minor => (option === 'custom' ? customAmount || 0 : owedToward(owing, option));

function validateCustomAmount(owing: Owing, currency: string, amount: Minor): string | null {
  const maxAmount = owedToward(owing, 'next');
  if (amount > maxAmount) return `The most you can pay right now is ${formatMoney(maxAmount, currency)}.`;
  return amountProblem(amount, currency);
}

/** Validates the Pay rent form and outputs the payment fields of `startPayment`. The server validates again. */
export function createPayFormSchema(owing: Owing, currency: string) {
  const getAmountError = (fields: PayFields) =>
    fields.option === 'custom'
      ? validateCustomAmount(owing, currency, getSelectedAmount(owing, fields))
      : null;

  return v.pipe(
    fieldsSchema,
    v.forward(
      v.check(
        (fields) => getAmountError(fields) === null,
        ({ input }) => getAmountError(input) ?? '',
      ),
      ['customAmount'],
    ),
    v.transform(({ option, customAmount, rail }) =>
      option === 'custom'
        ? { toward: 'next' as const, part: customAmount, rail }
        : { toward: option, part: null, rail },
    ),
  );
}
