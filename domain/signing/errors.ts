import type { ErrorWords } from '../errors/words';

export const signingErrors = {} satisfies ErrorWords;
