import type { ErrorWords } from '../errors/words';

export const reportsErrors = {} satisfies ErrorWords;
