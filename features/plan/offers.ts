import type { Option } from '@/components/ui';
import { PRODUCTS, type ProductId } from '@/domain/plan/catalogue';
import { share, type Minor } from '@/domain/values/money';
import type { StorePlan, StorePrice } from '@/lib/billing';

type Prices = StorePlan['prices'];
type Money = (amount: Minor, currency: string) => string;

export interface Offer extends Option<ProductId> {
  /** What its button says. */
  pledge: string;
}

function yearlyHint({ amount, currency }: StorePrice, monthly: StorePrice | undefined, money: Money) {
  const perMonth = `${money(share(amount, 1, 12), currency)} a month`;
  const saving = monthly ? Math.floor(100 * (1 - amount / (12 * monthly.amount))) : 0;
  return saving > 0 ? `Save ${saving}%: works out to ${perMonth}` : `Works out to ${perMonth}`;
}

/** Those of the products that the store sells, in words. */
export const offersOf = (productIds: ProductId[], prices: Prices, money: Money): Offer[] =>
  productIds.flatMap((value) => {
    const product = PRODUCTS[value];
    const price = prices[value];
    if (!price) return [];
    const label = `${product.title} · ${price.label}`;
    if (product.kind === 'pack') {
      return {
        value,
        label,
        hint: 'One payment. They never expire.',
        pledge: `Buy the pack for ${price.label}`,
      };
    }
    const hint =
      product.period === 'year' ? yearlyHint(price, prices.pro_monthly, money) : 'Pay month by month';
    return { value, label, hint, pledge: `Get Pro for ${price.label} a ${product.period}` };
  });
