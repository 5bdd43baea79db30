import type { Auth } from 'firebase-admin/auth';
import type { Stack } from '../stack/stack';
import { callOverHttp } from './callOverHttp';
import type { Call } from './world';

async function fetchIdToken({ host, ports }: Stack, auth: Auth, uid: string) {
  const url = `http://${host}:${ports.auth}/identitytoolkit.googleapis.com/v1/accounts:signInWithCustomToken?key=local`;
  const response = await fetch(url, {
    method: 'POST',
    headers: { 'content-type': 'application/json' },
    body: JSON.stringify({ token: await auth.createCustomToken(uid), returnSecureToken: true }),
  });
  return ((await response.json()) as { idToken: string }).idToken;
}

/** Returns a client for the functions emulator, authenticated as `uid`, or unauthenticated when `uid` is null. */
export function createHttpCaller(stack: Stack, auth: Auth, uid: string | null): Call {
  let idToken: string | undefined;
  return async (operation, input) => {
    if (uid) idToken ??= await fetchIdToken(stack, auth, uid);
    return callOverHttp(stack, operation, input, idToken);
  };
}
