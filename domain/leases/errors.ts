import type { ErrorWords } from '../errors/words';

export const leasesErrors = {} satisfies ErrorWords;
