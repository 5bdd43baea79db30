import * as operations from '@/domain/account/operations';
import { users } from '@/domain/account/records';
import { lessors } from '@/domain/properties/records';
import { handle } from '../core/job';
import { newUser } from './newUser';

export const setUpManager = handle(operations.setUpManager, async (profile, context) => {
  const user = await newUser(context, { ...profile, role: 'manager' });
  const { id, email, phone, createdAt } = user;
  await context.store.transact(async (tx) => {
    if (await tx.get(users, id)) return;
    tx.create(users, user);
    tx.create(lessors, { ...profile, id, managerId: id, email, phone, noticeAddress: '', createdAt });
  });
});
