import { initializeApp } from 'firebase-admin/app';
import * as logger from 'firebase-functions/logger';
import { onDocumentCreated, onDocumentWritten } from 'firebase-functions/v2/firestore';
import {
  HttpsError,
  onCall,
  onRequest,
  type CallableOptions,
  type Request,
} from 'firebase-functions/v2/https';
import type { GlobalOptions } from 'firebase-functions/v2/options';
import { onSchedule } from 'firebase-functions/v2/scheduler';
import * as v from 'valibot';
import { recordFrom } from '@/domain/data/collection';
import { callableFor, type Callable } from '@/domain/data/operation';
import { AppError } from '@/domain/errors/AppError';
import { handlers, triggers } from '../jobs';
import type { Services } from '../services/services';
import { createBackend, type Backend } from './backend';
import type { Origin, Trigger } from './job';
import { webhookStatus } from './webhookStatus';

const envelopeSchema = v.object({ operation: v.string(), input: v.optional(v.unknown()) });

function originOf(request: Request): Origin {
  // Google's front end appends the caller's address; anything before it is the caller's own claim.
  const ip = request.get('x-forwarded-for')?.split(',').at(-1)?.trim();
  return { ip: ip ?? null, device: request.get('user-agent')?.slice(0, 300) ?? '' };
}

/** Secrets can be read only while a function runs, so `makeServices` waits for the first call. */
export function createFunctions(makeServices: () => Services, secrets: GlobalOptions['secrets'] = []) {
  let started: Backend | undefined;
  const backend = () => {
    if (started) return started;
    const services = makeServices();
    return (started = createBackend(initializeApp(), services));
  };

  // Any function may deliver mail with a PDF attached, which the default 256 MiB cannot hold.
  const resources = { secrets, memory: '1GiB', timeoutSeconds: 60, concurrency: 40 } as const;

  const callable = (name: Callable, options: CallableOptions = {}) =>
    onCall({ ...resources, ...options }, async ({ data, auth, rawRequest }) => {
      try {
        const operation = v.is(envelopeSchema, data) && handlers.get(data.operation)?.operation;
        if (!operation || callableFor(operation) !== name) throw new AppError('not_found');
        const caller = { uid: auth?.uid ?? null, ...originOf(rawRequest) };
        return await backend().call(operation.name, data.input, caller);
      } catch (error) {
        if (!(error instanceof AppError)) logger.error('An operation failed', error);
        const { code, message, details } = error instanceof AppError ? error : new AppError('unexpected');
        throw new HttpsError(code === 'unexpected' ? 'internal' : 'failed-precondition', message, {
          code,
          details,
        });
      }
    });

  function following({ collection, on }: Trigger) {
    const options = { ...resources, document: `${collection.name}/{id}`, retry: true };
    const follow = (stored?: object) =>
      stored && backend().followWrite(collection, recordFrom(collection, stored));
    return on === 'create'
      ? onDocumentCreated(options, ({ data }) => follow(data?.data()))
      : onDocumentWritten(options, ({ data }) => follow(data?.after.data()));
  }

  return {
    account: callable('account'),
    link: callable('link'),
    documents: callable('documents', { memory: '2GiB', timeoutSeconds: 300, concurrency: 8 }),

    hooks: onRequest(resources, async (request, response) => {
      const name = request.path.split('/').at(-1) ?? '';
      response.sendStatus(await webhookStatus(() => backend().receiveWebhook(name, request)));
    }),

    hourly: onSchedule({ ...resources, schedule: '1 * * * *', timeoutSeconds: 1800 }, () =>
      backend().runScheduledJob(),
    ),
    redeliver: onSchedule({ ...resources, schedule: '*/5 * * * *', timeoutSeconds: 280 }, () =>
      backend().retryDeliveries(),
    ),

    after: Object.fromEntries(triggers.map((trigger) => [trigger.collection.name, following(trigger)])),
  };
}
