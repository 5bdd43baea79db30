import Stripe from 'stripe';
import { find, ownedBy, type Event, type Objects } from './objects';
import { WEBHOOK_SECRET } from './settings';

export function postWebhook(url: string, event: object, secret = WEBHOOK_SECRET) {
  const payload = JSON.stringify(event);
  const signature = Stripe.webhooks.generateTestHeaderString({ payload, secret });
  const headers = { 'content-type': 'application/json', 'stripe-signature': signature };
  return fetch(url, { method: 'POST', headers, body: payload });
}

export type Courier = ReturnType<typeof webhookCourier>;

export function webhookCourier(objects: Objects, url: string) {
  const waiting = (owner: string) => ownedBy(objects.events, owner).filter((event) => event.waiting);

  /** An event that is not acknowledged waits for the next delivery, as Stripe would retry it. */
  async function deliver(events: Event[]) {
    for (const event of events) event.waiting = false;
    for (const event of events) {
      const reply = await postWebhook(url, event).catch(() => null);
      event.waiting = !reply?.ok;
    }
  }

  /** Treats an account's new events as its webhook mode says. */
  async function dispatch(owner: string) {
    const mode = find(objects.accounts, owner).webhooks;
    const events = waiting(owner);
    if (mode === 'drop') for (const event of events) event.waiting = false;
    else if (mode !== 'delay') await deliver(mode === 'repeat' ? [...events, ...events] : events);
  }

  return { waiting, deliver, dispatch };
}
