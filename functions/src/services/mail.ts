import nodemailer from 'nodemailer';
import { Undeliverable } from '../outgoing/delivery';
import { requiredSetting, type Settings } from './settings';

interface Mailbox {
  name: string;
  email: string;
}

export interface Mail {
  to: Mailbox;
  replyTo?: Mailbox;
  subject: string;
  text: string;
  html: string;
  attachments?: { filename: string; contentType: string; content: Buffer }[];
}

export interface Mailer {
  /** Throws `Undeliverable` when the server refuses the address or the message for good. */
  send(mail: Mail): Promise<void>;
}

// An object, because a comma in an address string would add recipients.
const addressOf = ({ name, email }: Mailbox) => ({ name, address: email });

/** A refused login or sender is the operator's to fix, so that mail waits instead of being dropped. */
function isRefusal(error: unknown) {
  const { command, responseCode = 0 } = error as { command?: string; responseCode?: number };
  return responseCode >= 500 && (command === 'RCPT TO' || command === 'DATA');
}

export function mailerFromSettings(settings: Settings): Mailer {
  const host = requiredSetting(settings, 'SMTP_HOST');
  const from = { name: 'Leasemoor', address: requiredSetting(settings, 'MAIL_FROM') };
  const port = Number(settings.SMTP_PORT ?? 587);
  const user = settings.SMTP_USER;
  const transport = nodemailer.createTransport({
    host,
    port,
    secure: port === 465,
    // Mail carries sign-in links, so it leaves this machine only encrypted.
    requireTLS: !['localhost', '127.0.0.1'].includes(host),
    auth: user ? { user, pass: requiredSetting(settings, 'SMTP_PASSWORD') } : undefined,
    connectionTimeout: 5_000,
    greetingTimeout: 10_000,
    socketTimeout: 20_000,
    disableFileAccess: true,
    disableUrlAccess: true,
  });

  return {
    async send({ to, replyTo, ...content }) {
      try {
        await transport.sendMail({
          ...content,
          from,
          to: addressOf(to),
          replyTo: replyTo && addressOf(replyTo),
        });
      } catch (error) {
        throw isRefusal(error) ? new Undeliverable('The mail server refused it.', { cause: error }) : error;
      }
    },
  };
}
