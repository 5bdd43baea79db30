import * as operations from '@/domain/notifications/operations';
import { pushTokens } from '@/domain/notifications/records';
import { sha256 } from '../core/hashes';
import { handle } from '../core/job';

export const forgetDevice = handle(operations.forgetDevice, ({ token }, { store, uid }) =>
  store.transact(async (tx) => {
    const device = await tx.get(pushTokens, sha256(token));
    if (device?.userId === uid) tx.delete(pushTokens, device.id);
  }),
);
