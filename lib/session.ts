import { onAuthStateChanged } from 'firebase/auth';
import { createObservable } from './observable';
import { queryClient } from './queryClient';
import { services } from './services';

/** The uid of the signed-in account, or null when signed out. */
export const sessionUid = createObservable<string | null>(null);

/** Keeps `sessionUid` in sync with Firebase Auth. Resolves once the persisted session has been read. */
export const restoreSession = () =>
  new Promise<void>((resolve) => {
    onAuthStateChanged(services().firebase.auth, (user) => {
      // The previous account's cached queries must be gone before any screen renders for the next one.
      if (sessionUid.get()) queryClient.clear();
      sessionUid.set(user?.uid ?? null);
      resolve();
    });
  });
