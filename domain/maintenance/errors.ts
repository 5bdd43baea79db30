import type { ErrorWords } from '../errors/words';

export const maintenanceErrors = {} satisfies ErrorWords;
