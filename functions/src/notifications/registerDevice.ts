import * as operations from '@/domain/notifications/operations';
import { pushTokens } from '@/domain/notifications/records';
import { sha256 } from '../core/hashes';
import { handle } from '../core/job';

export const registerDevice = handle(operations.registerDevice, ({ token }, { store, uid, now }) =>
  store.transact((tx) => tx.set(pushTokens, { id: sha256(token), userId: uid, token, registeredAt: now })),
);
