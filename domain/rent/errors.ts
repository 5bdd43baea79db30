import type { ErrorWords } from '../errors/words';

export const rentErrors = {} satisfies ErrorWords;
