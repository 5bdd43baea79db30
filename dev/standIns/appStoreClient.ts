import { formatMoney } from '@/domain/values/money';
import type { ReceiptChecker } from '@/functions/src/services/receipts';
import type { Billing } from '@/lib/billing';
import type { Outcome, Sale } from './appStore';

const price = (amount: number) => ({ amount, currency: 'USD', label: formatMoney(amount, 'USD') });

const PRICES = {
  pro_yearly: price(14_999),
  pro_monthly: price(1_699),
  generations_pack: price(999),
  reviews_pack: price(799),
};

async function askStore<Reply>(deskUrl: string, path: string, body?: object) {
  const post = body && {
    method: 'POST',
    headers: { 'content-type': 'application/json' },
    body: JSON.stringify(body),
  };
  const reply = await fetch(`${deskUrl}/store/${path}`, post);
  return (await reply.json()) as Reply;
}

/** The device's side of the desk's app store. */
export function deskBilling(deskUrl: string): Billing {
  const salesTo = (accountId: string) => askStore<Sale[]>(deskUrl, `sales?accountId=${accountId}`);
  const asReceipt = (receipt: string) => ({
    receipt,
    finish: () => askStore<void>(deskUrl, 'change', { receipt, change: 'finish' }),
  });
  const receiptsOf = (sales: Sale[]) => sales.map(({ transactionId }) => asReceipt(transactionId));

  return {
    async getPlan(accountId) {
      const undelivered = (await salesTo(accountId)).filter(
        ({ state, finished }) => state === 'paid' && !finished,
      );
      return { prices: PRICES, unfinished: receiptsOf(undelivered), manageUrl: deskUrl };
    },
    async purchase(productId, accountId) {
      const sold = await askStore<{ outcome: Outcome; receipt: string }>(deskUrl, 'buy', {
        productId,
        accountId,
      });
      if (sold.outcome === 'crash') throw new Error('The app closed before the store answered.');
      if (sold.outcome === 'pay') return { status: 'purchased', ...asReceipt(sold.receipt) };
      return { status: sold.outcome === 'hold' ? 'pending' : 'cancelled' };
    },
    restore: (accountId) => salesTo(accountId).then(receiptsOf),
  };
}

/** The server's side of the desk's app store. */
export const deskReceipts = (deskUrl: string): ReceiptChecker => ({
  async check(receipt) {
    const sale = await askStore<Sale | null>(deskUrl, 'check', { receipt });
    if (!sale) return null;
    const { finished, ...checked } = sale;
    return checked;
  },
});
