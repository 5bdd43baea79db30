import * as operations from '@/domain/tenants/operations';
import { handle } from '../core/job';
import { spendInvite } from './spendInvite';

export const acceptInvite = handle(operations.acceptInvite, ({ code }, { store, user, now }) =>
  store.transact((tx) => spendInvite(tx, code, user, now)),
);
