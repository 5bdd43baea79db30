import * as logger from 'firebase-functions/logger';
import pMap from 'p-map';
import { outgoingByNextAttempt } from '@/domain/data/queries';
import { outgoing, type Outgoing } from '@/domain/data/records';
import { addMs, HOUR_MS } from '@/domain/values/dates';
import type { Context } from '../core/job';
import type { Services } from '../services/services';
import { Undeliverable, type Delivery } from './delivery';

const CLAIM_MS = 5 * 60_000;
const AT_ONCE = { concurrency: 8 };
/** With the waits below, a little over a week. */
const MAX_ATTEMPTS = 40;

// The first retry comes with the next sweep; later ones wait twice as long each time, up to six hours.
const waitAfter = (attempts: number) => Math.min((2 ** (attempts - 1) - 1) * 60_000, 6 * HOUR_MS);

/** An item is left to whoever is sending it for this long, so one whose sender died is picked up again. */
export const claimFromNow = ({ clock }: Services) => addMs(clock.now(), CLAIM_MS);

async function outcomeOf(delivery: Delivery, item: Outgoing, context: Context) {
  try {
    await delivery.send(item.payload, context);
    return 'delivered';
  } catch (error) {
    logger.warn(`Could not deliver ${item.kind}: ${String(error)}`);
    return error instanceof Undeliverable || item.attempts + 1 >= MAX_ATTEMPTS ? 'undeliverable' : 'delayed';
  }
}

async function attempt(deliveries: Delivery[], item: Outgoing, caller: Context) {
  const context = { ...caller, now: caller.services.clock.now() };
  try {
    const delivery = deliveries.find(({ kind }) => kind === item.kind);
    if (!delivery) throw new Error('No job lists this delivery.');
    const outcome = await outcomeOf(delivery, item, context);
    await context.store.transact((tx) => {
      if (outcome !== 'delayed') return tx.delete(outgoing, item.id);
      const attempts = item.attempts + 1;
      tx.update(outgoing, item.id, { attempts, nextAttemptAt: addMs(context.now, waitAfter(attempts)) });
    });
    await delivery.report?.(item.payload, outcome, context);
  } catch (error) {
    // The change that queued this item is already saved, so its caller must not hear of a failure.
    logger.error(`Could not settle the delivery of ${item.kind}`, error);
  }
}

/** Delivers what one call queued, and whatever those deliveries queue in turn. */
export async function deliverQueued(deliveries: Delivery[], context: Context) {
  const { queued } = context.store;
  while (queued.length > 0)
    await pMap(queued.splice(0), (item) => attempt(deliveries, item, context), AT_ONCE);
}

/** The sweep: delivers whatever has come due, claiming each item first so that two sweeps send it once. */
export async function deliverDue(deliveries: Delivery[], context: Context) {
  const { store, services, now } = context;
  for await (const page of store.pages(outgoingByNextAttempt({}, { to: now }), 50)) {
    const claimed = await store.transact(async (tx) => {
      const current = await tx.getMany(
        outgoing,
        page.map(({ id }) => id),
      );
      const due = current.filter((item): item is Outgoing => item !== null && item.nextAttemptAt <= now);
      for (const { id } of due) tx.update(outgoing, id, { nextAttemptAt: claimFromNow(services) });
      return due;
    });
    await pMap(claimed, (item) => attempt(deliveries, item, context), AT_ONCE);
  }
}
