import * as queries from '@/domain/payments/queries';
import { autopays } from '@/domain/payments/records';
import { deleteMatching } from '../core/deleteMatching';
import { forEachMatching } from '../core/forEachMatching';
import type { Context } from '../core/job';
import { dropSetup, endAutopay } from './autopay/ending';

/** Stops every autopay that an account pays or collects, and has the saved methods removed. Safe to repeat. */
export async function forgetPayments({ store, now }: Context, userId: string) {
  const asPayer = { payerId: userId };
  const asManager = { managerId: userId };
  await deleteMatching(store, queries.payoutAccountsManaged(asManager));

  for (const setups of [queries.setupsOfPayer(asPayer), queries.setupsManaged(asManager)]) {
    await forEachMatching(store, setups, (setup) => store.transact((tx) => dropSetup(tx, setup, now)));
  }
  for (const running of [queries.autopaysOfPayer(asPayer), queries.autopaysManaged(asManager)]) {
    await forEachMatching(store, running, ({ id, payerId }) =>
      store.transact(async (tx) => {
        await endAutopay(tx, id, payerId === userId ? null : 'Your manager has left Leasemoor.', now);
        tx.delete(autopays, id);
      }),
    );
  }
}
