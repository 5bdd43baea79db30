import { initializeApp, type FirebaseOptions } from 'firebase/app';
import { initializeAuth } from 'firebase/auth';
import type { Settings } from 'firebase/firestore/lite';
import { getFunctions } from 'firebase/functions';
import { sessionPersistence } from './sessionPersistence';

/** Firestore starts only when something is first read, so sign-in and signing never load it. */
export function connectFirebase(options: FirebaseOptions, firestoreSettings: Settings = {}) {
  const app = initializeApp(options);
  const auth = initializeAuth(app, { persistence: sessionPersistence });
  return { app, auth, functions: getFunctions(app), firestoreSettings };
}

export type FirebaseConnection = ReturnType<typeof connectFirebase>;
