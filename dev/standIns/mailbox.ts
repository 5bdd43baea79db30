import { once } from 'node:events';
import { appendFileSync, existsSync, mkdirSync, readFileSync } from 'node:fs';
import path from 'node:path';
import express from 'express';
import { simpleParser } from 'mailparser';
import { SMTPServer } from 'smtp-server';
import { html, postButton } from '../desk/html';
import { done, type MakeStandIn } from '../desk/standIn';

export interface ReceivedMail {
  id: number;
  to: string;
  subject: string;
  text: string;
  html: string;
  attachments: { name: string; type: string; base64: string }[];
}

const smtpError = (responseCode: number, message: string) =>
  Object.assign(new Error(message), { responseCode });

const row = ({ id, to, subject, attachments }: ReceivedMail) =>
  html`<tr>
    <td>
      <a href="/mail/${id}" target="_blank">${subject}</a
      ><small
        >${to}
        ${attachments.map(({ name }, position) => html`· <a href="/mail/${id}/${position}">${name}</a>`)}</small
      >
    </td>
  </tr>`;

/** A real SMTP server that keeps what it is sent. It refuses any address that begins with "refused". */
export const mailbox: MakeStandIn = async ({ dataDir, ports }) => {
  mkdirSync(dataDir, { recursive: true });
  const file = path.join(dataDir, 'mail.jsonl');
  const lines = existsSync(file) ? readFileSync(file, 'utf8').trim().split('\n') : [];
  const received = lines.map((line) => JSON.parse(line) as ReceivedMail);
  let down = false;

  const smtp = new SMTPServer({
    disabledCommands: ['AUTH', 'STARTTLS'],
    disableReverseLookup: true,
    closeTimeout: 100,
    onConnect: (_, reply) => reply(down ? smtpError(421, 'Service not available') : null),
    onRcptTo: ({ address }, _, reply) =>
      reply(address.startsWith('refused') ? smtpError(550, 'No such user') : null),
    onData(stream, { envelope }, reply) {
      simpleParser(stream, { skipTextToHtml: true }).then((parsed) => {
        const mail: ReceivedMail = {
          id: received.length,
          to: envelope.rcptTo.map(({ address }) => address).join(),
          subject: parsed.subject ?? '',
          text: parsed.text ?? '',
          html: parsed.html || '',
          attachments: parsed.attachments.map(({ filename = '', contentType, content }) => ({
            name: filename,
            type: contentType,
            base64: content.toString('base64'),
          })),
        };
        received.push(mail);
        appendFileSync(file, `${JSON.stringify(mail)}\n`);
        reply();
      }, reply);
    },
  });
  // A sender that is stopped halfway resets its connection, which must not end the desk.
  smtp.on('error', (error) => console.warn(`Mailbox: ${error.message}`));
  await once(smtp.listen(ports.smtp, '127.0.0.1'), 'listening');

  return {
    routes: express
      .Router()
      .get('/mail', ({ query }, response) => response.json(received.filter(({ to }) => to === query.to)))
      .get('/mail/:id', ({ params }, response) => response.send(received[Number(params.id)]?.html))
      .get('/mail/:id/:position', ({ params }, response, next) => {
        const attached = received[Number(params.id)]?.attachments[Number(params.position)];
        if (!attached) return next();
        response.type(attached.type).send(Buffer.from(attached.base64, 'base64'));
      })
      .post('/mail/server', express.json(), express.urlencoded(), (request, response) => {
        down = (request.body as { state: string }).state === 'down';
        done(request, response);
      }),
    panel: {
      title: 'Mailbox',
      render: () =>
        html`<p>
            ${postButton(down ? 'Bring the mail server up' : 'Take the mail server down', '/mail/server', { state: down ? 'up' : 'down' })}
            <small>An address that begins with “refused” is never accepted.</small>
          </p>
          <table>
            ${received.slice(-20).reverse().map(row)}
          </table>`,
    },
    stop: () => new Promise<void>((resolve) => smtp.close(resolve)),
  };
};
