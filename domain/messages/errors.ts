import type { ErrorWords } from '../errors/words';

export const messagesErrors = {} satisfies ErrorWords;
