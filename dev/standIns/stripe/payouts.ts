import { sumOf } from '@/domain/values/money';
import { add, emit, newId, ownedBy, type Payout, type Simulation } from './objects';

const TWO_DAYS = 2 * 86_400;

function balanceOf({ objects }: Simulation, owner: string, currency: string) {
  type Moved = Pick<Payout, 'owner' | 'amount' | 'currency'> & { status: string | null };
  const total = (table: Record<string, Moved>, ...ignored: string[]) =>
    sumOf(ownedBy(table, owner), (item) =>
      item.currency === currency && !ignored.includes(item.status ?? '') ? item.amount : 0,
    );
  const gone =
    total(objects.refunds, 'failed') + total(objects.disputes, 'won') + total(objects.payouts, 'failed');
  return total(objects.charges, 'pending', 'failed') - gone;
}

/** Sends the owner's bank whatever has been collected and not yet paid out. */
export function payOut(sim: Simulation, owner: string) {
  const currencies = new Set(ownedBy(sim.objects.charges, owner).map((charge) => charge.currency));
  return [...currencies]
    .map((currency) => ({ currency, amount: balanceOf(sim, owner, currency) }))
    .filter(({ amount }) => amount > 0)
    .map((balance) =>
      add(sim.objects.payouts, {
        ...balance,
        id: newId('po'),
        object: 'payout',
        owner,
        status: 'in_transit',
        arrival_date: sim.seconds() + TWO_DAYS,
        failure_message: null,
      }),
    );
}

export function landPayout(sim: Simulation, payout: Payout, outcome: 'paid' | 'failed') {
  payout.status = outcome;
  payout.failure_message = outcome === 'failed' ? 'The bank account has been closed.' : null;
  emit(sim, `payout.${outcome}`, payout);
}
