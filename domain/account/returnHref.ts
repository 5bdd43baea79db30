export type SignInParams = Partial<Record<'next' | '#', string>>;

const INTERNAL_PATH = /^\/[a-z]/;

/** The Sign-in href that leads back to `returnHref`. A fragment may hold a secret, so it stays a fragment. */
export function buildSignInHref(returnHref: string) {
  const [path = '/', fragment] = returnHref.split('#');
  if (path === '/') return '/sign-in';
  return `/sign-in?next=${encodeURIComponent(path)}${fragment ? `#${fragment}` : ''}`;
}

/** The inverse of `buildSignInHref`. Returns '/' when `next` is not a path inside the app. */
export function parseReturnHref({ next = '', '#': fragment }: SignInParams) {
  if (!INTERNAL_PATH.test(next)) return '/';
  return fragment ? `${next}#${fragment}` : next;
}
