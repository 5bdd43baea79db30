import type { Context } from '../core/job';

export interface Parcel {
  kind: string;
  payload: object;
}

/** One kind of thing that leaves the server. Its `kind` is stored in the queue, so it never changes. */
export interface Delivery<Payload extends object = object> {
  kind: string;
  /** Throws `Undeliverable` when no retry could help; any other failure is retried. */
  send(payload: Payload, context: Context): Promise<void>;
  /** Hears how each attempt went. `delayed` will be tried again. */
  report?(
    payload: Payload,
    outcome: 'delivered' | 'delayed' | 'undeliverable',
    context: Context,
  ): Promise<void>;
}

export class Undeliverable extends Error {}
