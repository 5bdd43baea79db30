import type { Auth } from 'firebase-admin/auth';
import * as operations from '@/domain/account/operations';
import { signInLinks } from '@/domain/account/records';
import { AppError } from '@/domain/errors/AppError';
import { sha256 } from '../core/hashes';
import { handle } from '../core/job';

// Creating first means that two links opened at once still end in one account.
const accountFor = (auth: Auth, email: string) =>
  auth.createUser({ email, emailVerified: true }).catch(async (error: { code?: string }) => {
    if (error.code !== 'auth/email-already-exists') throw error as Error;
    const existing = await auth.getUserByEmail(email);
    if (existing.emailVerified) return existing;
    // Only this function verifies an address, so whoever holds that account never showed that it is theirs.
    await auth.deleteUser(existing.uid);
    return auth.createUser({ email, emailVerified: true });
  });

export const redeemSignInLink = handle(
  operations.redeemSignInLink,
  async ({ token, tapped, requestId }, { store, auth, now }) => {
    const { email, spent } = await store.transact(async (tx) => {
      const link = await tx.get(signInLinks, sha256(token));
      if (!link || link.expiresAt <= now) throw new AppError('link_expired');
      const spent = tapped || (requestId !== null && sha256(requestId) === link.requestHash);
      if (spent) tx.delete(signInLinks, link.id);
      return { email: link.email, spent };
    });
    if (!spent) return { email, customToken: null };
    const { uid } = await accountFor(auth, email);
    return { email, customToken: await auth.createCustomToken(uid) };
  },
);
