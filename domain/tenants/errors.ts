import type { ErrorWords } from '../errors/words';

export const tenantsErrors = {} satisfies ErrorWords;
