import { onAuthStateChanged, signInWithCustomToken, signOut as endSession } from 'firebase/auth';
import { useSyncExternalStore } from 'react';
import { rethrow } from '@/lib/firebase/asAppError';
import { queryClient } from '@/lib/queryClient';
import { services } from '@/lib/services';
import { accountClosed, accountOpened } from '@/state/account';
import { store } from '@/state/store';

let uid: string | null | undefined;

const subscribe = (onChange: () => void) =>
  onAuthStateChanged(services().firebase.auth, (user) => {
    const next = user?.uid ?? null;
    if (next !== uid) {
      // What the device holds of another account goes before any screen learns of this one.
      if (uid) queryClient.clear();
      if (next) store.dispatch(accountOpened(next));
      uid = next;
    }
    onChange();
  });

/** The signed-in account's id; null when signed out, and undefined until the stored session has been read. */
export const useSession = () => useSyncExternalStore(subscribe, () => uid);

export async function signIn(customToken: string) {
  await signInWithCustomToken(services().firebase.auth, customToken).catch(rethrow);
}

export async function signOut() {
  await endSession(services().firebase.auth);
  store.dispatch(accountClosed());
}
