import { expoPush } from '@/lib/expoPush';
import { connectFirebase } from '@/lib/firebase/connectFirebase';
import { startApp } from './startApp';

// Firebase reserves the "demo-" prefix, so a build without settings can never reach another party's project.
const UNCONFIGURED = 'demo-unconfigured';

startApp({
  firebase: connectFirebase({
    apiKey: process.env.EXPO_PUBLIC_FIREBASE_API_KEY ?? UNCONFIGURED,
    projectId: process.env.EXPO_PUBLIC_FIREBASE_PROJECT_ID ?? UNCONFIGURED,
  }),
  appUrl: process.env.EXPO_PUBLIC_APP_URL ?? '',
  clock: { now: () => new Date().toISOString() },
  media: null,
  billing: null,
  push: expoPush,
});
