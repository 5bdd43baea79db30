import { AppError } from '@/domain/errors/AppError';
import { nextLook } from '@/domain/payments/attemptProgress';
import { payoutAccounts } from '@/domain/payments/records';
import type { Lessor } from '@/domain/properties/records';
import { derivedId } from '../../core/hashes';
import type { Context } from '../../core/job';
import { paymentService } from '../service';
import { currentAccountOf, payoutAccountOf } from './payoutAccount';

async function openAccount(context: Context, owner: Lessor, replaces: string | null) {
  const { store, now } = context;
  const key = derivedId('payoutAccount', owner.id, owner.name, owner.email, owner.country, replaces ?? '');
  const accountRef = await paymentService(context).openAccount(owner, key);
  return store.transact(async (tx) => {
    const account = await payoutAccountOf(tx, owner);
    if (account.accountRef && account.accountRef !== replaces) return account.accountRef;
    const checkAt = nextLook(now, now);
    tx.set(payoutAccounts, { ...account, accountRef, state: 'needs_information', changedAt: now, checkAt });
    return accountRef;
  });
}

export async function accountToSetUp(context: Context, owner: Lessor) {
  if (!context.services.payments) throw new AppError('payments_not_offered');
  const account = await currentAccountOf(context, owner);
  if (account.state === 'not_served') throw new AppError('country_not_served');
  if (account.state === 'ready') throw new AppError('payouts_already_ready');
  return account;
}

/** The service's onboarding page for an owner, whose account is opened first if there is none. */
export async function onboardingPage(context: Context, owner: Lessor, returnUrl: string) {
  const { state, accountRef: known } = await accountToSetUp(context, owner);
  const accountRef = known && state !== 'not_started' ? known : await openAccount(context, owner, known);
  return { url: await paymentService(context).onboardingUrl(accountRef, returnUrl) };
}
