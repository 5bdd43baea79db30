import type { ErrorWords } from '../errors/words';

export const importsErrors = {} satisfies ErrorWords;
