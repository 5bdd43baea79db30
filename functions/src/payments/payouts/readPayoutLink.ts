import { users } from '@/domain/account/records';
import * as operations from '@/domain/payments/operations';
import { handle } from '../../core/job';
import { ownerHolding } from './linkHolder';
import { currentAccountOf } from './payoutAccount';

export const readPayoutLink = handle(operations.readPayoutLink, async ({ token }, context) => {
  const owner = await ownerHolding(token, context);
  const manager = await context.store.require(users, owner.managerId);
  const { state } = await currentAccountOf(context, owner);
  return { ownerName: owner.name, managerName: manager.name, state };
});
