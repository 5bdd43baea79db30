import AsyncStorage from '@react-native-async-storage/async-storage';
import { randomUUID } from 'expo-crypto';
import type { DevicePush, PushPermission } from '@/lib/push';

const PERMISSION_KEY = 'dev.pushPermission';
const TOKEN_KEY = 'dev.pushToken';

/**
 * Grants permission on request and issues a token, so that the desk records this device's pushes.
 * It replaces expo-notifications, whose import throws in Expo Go on Android.
 */
export const simulatedPush: DevicePush = {
  getPermission: async () =>
    ((await AsyncStorage.getItem(PERMISSION_KEY)) ?? 'undetermined') as PushPermission,
  requestPermission: () => AsyncStorage.setItem(PERMISSION_KEY, 'granted'),
  async getToken() {
    const token = (await AsyncStorage.getItem(TOKEN_KEY)) ?? `ExponentPushToken[${randomUUID()}]`;
    await AsyncStorage.setItem(TOKEN_KEY, token);
    return token;
  },
  subscribe: () => () => undefined,
  unregisterDevice: () => AsyncStorage.removeItem(TOKEN_KEY),
};
