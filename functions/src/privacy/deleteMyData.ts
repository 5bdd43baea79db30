import type { Auth } from 'firebase-admin/auth';
import { users } from '@/domain/account/records';
import * as operations from '@/domain/privacy/operations';
import { deletions } from '@/domain/privacy/records';
import { handle } from '../core/job';
import { deletionMail } from './deletionMail';

export const deleteSignIn = (auth: Auth, uid: string) =>
  auth.deleteUser(uid).catch((error: { code?: string }) => {
    if (error.code !== 'auth/user-not-found') throw error as Error;
  });

/** Closes the account at once. The scheduled job erases its records, which can outlast a call. */
export const deleteMyData = handle(operations.deleteMyData, async (_, { store, auth, uid, now }) => {
  await store.transact(async (tx) => {
    const user = await tx.get(users, uid);
    if (!user) return;
    const person = { name: user.name, email: user.email, phone: user.phone };
    tx.set(deletions, { id: uid, person, done: [], requestedAt: now, dueAt: now });
    tx.delete(users, uid);
    tx.send(deletionMail, { to: person, stage: 'begun' });
  });
  await deleteSignIn(auth, uid);
});
