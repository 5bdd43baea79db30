import type { ErrorWords } from '../errors/words';
import { FREE_LIMITS, type Gate } from './catalogue';

const LIMITS_MET: Record<Gate, string> = {
  properties: `The Free plan holds ${FREE_LIMITS.properties} properties. Upgrade to Pro to add more.`,
  generations: `You have used this month’s ${FREE_LIMITS.generations} free lease generations.`,
  reviews: `You have used this month’s ${FREE_LIMITS.reviews} free lease reviews.`,
  screening: 'Screening applicants is part of Pro.',
  export: 'Exporting reports is part of Pro.',
};

export const planErrors = {
  upgrade_needed: ({ gate }) => LIMITS_MET[gate as Gate],
  receipt_refused: 'The store did not confirm that purchase. If you were charged, choose Restore purchases.',
  receipt_taken: 'That purchase belongs to another Leasemoor account. Sign in to that account to use it.',
  store_unreachable: 'We could not reach the store. If you were charged, your purchase is added once we can.',
} satisfies ErrorWords;
