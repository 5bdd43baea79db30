import { randomUUID } from 'node:crypto';
import express from 'express';
import { requestSignInLink } from '@/domain/account/operations';
import { html, postButton } from '../desk/html';
import type { MakeStandIn } from '../desk/standIn';
import { LOGINS } from '../sample/logins';
import { callOverHttp } from '../world/callOverHttp';
import { mailboxOf } from '../world/deskClient';

/** No back door: it asks for a sign-in link as anyone would, and opens it from the mailbox. */
export const testLogins: MakeStandIn = (stack) => ({
  routes: express.Router().post('/login', express.urlencoded(), async (request, response) => {
    const { email } = request.body as { email: string };
    await callOverHttp(stack, requestSignInLink, { email, requestId: randomUUID() });
    response.redirect(303, (await mailboxOf(stack).latest(email, /^Sign in/)).link);
  }),
  panel: {
    title: 'Test logins',
    render: () =>
      html`<table>
          ${Object.values(LOGINS).map(
            ({ name, email, about }) =>
              html`<tr>
                <td>${name} · ${email}<small>${about}</small></td>
                <td>${postButton('Sign in', '/login', { email })}</td>
              </tr>`,
          )}
        </table>
        <small>Any other address makes a new account; its link arrives in the mailbox.</small>`,
  },
});
