import { useState } from 'react';
import { ChoiceInput } from '@/components/forms';
import { Button, Stack, Text } from '@/components/ui';
import { PRODUCTS, type ProductId } from '@/domain/plan/catalogue';
import { useFormat } from '@/hooks/useFormat';
import { offersOf } from './offers';
import { Storefront } from './Storefront';
import { usePurchases, useStorefront } from './useStore';

/** A choice of Pro's two periods and any `others`, and the button that buys the one chosen. */
export function useOffers(others: ProductId[], onGranted?: () => void) {
  const { money } = useFormat();
  const { purchase } = usePurchases(onGranted);
  const [picked, setPicked] = useState<ProductId | null>(null);
  const offers = offersOf(
    ['pro_yearly', 'pro_monthly', ...others],
    useStorefront().data?.prices ?? {},
    money,
  );
  const chosen = offers.find(({ value }) => value === picked) ?? offers[0];

  return {
    choices: (
      <Storefront>
        {() => (
          <ChoiceInput label="Choose an option" options={offers} value={chosen?.value} onChange={setPicked} />
        )}
      </Storefront>
    ),
    buyButton: chosen && (
      <Stack gap="sm">
        <Button variant="gold" label={chosen.pledge} needsConnection onPress={() => purchase(chosen.value)} />
        {PRODUCTS[chosen.value].kind === 'pro' && (
          <Text variant="small" tone="secondary" align="center">
            Renews until you cancel in your store account.
          </Text>
        )}
      </Stack>
    ),
  };
}
