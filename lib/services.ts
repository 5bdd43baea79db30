import type { Clock } from '@/domain/values/dates';
import type { Billing } from './billing';
import type { FirebaseConnection } from './firebase/connectFirebase';
import type { MediaStore } from './media';
import type { DevicePush } from './push';

/** What the app needs from outside. A null service is one that this build does without. */
export interface AppServices {
  firebase: FirebaseConnection;
  /** Where the web build is served, with no trailing slash. */
  appUrl: string;
  clock: Clock;
  media: MediaStore | null;
  billing: Billing | null;
  push: DevicePush | null;
}

let provided: AppServices | undefined;

export function provideServices(services: AppServices) {
  provided = services;
}

export function services(): AppServices {
  if (!provided) throw new Error('startApp has not been called.');
  return provided;
}

export const now = () => services().clock.now();
