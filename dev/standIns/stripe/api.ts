import express, { type Request } from 'express';
import { accountsApi } from './accountsApi';
import { checkoutApi } from './checkoutApi';
import { Refusal, type Objects, type Simulation } from './objects';
import { paymentsApi } from './paymentsApi';
import { SECRET_KEY } from './settings';

export interface Call {
  /** The connected account that the call is made on. */
  owner: string;
  id: string;
  params: Record<string, unknown>;
}

type Verb = 'get' | 'post' | 'delete';
export type Routes = Record<`${Verb} /${string}`, (call: Call) => object>;

function callOf(request: Request): Call {
  const id = String(request.params.id ?? '');
  const params = (request.method === 'GET' ? request.query : (request.body ?? {})) as Call['params'];
  return { owner: request.get('stripe-account') ?? id, id, params };
}

function replayed(replies: Objects['replies'], key: string | undefined, call: Call, answer: () => object) {
  if (!key) return answer();
  const asked = JSON.stringify(call);
  const reply = (replies[key] ??= { asked, body: structuredClone(answer()) });
  if (reply.asked !== asked) throw new Refusal(400, 'idempotency_error');
  return reply.body;
}

function errorBody({ status, code, message }: Refusal) {
  const types: Record<number, string> = { 402: 'card_error', 503: 'api_error' };
  const type = code === 'idempotency_error' ? code : (types[status] ?? 'invalid_request_error');
  return { error: { type, code, message } };
}

function answer({ objects }: Simulation, request: Request, route: (call: Call) => object) {
  const call = callOf(request);
  const account = objects.accounts[call.owner];
  if (request.get('authorization') !== `Bearer ${SECRET_KEY}`) throw new Refusal(401, 'secret_key_required');
  if (account?.api === 'down') throw new Refusal(503, 'unavailable');
  const connected = account && account.stage !== 'disconnected';
  if (request.path.startsWith('/v1') && !connected) throw new Refusal(403, 'account_invalid');

  const body = replayed(objects.replies, request.get('idempotency-key'), call, () => route(call));
  const movesMoney = /\/(confirm|sessions)$/.test(request.path);
  if (account?.api === 'lose_replies' && movesMoney) throw new Refusal(503, 'unavailable');
  return body;
}

/** The part of Stripe's HTTP API that the adapter uses. `changed` is told of each account written to. */
export function apiRouter(sim: Simulation, changed: (owner: string) => void) {
  const router = express.Router();
  const routes = { ...accountsApi(sim), ...checkoutApi(sim), ...paymentsApi(sim) };
  for (const [name, route] of Object.entries(routes)) {
    const [verb, path] = name.split(' ') as [Verb, string];
    router[verb](path, express.json(), express.urlencoded({ extended: true }), (request, response) => {
      try {
        response.json(answer(sim, request, route));
      } catch (error) {
        if (!(error instanceof Refusal)) throw error;
        response.status(error.status).set('stripe-should-retry', 'false').json(errorBody(error));
      }
      if (verb !== 'get') changed(callOf(request).owner);
    });
  }
  return router;
}
