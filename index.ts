import { connectFirebase } from '@/lib/firebase/connectFirebase';
import { startApp } from './startApp';

startApp({
  firebase: connectFirebase({
    apiKey: process.env.EXPO_PUBLIC_FIREBASE_API_KEY,
    projectId: process.env.EXPO_PUBLIC_FIREBASE_PROJECT_ID,
  }),
  appUrl: process.env.EXPO_PUBLIC_APP_URL ?? '',
  clock: { now: () => new Date().toISOString() },
  media: null,
  billing: null,
});
