import type { User } from '@/domain/account/records';
import { AppError } from '@/domain/errors/AppError';
import type { CallContext } from '../core/job';

/** The caller's first profile. Its address is the one that their sign-in link proved. */
export async function newUser(
  { auth, uid, now }: CallContext<'signedIn'>,
  profile: Pick<User, 'name' | 'country' | 'role'>,
): Promise<User> {
  const { email, emailVerified } = await auth.getUser(uid);
  if (!email || !emailVerified) throw new AppError('signed_out');
  return {
    ...profile,
    id: uid,
    email,
    phone: '',
    plan: 'free',
    aiConsent: false,
    mutedEmail: [],
    mutedPush: [],
    createdAt: now,
  };
}
