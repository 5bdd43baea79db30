import type { ErrorWords } from '../errors/words';

export const propertiesErrors = {} satisfies ErrorWords;
