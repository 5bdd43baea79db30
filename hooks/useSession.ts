import { signInWithCustomToken, signOut as endSession } from 'firebase/auth';
import { useSyncExternalStore } from 'react';
import { rethrow } from '@/lib/firebase/asAppError';
import { services } from '@/lib/services';
import { sessionUid } from '@/lib/session';

/** Returns the uid of the signed-in account, or null when signed out. */
export const useSession = () => useSyncExternalStore(sessionUid.subscribe, sessionUid.get);

export async function signIn(customToken: string) {
  await signInWithCustomToken(services().firebase.auth, customToken).catch(rethrow);
}

export const signOut = () => endSession(services().firebase.auth);
