import { getReactNativePersistence, type Persistence, type ReactNativeAsyncStorage } from 'firebase/auth';
import { keychain } from './keychain';

// The package exports this to React Native, but its published types describe only the web.
declare module 'firebase/auth' {
  export function getReactNativePersistence(storage: ReactNativeAsyncStorage): Persistence;
}

export const sessionPersistence = getReactNativePersistence(keychain);
