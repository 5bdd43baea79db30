import type { Identified } from '@/domain/data/collection';
import type { Query } from '@/domain/data/query';
import * as queries from '@/domain/payments/queries';
import { retiredMethods } from '@/domain/payments/records';
import type { Instant } from '@/domain/values/dates';
import { forEachMatching } from '../core/forEachMatching';
import type { Context, Task } from '../core/job';
import { attendAutopay } from './autopay/attendAutopay';
import { completeSetup } from './autopay/completeSetup';
import { settleAttempt } from './paying/attempts';
import { refreshAccount } from './payouts/payoutAccount';
import { paymentService } from './service';

const whenDue =
  <Row extends Identified>(
    due: (filters: object, range: { to: Instant }) => Query<Row>,
    work: (context: Context, row: Row) => Promise<unknown>,
  ): Task =>
  async (context) => {
    if (!context.services.payments) return;
    await forEachMatching(context.store, due({}, { to: context.now }), (row) => work(context, row));
  };

/** Reconciliation comes first, so that autopay sees every payment that a lost webhook hid. */
export const paymentTasks = [
  whenDue(queries.payoutAccountsToCheck, refreshAccount),
  whenDue(queries.attemptsToCheck, settleAttempt),
  whenDue(queries.setupsToCheck, completeSetup),
  whenDue(queries.autopaysToAttend, (context, { id }) => attendAutopay(context, id)),
  whenDue(queries.methodsToRemove, async (context, { id, accountRef }) => {
    await paymentService(context).forgetCustomer(accountRef, id);
    await context.store.transact((tx) => tx.delete(retiredMethods, id));
  }),
];
