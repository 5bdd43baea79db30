import { randomUUID } from 'node:crypto';
import { GrpcStatus, type Firestore } from 'firebase-admin/firestore';
import { outgoing, type Outgoing } from '@/domain/data/records';
import type { Instant } from '@/domain/values/dates';
import { Reader } from './reader';
import { Transaction } from './transaction';

// Firestore's default of five gives up when ten requests contend for one account.
const MAX_ATTEMPTS = 12;

/**
 * When contention aborts a transaction during a query, the SDK resends that query on the closed transaction
 * and receives INVALID_ARGUMENT, which it does not retry. Restoring ABORTED makes it retry the transaction.
 */
function rethrowClosedAsAborted(error: unknown): never {
  if (
    error instanceof Error &&
    error.message.includes('INVALID_ARGUMENT: Transaction is invalid or closed')
  ) {
    Object.assign(error, { code: GrpcStatus.ABORTED });
  }
  throw error;
}

/** The database, for the length of one call. */
export class Store extends Reader {
  /** What this call's transactions have queued and nobody has tried to deliver yet. */
  readonly queued: Outgoing[] = [];

  constructor(
    db: Firestore,
    /** Until when the sweep leaves newly queued items to this call; null hands them straight to the sweep. */
    private readonly claimUntil: () => Instant | null,
  ) {
    super(db);
  }

  /** `work` may run more than once, so it calls no outside service. */
  async transact<Result>(work: (tx: Transaction) => Result | Promise<Result>): Promise<Result> {
    const { result, claimed } = await this.db.runTransaction(
      async (raw) => {
        const tx = new Transaction(this.db, raw);
        const result = await Promise.resolve(work(tx)).catch(rethrowClosedAsAborted);
        const claim = tx.parcels.length > 0 ? this.claimUntil() : null;
        const nextAttemptAt = claim ?? new Date(0).toISOString();
        const items = tx.parcels.map((parcel) => ({
          ...parcel,
          id: randomUUID(),
          attempts: 0,
          nextAttemptAt,
        }));
        for (const item of items) tx.create(outgoing, item);
        tx.flush();
        return { result, claimed: claim ? items : [] };
      },
      { maxAttempts: MAX_ATTEMPTS },
    );
    this.queued.push(...claimed);
    return result;
  }
}
