import type { ErrorWords } from '../errors/words';

export const planErrors = {} satisfies ErrorWords;
