import { Banner, Sheet } from '@/components/ui';
import type { AppError } from '@/domain/errors/AppError';
import { isMeter, packOf, type Gate } from '@/domain/plan/catalogue';
import { useFormat } from '@/hooks/useFormat';
import { Benefits } from './Benefits';
import { StoreLinks } from './StoreLinks';
import { useEntitlement } from './useEntitlement';
import { useOffers } from './useOffers';
import { PRO_GIVES } from './words';

export interface UpgradePrompt {
  refusal: AppError;
  answer(bought: boolean): void;
}

export function UpgradeSheet({ refusal, answer }: UpgradePrompt) {
  const gate = refusal.details.gate as Gate;
  const { date } = useFormat();
  const { entitlement } = useEntitlement();
  const { choices, buyButton } = useOffers(isMeter(gate) ? [packOf(gate)] : [], () => answer(true));
  const reset =
    isMeter(gate) && entitlement ? `They reset on ${date(entitlement.resetsOn, 'dayAndMonth')}. ` : '';

  return (
    <Sheet title="Upgrade to continue" onClose={() => answer(false)} footer={buyButton}>
      <Banner tone="gold" title={refusal.message} message={`${reset}Everything you entered is kept.`} />
      {choices}
      <Benefits items={PRO_GIVES} tone="gold" />
      <StoreLinks onRestored={() => answer(true)} />
    </Sheet>
  );
}
