import type { ErrorWords } from '../errors/words';

export const paymentsErrors = {} satisfies ErrorWords;
