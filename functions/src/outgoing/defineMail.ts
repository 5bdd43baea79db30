import type { Context } from '../core/job';
import type { Delivery } from './delivery';
import { mailOf, type Letter } from './letter';

interface MailKind<Payload extends object> extends Omit<Delivery<Payload>, 'send'> {
  /** Runs at each attempt, so a link's token is made here and never sits in the queue. Null sends nothing. */
  write(payload: Payload, context: Context): Letter | null | Promise<Letter | null>;
}

export const defineMail = <Payload extends object>({
  write,
  ...delivery
}: MailKind<Payload>): Delivery<Payload> => ({
  ...delivery,
  async send(payload, context) {
    const letter = await write(payload, context);
    if (letter) await context.services.mail.send(mailOf(letter));
  },
});
