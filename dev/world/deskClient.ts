import { setTimeout as sleep } from 'node:timers/promises';
import type { Stack } from '../stack/stack';
import type { ReceivedMail } from '../standIns/mailbox';

/** Calls one of the desk's routes: a POST when there is a body, else a GET. */
export async function askDesk<Reply = unknown>(
  { deskUrl }: Stack,
  path: string,
  body?: object,
): Promise<Reply> {
  const post = body && {
    method: 'POST',
    headers: { 'content-type': 'application/json' },
    body: JSON.stringify(body),
  };
  const reply = await fetch(deskUrl + path, post);
  if (!reply.ok) throw new Error(`The desk answered ${path} with ${reply.status}: ${await reply.text()}`);
  return (await reply.json()) as Reply;
}

function withLink(mail: ReceivedMail) {
  const link = mail.text.match(/https?:\/\/\S+/g)?.at(-1) ?? '';
  return { ...mail, link, token: link.split('#')[1] ?? '' };
}

export function mailboxOf(stack: Stack) {
  /** Oldest first. */
  async function all(to: string, subject = /./) {
    const received = await askDesk<ReceivedMail[]>(stack, `/mail?to=${encodeURIComponent(to)}`);
    return received.filter((mail) => subject.test(mail.subject)).map(withLink);
  }

  async function latest(to: string, subject = /./) {
    for (let tries = 0; tries < 150; tries++) {
      const mail = (await all(to, subject)).at(-1);
      if (mail) return mail;
      await sleep(100);
    }
    throw new Error(`No mail matching ${subject} reached ${to}.`);
  }

  return { all, latest, setServer: (state: 'up' | 'down') => askDesk(stack, '/mail/server', { state }) };
}
