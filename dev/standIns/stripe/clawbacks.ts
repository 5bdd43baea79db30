import {
  add,
  emit,
  find,
  newId,
  Refusal,
  type Charge,
  type Dispute,
  type Refund,
  type Simulation,
} from './objects';

function takenFrom(sim: Simulation, charge: Charge, amount: number) {
  const { owner, currency, payment_intent } = charge;
  const left = charge.status === 'succeeded' && !charge.disputed ? charge.amount - charge.amount_refunded : 0;
  if (amount <= 0 || amount > left) throw new Refusal(400, 'amount_exceeds_what_is_left');
  return { owner, amount, currency, payment_intent, charge: charge.id, created: sim.seconds() };
}

export function refundCharge(
  sim: Simulation,
  charge: Charge,
  amount = charge.amount - charge.amount_refunded,
) {
  const taken = takenFrom(sim, charge, amount);
  const refund = add(sim.objects.refunds, {
    ...taken,
    id: newId('re'),
    object: 'refund',
    status: 'succeeded',
  });
  charge.amount_refunded += amount;
  emit(sim, 'refund.created', refund);
  emit(sim, 'charge.refunded', charge);
  return refund;
}

export function failRefund(sim: Simulation, refund: Refund) {
  if (refund.status === 'failed') return;
  refund.status = 'failed';
  find(sim.objects.charges, refund.charge).amount_refunded -= refund.amount;
  emit(sim, 'refund.failed', refund);
}

/** A card's dispute can be contested. A debit's is final. */
export function openDispute(sim: Simulation, charge: Charge, reason: string) {
  const dispute = add(sim.objects.disputes, {
    ...takenFrom(sim, charge, charge.amount - charge.amount_refunded),
    id: newId('du'),
    object: 'dispute',
    reason,
    status: charge.payment_method_details.type === 'card' ? 'needs_response' : 'lost',
  });
  charge.disputed = true;
  emit(sim, 'charge.dispute.created', dispute);
  emit(sim, 'charge.dispute.funds_withdrawn', dispute);
  return dispute;
}

export function closeDispute(sim: Simulation, dispute: Dispute, outcome: 'won' | 'lost') {
  dispute.status = outcome;
  emit(sim, 'charge.dispute.closed', dispute);
  if (outcome === 'won') emit(sim, 'charge.dispute.funds_reinstated', dispute);
}
