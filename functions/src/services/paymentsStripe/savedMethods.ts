import type { SavedMethods } from '../payments';
import { refOf, unlessRefused, type CallStripe } from './client';
import { pageOf, pageParams } from './hostedPage';
import { sourceOf } from './vocabulary';

export const savedMethods = (call: CallStripe): SavedMethods => ({
  openSetup: ({ id, accountRef: stripeAccount, rail, currency }, visit) =>
    call(async (stripe) => {
      const { email, description } = visit;
      const customer = await stripe.customers.create({ email, description }, { stripeAccount });
      const page = await stripe.checkout.sessions.create(
        {
          ...pageParams('setup', rail, visit),
          customer: customer.id,
          currency: currency.toLowerCase(),
          metadata: { autopayId: id },
          setup_intent_data: { description },
        },
        { stripeAccount },
      );
      return { ...pageOf(page), customerRef: customer.id };
    }),

  savedMethodOf: (stripeAccount, setupRef) =>
    call(async (stripe) => {
      const expand = ['setup_intent.payment_method'];
      const page = await stripe.checkout.sessions.retrieve(setupRef, { expand }, { stripeAccount });
      const setup = typeof page.setup_intent === 'string' ? null : page.setup_intent;
      const method = setup?.status === 'succeeded' ? setup.payment_method : null;
      const customerRef = refOf(page.customer);
      if (!setup || !customerRef || !method || typeof method === 'string') return null;
      return {
        customerRef,
        methodRef: method.id,
        mandateRef: refOf(setup.mandate),
        source: sourceOf(method),
      };
    }).catch(unlessRefused),

  async forgetCustomer(stripeAccount, customerRef) {
    await call((stripe) => stripe.customers.del(customerRef, {}, { stripeAccount })).catch(unlessRefused);
  },
});
