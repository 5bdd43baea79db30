import express from 'express';
import { html } from '../../desk/html';
import { addIntent, chargeMethod } from './charging';
import { add, emit, find, newId, type Method, type Session, type Simulation } from './objects';
import { field, hostedPage, shownMoney } from './pageFrame';
import { TEST_NUMBERS } from './testNumbers';

function render({ objects }: Simulation, session: Session, problem: string | null) {
  const { label, bank, numbers } = find(TEST_NUMBERS, session.methodType);
  const total = shownMoney({ amount: session.amount_total, currency: session.currency });
  const paying = session.mode === 'payment';
  const owner = find(objects.accounts, session.owner).params.display_name;
  const details =
    session.methodType === 'card'
      ? html`<div class="pair">${field('Expiry', 'expiry', '12 / 34')}${field('CVC', 'cvc', '123')}</div>`
      : html`<small>By continuing you authorize ${owner} to debit this account.</small>`;
  const testNumbers = Object.entries(numbers).map(
    ([number, { words }]) =>
      html`<button class="quiet" onclick="document.forms[0].number.value = '${number}'">
        ${number}<small>${words}</small>
      </button>`,
  );
  return hostedPage(
    paying ? total : 'Save a payment method',
    session.cancel_url,
    html`<p>To ${owner}<br />${session.description}</p>
      <form method="post">
        ${bank && field(bank.label, 'bank', bank.code)} ${field(label, 'number')} ${details}
        ${problem && html`<p role="alert">${problem}</p>`}
        <button>${paying ? `Pay ${total}` : 'Save'}</button>
      </form>
      <aside>
        <h2>Test numbers</h2>
        ${testNumbers}
      </aside>`,
  );
}

const closedPage = ({ cancel_url: back }: Session) =>
  hostedPage('This page has closed', back, html`<p>It was either completed or has expired.</p>`);

function pay(sim: Simulation, session: Session, method: Method) {
  const { owner, currency, description, amount_total: amount, intentMetadata: metadata } = session;
  session.payment_intent ??= addIntent(sim, {
    owner,
    amount,
    currency,
    description,
    metadata,
    payment_method: null,
  }).id;
  const { status } = chargeMethod(sim, find(sim.objects.intents, session.payment_intent), method, 'present');
  if (status === 'succeeded') session.payment_status = 'paid';
  return status !== 'failed';
}

/** Returns what is wrong, in which case the page stays open for another try. */
function submit(sim: Simulation, session: Session, number: string): string | null {
  const { owner, customer, methodType: type } = session;
  const [, fate] = Object.entries(find(TEST_NUMBERS, type).numbers).find(([known]) => known === number) ?? [];
  if (!fate) return 'Use one of the test numbers below.';

  const details = { [type]: { brand: 'visa', last4: number.slice(-4) } };
  const method = add(sim.objects.methods, {
    ...details,
    id: newId('pm'),
    object: 'payment_method',
    owner,
    type,
    customer,
    fate,
  });
  if (session.mode === 'setup') {
    const mandate = type === 'card' ? null : newId('mandate');
    session.setup_intent = { id: newId('seti'), status: 'succeeded', mandate, payment_method: method };
  } else if (!pay(sim, session, method)) {
    return 'Your card was declined.';
  }
  session.status = 'complete';
  emit(sim, 'checkout.session.completed', session);
  return null;
}

export function checkoutPage(sim: Simulation, changed: (owner: string) => Promise<void>) {
  const isOpen = (session: Session) => session.status === 'open' && session.expires_at > sim.seconds();
  return express
    .Router()
    .get('/checkout/:id', (request, response) => {
      const session = find(sim.objects.sessions, request.params.id);
      response.send(isOpen(session) ? render(sim, session, null) : closedPage(session));
    })
    .post('/checkout/:id', async (request, response) => {
      const session = find(sim.objects.sessions, request.params.id);
      if (!isOpen(session)) return response.send(closedPage(session));
      const problem = submit(
        sim,
        session,
        (request.body as { number: string }).number.replace(/[\s-]/g, '').toUpperCase(),
      );
      await changed(session.owner);
      return problem
        ? response.send(render(sim, session, problem))
        : response.redirect(303, session.success_url ?? '/');
    });
}
