import type { ErrorWords } from '../errors/words';

export const applicationsErrors = {} satisfies ErrorWords;
