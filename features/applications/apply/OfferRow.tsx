import { ListRow } from '@/components/ui';
import type { Offer } from '@/domain/applications/records';
import { useFormat } from '@/hooks/useFormat';

export function OfferRow({ offer: { title, address, rent, currency } }: { offer: Offer }) {
  const price = `${useFormat().money(rent, currency)} a month`;
  return (
    <ListRow
      icon="key-outline"
      tone="gold"
      title={title}
      subtitle={address ? `${address}\n${price}` : price}
    />
  );
}
