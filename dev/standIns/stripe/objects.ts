import { randomUUID } from 'node:crypto';
import type Stripe from 'stripe';
import type { Fate } from './testNumbers';

/** Every object lives in one connected account, and no other account can see it. */
interface Owned {
  owner: string;
}

export const ACCOUNT_STAGES = ['new', 'in_review', 'active', 'restricted', 'disconnected'] as const;
export const WEBHOOK_MODES = ['send', 'repeat', 'delay', 'drop'] as const;
/** `lose_replies` does what was asked and then fails, as a dropped connection would. */
export const API_MODES = ['up', 'down', 'lose_replies'] as const;

export interface Account {
  id: string;
  params: Stripe.V2.Core.AccountCreateParams;
  stage: (typeof ACCOUNT_STAGES)[number];
  webhooks: (typeof WEBHOOK_MODES)[number];
  api: (typeof API_MODES)[number];
}

export type Link = Owned & Stripe.V2.Core.AccountLink & { id: string; opened: boolean };

export type Session = Owned &
  Pick<
    Stripe.Checkout.Session,
    | 'id'
    | 'object'
    | 'mode'
    | 'status'
    | 'url'
    | 'metadata'
    | 'expires_at'
    | 'success_url'
    | 'cancel_url'
    | 'payment_status'
  > & {
    amount_total: number;
    currency: string;
    customer: string | null;
    payment_intent: string | null;
    setup_intent: (Pick<Stripe.SetupIntent, 'id' | 'status' | 'mandate'> & { payment_method: Method }) | null;
    methodType: string;
    description: string;
    intentMetadata: Stripe.Metadata;
  };

export type Intent = Owned &
  Pick<
    Stripe.PaymentIntent,
    'id' | 'object' | 'amount' | 'currency' | 'status' | 'metadata' | 'last_payment_error' | 'description'
  > & { payment_method: string | null };

/** A card or bank account. It also holds its `last4` under the key that `type` names. */
export type Method = Owned &
  Pick<Stripe.PaymentMethod, 'id' | 'object' | 'type'> & { customer: string | null; fate: Fate };

export type Charge = Owned &
  Pick<
    Stripe.Charge,
    | 'id'
    | 'object'
    | 'amount'
    | 'currency'
    | 'created'
    | 'status'
    | 'failure_code'
    | 'disputed'
    | 'amount_refunded'
    | 'description'
  > & {
    payment_intent: string;
    payment_method_details: Method;
    outcome: Pick<Stripe.Charge.Outcome, 'reason'>;
  };

type OnCharge = 'id' | 'object' | 'amount' | 'currency' | 'created' | 'status' | 'payment_intent';
export type Refund = Owned & Pick<Stripe.Refund, OnCharge> & { charge: string };
export type Dispute = Owned & Pick<Stripe.Dispute, OnCharge | 'reason'> & { charge: string };

export type Payout = Owned &
  Pick<
    Stripe.Payout,
    'id' | 'object' | 'amount' | 'currency' | 'status' | 'arrival_date' | 'failure_message'
  >;

export type Event = Owned &
  Pick<Stripe.Event, 'id' | 'object' | 'type' | 'account' | 'livemode' | 'created'> & {
    data: { object: object };
    waiting: boolean;
  };

export interface Objects {
  accounts: Record<string, Account>;
  links: Record<string, Link>;
  sessions: Record<string, Session>;
  customers: Record<string, Owned & Pick<Stripe.Customer, 'id' | 'object'>>;
  methods: Record<string, Method>;
  intents: Record<string, Intent>;
  charges: Record<string, Charge>;
  refunds: Record<string, Refund>;
  disputes: Record<string, Dispute>;
  payouts: Record<string, Payout>;
  events: Record<string, Event>;
  /** By idempotency key. */
  replies: Record<string, { asked: string; body: object }>;
}

export const noObjects = (): Objects => ({
  accounts: {},
  links: {},
  sessions: {},
  customers: {},
  methods: {},
  intents: {},
  charges: {},
  refunds: {},
  disputes: {},
  payouts: {},
  events: {},
  replies: {},
});

export interface Simulation {
  objects: Objects;
  origin: string;
  /** The movable clock, in Unix seconds. */
  seconds(): number;
}

/** Becomes an error reply in Stripe's format. */
export class Refusal extends Error {
  readonly status: number;
  readonly code: string;

  constructor(status: number, code: string) {
    super(code.replaceAll('_', ' '));
    this.status = status;
    this.code = code;
  }
}

export const newId = (prefix: string) => `${prefix}_${randomUUID().replaceAll('-', '').slice(0, 24)}`;

export function add<Item extends { id: string }>(table: Record<string, Item>, item: NoInfer<Item>) {
  table[item.id] = item;
  return item;
}

export function find<Item extends object>(table: Record<string, Item>, id: unknown, owner?: string): Item {
  const item = Object.hasOwn(table, String(id)) ? table[String(id)] : undefined;
  const foreign = item && owner !== undefined && 'owner' in item && item.owner !== owner;
  if (!item || foreign) throw new Refusal(404, 'resource_missing');
  return item;
}

export const ownedBy = <Item extends Owned>(table: Record<string, Item>, owner: string) =>
  Object.values(table).filter((item) => item.owner === owner);

/** Queues an event that carries the object as it is at this moment. */
export function emit(sim: Simulation, type: Stripe.Event.Type, object: Owned) {
  const { owner } = object;
  const data = { object: structuredClone(object) };
  const envelope = { id: newId('evt'), object: 'event', account: owner, livemode: false } as const;
  add(sim.objects.events, { ...envelope, owner, type, data, created: sim.seconds(), waiting: true });
}
