import express from 'express';
import { html } from '../../desk/html';
import { emit, find, type Account, type Simulation } from './objects';
import { field, hostedPage } from './pageFrame';

export function setStage(sim: Simulation, account: Account, stage: Account['stage']) {
  account.stage = stage;
  emit(sim, stage === 'disconnected' ? 'account.application.deauthorized' : 'account.updated', {
    owner: account.id,
  });
}

const form = ({ params }: Account) =>
  html`<p>Leasemoor uses this service to send rent straight to your bank.</p>
    <form method="post">
      ${field('Legal name', 'name', params.display_name)} ${field('E-mail', 'email', params.contact_email)}
      ${field('Bank account for payouts', 'bank', '000123456789')}
      <button name="stage" value="active">Agree and submit</button>
      <button name="stage" value="in_review" class="quiet">Submit, and be held for review</button>
    </form>`;

export const onboardingPage = (sim: Simulation, changed: (owner: string) => Promise<void>) =>
  express
    .Router()
    .get('/onboarding/:id', (request, response) => {
      const link = find(sim.objects.links, request.params.id);
      const urls = link.use_case.account_onboarding;
      if (link.opened || Date.parse(link.expires_at) < Date.now())
        return response.redirect(urls?.refresh_url ?? '/');
      link.opened = true;
      response.send(hostedPage('Get paid', urls?.return_url, form(find(sim.objects.accounts, link.owner))));
    })
    .post('/onboarding/:id', async (request, response) => {
      const link = find(sim.objects.links, request.params.id);
      setStage(sim, find(sim.objects.accounts, link.owner), (request.body as Pick<Account, 'stage'>).stage);
      await changed(link.owner);
      response.redirect(303, link.use_case.account_onboarding?.return_url ?? '/');
    });
