// Replaces the native modules that jest-expo does not mock, or mocks without return values.
jest.mock('@react-native-async-storage/async-storage', () =>
  jest.requireActual('@react-native-async-storage/async-storage/jest/async-storage-mock'),
);
jest.mock('@react-native-community/netinfo', () =>
  jest.requireActual('@react-native-community/netinfo/jest/netinfo-mock'),
);
jest.mock(
  'react-native-safe-area-context',
  () => jest.requireActual('react-native-safe-area-context/jest/mock').default,
);
jest.mock('react-native-webview', () => ({ WebView: 'WebView' }));

// FlashList renders no rows until it has measured a viewport.
jest.mock('@shopify/flash-list', () => ({ FlashList: jest.requireActual('react-native').FlatList }));

jest.mock('expo-crypto', () => {
  const { createHash, randomUUID } = jest.requireActual('node:crypto');
  return {
    ...jest.requireActual('expo-crypto'),
    randomUUID,
    digestStringAsync: async (_, text) => createHash('sha256').update(text).digest('hex'),
  };
});

jest.mock('expo-notifications', () => ({
  getPermissionsAsync: async () => ({ status: 'undetermined' }),
  getLastNotificationResponse: () => null,
  setNotificationHandler: jest.fn(),
  addNotificationResponseReceivedListener: () => ({ remove: jest.fn() }),
}));

jest.mock('expo-localization', () => ({
  getLocales: () => [{ languageTag: 'en-US', regionCode: 'US' }],
  getCalendars: () => [{ timeZone: 'America/Chicago' }],
}));

// Enforces the key format and value size that the iOS keychain accepts.
jest.mock('expo-secure-store', () => {
  const items = new Map();
  return {
    getItemAsync: async (key) => items.get(key) ?? null,
    deleteItemAsync: async (key) => items.delete(key),
    async setItemAsync(key, value) {
      if (!/^[\w.-]+$/.test(key)) throw new Error(`Invalid SecureStore key "${key}".`);
      if (Buffer.byteLength(value) > 2048) throw new Error(`The value of "${key}" exceeds 2,048 bytes.`);
      items.set(key, value);
    },
  };
});

// Hermes does not implement these, so code that uses one must fail here too.
for (const name of [
  'DisplayNames',
  'ListFormat',
  'Locale',
  'PluralRules',
  'RelativeTimeFormat',
  'Segmenter',
  'supportedValuesOf',
]) {
  delete Intl[name];
}
delete Intl.NumberFormat.prototype.formatToParts;
delete Array.prototype.toSorted;
