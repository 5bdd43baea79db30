import type { Application } from '@/domain/applications/records';
import { useFormat } from '@/hooks/useFormat';

export function useIncomeFigures({ income, offer }: Application) {
  const format = useFormat();
  return [
    { label: 'Monthly income', value: format.money(income, offer.currency) },
    { label: 'Income to rent', value: `${format.number(Math.floor((income * 100) / offer.rent) / 100)}×` },
  ];
}
