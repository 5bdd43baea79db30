import { callOverHttp } from './callOverHttp';
import type { Actor, Call, World } from './world';

async function idTokenOf({ stack, auth }: World, uid: string) {
  const signIn = `http://${stack.host}:${stack.ports.auth}/identitytoolkit.googleapis.com/v1/accounts:signInWithCustomToken?key=local`;
  const reply = await fetch(signIn, {
    method: 'POST',
    headers: { 'content-type': 'application/json' },
    body: JSON.stringify({ token: await auth.createCustomToken(uid), returnSecureToken: true }),
  });
  return ((await reply.json()) as { idToken: string }).idToken;
}

/** Calls through the functions emulator with a real session; without an actor, as a link holder. */
export async function httpCaller(world: World, actor?: Pick<Actor, 'uid'>): Promise<Call> {
  const idToken = actor && (await idTokenOf(world, actor.uid));
  return (operation, input) => callOverHttp(world.stack, operation, input, idToken);
}
