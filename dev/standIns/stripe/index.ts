import express from 'express';
import { done, type MakeStandIn } from '../../desk/standIn';
import { jsonFile } from '../../stack/jsonFile';
import { movableClock } from '../../stack/movableClock';
import { apiRouter } from './api';
import { checkoutPage } from './checkoutPage';
import { controlsOf, type Control } from './controls';
import { find, noObjects, type Simulation } from './objects';
import { onboardingPage } from './onboardingPage';
import { renderPanel } from './panel';
import { webhookUrlOf } from './settings';
import { webhookCourier } from './webhooks';

/** Stripe as the real SDK sees it: its API, its hosted pages and its signed webhooks. */
export const stripe: MakeStandIn = (stack) => {
  const clock = movableClock(stack);
  const file = jsonFile(stack, 'stripe', noObjects());
  const objects = file.read();
  const sim: Simulation = {
    objects,
    origin: stack.deskUrl,
    seconds: () => Math.floor(Date.parse(clock.now()) / 1000),
  };
  const courier = webhookCourier(objects, webhookUrlOf(stack));

  // One delivery at a time, so that whoever waits for theirs also knows that earlier ones have landed.
  let deliveries = Promise.resolve();
  function changed(owner: string) {
    deliveries = deliveries.then(async () => {
      if (objects.accounts[owner]) await courier.dispatch(owner);
      file.write(objects);
    });
    return deliveries;
  }

  const routes = express
    .Router()
    .use(apiRouter(sim, (owner) => void changed(owner)))
    .use(
      '/stripe',
      express.json(),
      express.urlencoded(),
      checkoutPage(sim, changed),
      onboardingPage(sim, changed),
    )
    .post('/stripe/:account/:control', async (request, response) => {
      const account = find(objects.accounts, request.params.account);
      const { id = '', amount } = request.body as { id?: string; amount?: string | number };
      const control = controlsOf(sim, courier, account)[request.params.control as Control];
      const result = await control(id, amount ? Number(amount) : undefined);
      await changed(account.id);
      done(request, response, result);
    });

  return {
    routes,
    panel: { title: 'Payment service', render: () => renderPanel(objects) },
    stop: () => deliveries,
  };
};
