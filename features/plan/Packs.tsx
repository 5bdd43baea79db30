import { Button, ListCard, ListRow, Section, type IconName } from '@/components/ui';
import { METERS, packOf, PRODUCTS, type Meter } from '@/domain/plan/catalogue';
import { usePurchases, useStorefront } from './useStore';

const ICONS: Record<Meter, IconName> = {
  generations: 'document-text-outline',
  reviews: 'shield-checkmark-outline',
};

export function Packs() {
  const { purchase } = usePurchases();
  const prices = useStorefront().data?.prices;
  if (!prices) return null;
  return (
    <Section
      title="Need only a few more?"
      hint="Packs are used after the month’s free allowance, and never expire."
    >
      <ListCard>
        {METERS.map((meter) => {
          const pack = packOf(meter);
          const { title } = PRODUCTS[pack];
          const price = prices[pack]?.label;
          if (!price) return null;
          const buy = {
            label: price,
            'aria-label': `Buy ${title} for ${price}`,
            onPress: () => purchase(pack),
          };
          return (
            <ListRow
              key={pack}
              icon={ICONS[meter]}
              title={title}
              action={<Button compact variant="secondary" needsConnection {...buy} />}
            />
          );
        })}
      </ListCard>
    </Section>
  );
}
