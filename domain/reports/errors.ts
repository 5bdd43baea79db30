import type { ErrorWords } from '../errors/words';

export const reportsErrors = {
  too_many_transactions: ({ most }) =>
    `That is over ${most} transactions. Choose a shorter range, or one owner at a time.`,
} satisfies ErrorWords;
