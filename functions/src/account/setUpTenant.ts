import * as operations from '@/domain/account/operations';
import { users } from '@/domain/account/records';
import { handle } from '../core/job';
import { spendInvite } from '../tenants/spendInvite';
import { newUser } from './newUser';

export const setUpTenant = handle(operations.setUpTenant, async ({ code, ...profile }, context) => {
  const user = await newUser(context, { ...profile, role: 'tenant' });
  await context.store.transact(async (tx) => {
    if (await tx.get(users, user.id)) return;
    tx.create(users, user);
    await spendInvite(tx, code, user, context.now);
  });
});
