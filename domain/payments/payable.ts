import { AppError } from '../errors/AppError';
import type { Billing } from '../rent/billing';
import { formatMoney, sumOf, type Minor } from '../values/money';
import { railProblem, type Rail } from './rails';
import type { Attempt } from './records';

export type Owing = Pick<Billing, 'balance' | 'next' | 'onlinePayments'>;

/** What a payment is meant to cover: the balance, or the balance and the next rent ahead of its day. */
export const TOWARD = ['balance', 'next'] as const;
export type Toward = (typeof TOWARD)[number];

interface PaymentChoice {
  toward: Toward;
  /** Null to pay all of it. */
  part: Minor | null;
  rail: Rail;
}

export const owedToward = ({ balance, next }: Owing, toward: Toward): Minor =>
  Math.max(0, balance + (toward === 'next' ? (next?.amount ?? 0) : 0));

/** The amount to collect. What others are paying right now is left out, so no balance is collected twice. */
export function amountToCollect(
  owing: Owing,
  currency: string,
  { toward, part, rail }: PaymentChoice,
  underWay: Pick<Attempt, 'amount' | 'payerName'>[],
): Minor {
  if (owing.onlinePayments === 'off') throw new AppError('online_payment_off');
  const owed = owedToward(owing, toward);
  if (owed === 0) throw new AppError('nothing_to_pay');

  const held = sumOf(underWay, (attempt) => attempt.amount);
  const free = owed - held;
  const amount = part ?? free;
  const [other] = underWay;
  if (other && free <= 0) {
    throw new AppError('payment_under_way', {
      name: other.payerName,
      amount: formatMoney(other.amount, currency),
    });
  }
  if (amount > free) throw new AppError('more_than_payable', { most: formatMoney(free, currency) });
  if (amount < free && owing.onlinePayments === 'full') throw new AppError('full_payment_only');

  const problem = railProblem(rail, amount, currency);
  if (problem) throw new AppError('amount_outside_limits', { problem });
  return amount;
}
