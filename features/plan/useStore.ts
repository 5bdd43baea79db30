import { useMutation } from '@tanstack/react-query';
import { toast } from '@/components/ui';
import type { ProductId } from '@/domain/plan/catalogue';
import { useRead } from '@/hooks/useRecords';
import { useUser } from '@/hooks/useUser';
import { services } from '@/lib/services';
import { askStore, deliver, deliverAll } from './store';
import { thanksFor } from './words';

/** `data` is null in a build that has no store. */
export function useStorefront() {
  const accountId = useUser().id;
  return useRead(['storefront'], async () => {
    if (!services().billing) return null;
    const { prices, manageUrl } = await askStore((billing) => billing.getPlan(accountId));
    return { prices, manageUrl };
  });
}

/** An undelivered purchase of `productId` is redeemed instead, so that a retry is not charged twice. */
async function buyOrRedeem(productId: ProductId, accountId: string) {
  const { unfinished } = await askStore((billing) => billing.getPlan(accountId));
  if ((await deliverAll(unfinished)).active.includes(productId)) return 'active';
  const result = await askStore((billing) => billing.purchase(productId, accountId));
  return result.status === 'purchased' ? (await deliver(result)).standing : result.status;
}

async function purchaseProduct(productId: ProductId, accountId: string) {
  const status = await buyOrRedeem(productId, accountId);
  if (status === 'active') toast.success(thanksFor(productId));
  if (status === 'pending')
    toast.info('Your purchase is waiting for approval. It is added as soon as it is paid.');
  return status === 'active';
}

async function restore(accountId: string) {
  const { active, refusal } = await deliverAll(await askStore((billing) => billing.restore(accountId)));
  if (active.length > 0) toast.success('Your purchases are restored');
  else if (refusal) throw refusal;
  else toast.info('This store account has no active purchases.');
  return active.length > 0;
}

/** `onGranted` runs after the account has gained something and the screen has been refreshed. */
export function usePurchases(onGranted?: () => void) {
  const accountId = useUser().id;
  const { mutateAsync } = useMutation({ mutationFn: (deal: () => Promise<boolean>) => deal() });
  async function run(deal: () => Promise<boolean>) {
    if (await mutateAsync(deal)) onGranted?.();
  }
  return {
    purchase: (productId: ProductId) => run(() => purchaseProduct(productId, accountId)),
    restore: () => run(() => restore(accountId)),
  };
}
