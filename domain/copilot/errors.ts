import type { ErrorWords } from '../errors/words';

export const copilotErrors = {} satisfies ErrorWords;
