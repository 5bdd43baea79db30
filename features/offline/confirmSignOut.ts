import { confirm } from '@/components/ui';
import { listOf, plural } from '@/domain/values/text';
import { signOut } from '@/hooks/useSession';
import { devicePhotos } from '@/lib/photos/devicePhotos';
import { accountClosed } from '@/state/account';
import { persistor, store } from '@/state/store';
import { releaseDevice } from '../notifications/usePush';

const NAMES = { message: 'message', maintenance: 'maintenance request', payment: 'payment' };

function unsentInWords() {
  const { entries } = store.getState().outbox;
  return listOf(
    Object.entries(NAMES).flatMap(([kind, name]) => {
      const count = entries.filter((item) => item.kind === kind).length;
      return count > 0 ? plural(count, name) : [];
    }),
  );
}

/** Signs out, and leaves nothing of the account on this device. */
export async function signOutAndClear() {
  await releaseDevice();
  await signOut();
  store.dispatch(accountClosed());
  await Promise.all([persistor.flush(), devicePhotos.keepOnly(() => false)]);
}

/** Asks first if signing out would lose something that has not been sent. */
export async function confirmSignOut() {
  const unsent = unsentInWords();
  const agreed =
    !unsent ||
    (await confirm({
      title: 'Sign out with unsent items?',
      message: `${unsent} on this device will be lost. Stay signed in and connect to the internet to send everything.`,
      confirmLabel: 'Discard and sign out',
      cancelLabel: 'Stay signed in',
      destructive: true,
    }));
  if (agreed) await signOutAndClear();
}
