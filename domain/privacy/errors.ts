import type { ErrorWords } from '../errors/words';

export const privacyErrors = {} satisfies ErrorWords;
