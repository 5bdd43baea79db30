import { settleDebit } from './charging';
import { closeDispute, failRefund, openDispute, refundCharge } from './clawbacks';
import { emit, find, ownedBy, type Account, type Simulation } from './objects';
import { setStage } from './onboardingPage';
import { landPayout, payOut } from './payouts';
import type { Courier } from './webhooks';

/** What banks, owners and Stripe itself can do. Each takes the id of the object it acts on. */
export function controlsOf(sim: Simulation, courier: Courier, account: Account) {
  const { charges, refunds, disputes, payouts, methods, events } = sim.objects;
  return {
    stage: (stage: string) => setStage(sim, account, stage as Account['stage']),
    api: (mode: string) => (account.api = mode as Account['api']),
    webhooks: (mode: string) => (account.webhooks = mode as Account['webhooks']),

    settle: (id: string) => settleDebit(sim, find(charges, id)),
    fail: (id: string) => settleDebit(sim, find(charges, id), 'insufficient_funds'),
    return: (id: string) => openDispute(sim, find(charges, id), 'insufficient_funds'),
    refund: (id: string, amount?: number) => refundCharge(sim, find(charges, id), amount),
    failRefund: (id: string) => failRefund(sim, find(refunds, id)),
    dispute: (id: string) => openDispute(sim, find(charges, id), 'fraudulent'),
    win: (id: string) => closeDispute(sim, find(disputes, id), 'won'),
    lose: (id: string) => closeDispute(sim, find(disputes, id), 'lost'),
    endMandate(id: string) {
      const mandate = { owner: account.id, status: 'inactive', payment_method: find(methods, id).id };
      emit(sim, 'mandate.updated', mandate);
    },

    payOut: () => payOut(sim, account.id),
    landPayout: (id: string) => landPayout(sim, find(payouts, id), 'paid'),
    failPayout: (id: string) => landPayout(sim, find(payouts, id), 'failed'),

    events: () => ownedBy(events, account.id),
    charges: () => ownedBy(charges, account.id),
    methods: () => ownedBy(methods, account.id),
    release: (order: string) => {
      const delayed = courier.waiting(account.id);
      return courier.deliver(order === 'reversed' ? delayed.reverse() : delayed);
    },
  };
}

export type Control = keyof ReturnType<typeof controlsOf>;
