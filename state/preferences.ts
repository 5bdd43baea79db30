// Kept outside the Redux store, which would add about 25 KB to the sign-in and signing pages.
import AsyncStorage from '@react-native-async-storage/async-storage';
import { useSyncExternalStore } from 'react';
import * as v from 'valibot';
import { createObservable } from '@/lib/observable';

const STORAGE_KEY = 'leasemoor.preferences';

/** Device-level values, shared by every account that signs in on the device. */
const preferencesSchema = v.object({
  version: v.literal(1),
  theme: v.picklist(['system', 'light', 'dark']),
  signInRequest: v.nullable(v.object({ email: v.string(), requestId: v.string(), next: v.string() })),
});
type Preferences = v.InferOutput<typeof preferencesSchema>;
export type ThemePreference = Preferences['theme'];

const preferences = createObservable<Preferences>({ version: 1, theme: 'system', signInRequest: null });

/** Reads the stored preferences. A missing or invalid value leaves the defaults. */
export async function loadPreferences() {
  const json = await AsyncStorage.getItem(STORAGE_KEY);
  const stored = v.safeParse(v.pipe(v.string(), v.parseJson(), preferencesSchema), json);
  if (stored.success) preferences.set(stored.output);
  return preferences.get();
}

function updatePreferences(changes: Partial<Preferences>) {
  preferences.set({ ...preferences.get(), ...changes });
  void AsyncStorage.setItem(STORAGE_KEY, JSON.stringify(preferences.get()));
}

const usePreferences = () => useSyncExternalStore(preferences.subscribe, preferences.get);

export const useThemePreference = () => usePreferences().theme;

export const setThemePreference = (theme: ThemePreference) => updatePreferences({ theme });

/** The sign-in link that this device last requested. Only that link signs in without a tap. */
export const useSignInRequest = () => usePreferences().signInRequest;

export const setSignInRequest = (signInRequest: Preferences['signInRequest']) =>
  updatePreferences({ signInRequest });
