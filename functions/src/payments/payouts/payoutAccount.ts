import { nextLook } from '@/domain/payments/attemptProgress';
import { PAYOUT_WORDS, payoutStateOf } from '@/domain/payments/payoutStates';
import { payoutAccounts, type PayoutAccount, type PayoutState } from '@/domain/payments/records';
import { lessors, type Lessor } from '@/domain/properties/records';
import type { Context } from '../../core/job';
import type { Reader } from '../../core/reader';
import type { Transaction } from '../../core/transaction';
import { notify } from '../../notifications/notify';
import { paymentService } from '../service';

/** An owner's account as last heard of, whether or not one has been stored. */
export async function payoutAccountOf(reader: Reader, owner: Lessor): Promise<PayoutAccount> {
  const stored = await reader.get(payoutAccounts, owner.id);
  if (stored?.accountRef) return stored;
  return {
    id: owner.id,
    managerId: owner.managerId,
    accountRef: null,
    debit: null,
    invitation: null,
    linkHash: null,
    reportedPayoutIds: [],
    changedAt: owner.createdAt,
    checkAt: null,
    ...stored,
    state: payoutStateOf(stored, owner),
  };
}

async function announce(tx: Transaction, before: PayoutAccount, state: PayoutState) {
  const unexpected = before.state === 'ready' || before.state === 'in_review' || state === 'restricted';
  const owner = (state === 'ready' || unexpected) && (await tx.get(lessors, before.id));
  if (!owner) return;
  notify(tx, {
    topic: 'payments',
    to: { userId: owner.managerId },
    title: `Payouts to ${owner.name} ${state === 'ready' ? 'are ready' : 'need attention'}`,
    body: PAYOUT_WORDS[state].meaning,
    path: `/payouts/${owner.id}`,
  });
}

/** Asks the service how an account stands now, and stores the answer. */
export async function refreshAccount(context: Context, account: PayoutAccount): Promise<PayoutAccount> {
  const { store, now } = context;
  if (!account.accountRef) return account;
  const standing = await paymentService(context).standingOf(account.accountRef);
  const checkIsDue = account.checkAt !== null && account.checkAt <= now;
  if (standing.state === account.state && standing.debit === account.debit && !checkIsDue) return account;

  return store.transact(async (tx) => {
    const before = await tx.require(payoutAccounts, account.id);
    if (before.accountRef !== account.accountRef) return before;
    const changed = before.state !== standing.state;
    if (changed) await announce(tx, before, standing.state);
    const changedAt = changed ? now : before.changedAt;
    // A ready account needs no watching: it is checked again before every payment.
    const checkAt = standing.state === 'ready' ? null : nextLook(changedAt, now);
    const refreshed = { ...before, ...standing, changedAt, checkAt };
    tx.set(payoutAccounts, refreshed);
    return refreshed;
  });
}

export const currentAccountOf = async (context: Context, owner: Lessor) =>
  refreshAccount(context, await payoutAccountOf(context.store, owner));
