import { useEffect } from 'react';
import { AppState } from 'react-native';
import { toast } from '@/components/ui';
import { useOnline } from '@/hooks/useOnline';
import { useUser } from '@/hooks/useUser';
import { queryClient } from '@/lib/queryClient';
import { askStore, deliverAll } from './store';
import { thanksFor } from './words';

async function recover(accountId: string) {
  const { unfinished } = await askStore((billing) => billing.getPlan(accountId));
  const [delivered] = (await deliverAll(unfinished)).active;
  if (!delivered) return;
  toast.success(thanksFor(delivered));
  await queryClient.invalidateQueries();
}

/** Delivers what was paid for while the app was closed, offline or waiting for an approval. */
export function usePurchaseRecovery() {
  const { id, role } = useUser();
  const wanted = useOnline() && role === 'manager';

  useEffect(() => {
    if (!wanted) return;
    // The store keeps a receipt until it is delivered, so a failure only waits for the next try.
    const tryNow = () => void recover(id).catch(() => undefined);
    tryNow();
    const returning = AppState.addEventListener('change', (state) => state === 'active' && tryNow());
    return () => returning.remove();
  }, [id, wanted]);
}
