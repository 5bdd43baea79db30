import type { App } from 'firebase-admin/app';
import { getAuth } from 'firebase-admin/auth';
import { getFirestore } from 'firebase-admin/firestore';
import type { Collection, Identified } from '@/domain/data/collection';
import { AppError } from '@/domain/errors/AppError';
import type { Instant } from '@/domain/values/dates';
import { deliveries, handlers, tasks, triggers, webhooks } from '../jobs';
import { claimFromNow, deliverDue, deliverQueued } from '../outgoing/deliver';
import type { Services } from '../services/services';
import type { Context, Webhook } from './job';
import { runOperation, type Caller } from './runOperation';
import { Store } from './store';

/** Everything the server does, apart from how Cloud Functions invokes it. */
export function createBackend(app: App, services: Services) {
  const db = getFirestore(app);
  const auth = getAuth(app);
  db.settings({ ignoreUndefinedProperties: true });

  const newContext = (claimUntil: () => Instant | null = () => null): Context => ({
    store: new Store(db, claimUntil),
    auth,
    services,
    now: services.clock.now(),
  });

  // Work left running after a reply may never finish, so a call delivers what it queued before it answers.
  async function delivering<Result>(work: (context: Context) => Promise<Result>, maySend = true) {
    const context = newContext(() => {
      if (!maySend) throw new Error('An operation that sends mail or push must declare perHour.');
      return claimFromNow(services);
    });
    try {
      return await work(context);
    } finally {
      await deliverQueued(deliveries, context);
    }
  }

  const retryDeliveries = () => delivering((context) => deliverDue(deliveries, context));

  return {
    newContext,
    delivering,
    retryDeliveries,

    async call(name: string, input: unknown, caller: Caller) {
      const handler = handlers.get(name);
      if (!handler) throw new AppError('not_found');
      const maySend = Boolean(handler.operation.perHour);
      return delivering((context) => runOperation(handler, input, caller, context), maySend);
    },

    async receiveWebhook(name: string, request: Parameters<Webhook['receive']>[0]) {
      const webhook = webhooks.find((candidate) => candidate.name === name);
      if (!webhook) throw new AppError('not_found');
      await delivering((context) => webhook.receive(request, context));
    },

    async followWrite<Row extends Identified>(collection: Collection<Row>, row: Row) {
      for (const trigger of triggers) {
        if (trigger.collection === collection) await delivering((context) => trigger.follow(row, context));
      }
    },

    /** A task that fails stops none of the others; the failures are thrown together at the end. */
    async runScheduledJob() {
      const failures: unknown[] = [];
      for (const task of [...tasks, retryDeliveries]) {
        await task(newContext()).catch((failure: unknown) => failures.push(failure));
      }
      if (failures.length > 0)
        throw new AggregateError(failures, `Scheduled tasks failed: ${failures.join('; ')}`);
    },
  };
}

export type Backend = ReturnType<typeof createBackend>;
