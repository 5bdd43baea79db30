import * as operations from '@/domain/account/operations';
import { users } from '@/domain/account/records';
import { AppError } from '@/domain/errors/AppError';
import { lessors } from '@/domain/properties/records';
import { handle } from '../core/job';

export const setUpManager = handle(
  operations.setUpManager,
  async ({ name, country }, { store, auth, uid, now }) => {
    const { email, emailVerified } = await auth.getUser(uid);
    if (!email || !emailVerified) throw new AppError('signed_out');

    await store.transact(async (tx) => {
      if (await tx.get(users, uid)) return;
      const person = { id: uid, name, email, phone: '', country, createdAt: now };
      tx.create(users, {
        ...person,
        role: 'manager',
        plan: 'free',
        aiConsent: false,
        mutedEmail: [],
        mutedPush: [],
      });
      tx.create(lessors, { ...person, managerId: uid, noticeAddress: '' });
    });
  },
);
