import type { ErrorWords } from '../errors/words';

export const maintenanceErrors = {
  maintenance_moved_on: 'This request has changed since you opened it. Look at its status and try again.',
  maintenance_history_full: 'This request has no room for more notes. Continue in Messages.',
} satisfies ErrorWords;
