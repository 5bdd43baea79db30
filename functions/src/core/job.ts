import type { IncomingHttpHeaders } from 'node:http';
import type { Auth } from 'firebase-admin/auth';
import type * as v from 'valibot';
import type { User } from '@/domain/account/records';
import type { Collection, Identified } from '@/domain/data/collection';
import type { Access, Operation, OutputOf } from '@/domain/data/operation';
import type { Instant } from '@/domain/values/dates';
import type { Delivery } from '../outgoing/delivery';
import type { Services } from '../services/services';
import type { Store } from './store';

export interface Context {
  store: Store;
  auth: Auth;
  services: Services;
  /** When the call began. */
  now: Instant;
}

export interface Origin {
  ip: string | null;
  /** The caller's User-Agent. */
  device: string;
}

interface Identities {
  public: object;
  signedIn: { uid: string };
  member: { uid: string; user: User };
  manager: { uid: string; user: User };
}

export type CallContext<Who extends Access> = Context & Origin & Identities[Who];

export interface Handler<Op extends Operation = Operation> {
  operation: Op;
  run(input: v.InferOutput<Op['input']>, context: CallContext<Op['access']>): Promise<OutputOf<Op>>;
}

/** `run` is called with input that has passed the operation's schema, by a caller who has its access. */
export const handle = <Op extends Operation>(operation: Op, run: Handler<Op>['run']): Handler<Op> => ({
  operation,
  run,
});

/** A step of the hourly job. It must be safe to run twice, at once, or late. */
export type Task = (context: Context) => Promise<void>;

/** Answers `POST hooks/<name>`. It throws an `AppError` to refuse a request; anything else asks for a retry. */
export interface Webhook {
  name: string;
  receive(request: { rawBody: Buffer; headers: IncomingHttpHeaders }, context: Context): Promise<void>;
}

/** Follows a record that a device wrote directly. It may run more than once. */
export interface Trigger<Row extends Identified = Identified> {
  collection: Collection<Row>;
  on: 'create' | 'write';
  follow(row: Row, context: Context): Promise<void>;
}

/** What one folder adds to the server. */
export interface Job {
  handlers?: Handler[];
  deliveries?: Delivery[];
  tasks?: Task[];
  webhooks?: Webhook[];
  triggers?: Trigger[];
}
