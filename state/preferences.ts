import { device, type SignInRequest, type ThemePreference } from './device';
import { store, useStored } from './store';

export const useThemePreference = () => useStored((state) => state.device.theme);

export function setThemePreference(theme: ThemePreference) {
  store.dispatch(device.actions.changed({ theme }));
}

/** The sign-in link that this device last asked for. Only that link signs in without a tap. */
export const useSignInRequest = () => useStored((state) => state.device.signInRequest);

export function setSignInRequest(signInRequest: SignInRequest | null) {
  store.dispatch(device.actions.changed({ signInRequest }));
}
