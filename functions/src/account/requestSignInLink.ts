import * as operations from '@/domain/account/operations';
import { signInLinks } from '@/domain/account/records';
import { AppError } from '@/domain/errors/AppError';
import { addMs } from '@/domain/values/dates';
import * as logger from 'firebase-functions/logger';
import { issueToken, sha256 } from '../core/hashes';
import { handle } from '../core/job';
import { limitRate } from '../core/limitRate';
import { Undeliverable } from '../outgoing/delivery';
import { mailOf } from '../outgoing/letter';

const MINUTES_VALID = 15;
const LINKS_PER_ADDRESS_PER_HOUR = 10;

export const requestSignInLink = handle(
  operations.requestSignInLink,
  async ({ email, requestId }, context) => {
    const { store, services, now } = context;
    await limitRate(context, ['signInAddress', email], LINKS_PER_ADDRESS_PER_HOUR);

    const { token, hash } = issueToken();
    const expiresAt = addMs(now, MINUTES_VALID * 60_000);
    await store.transact((tx) =>
      tx.create(signInLinks, { id: hash, email, requestHash: sha256(requestId), expiresAt }),
    );

    // Someone is waiting for this mail, so it is not queued: they hear at once if it cannot be sent.
    try {
      await services.mail.send(
        mailOf({
          to: { name: '', email },
          subject: 'Sign in to Leasemoor',
          heading: 'Your sign-in link',
          paragraphs: [`This link works once, for the next ${MINUTES_VALID} minutes.`],
          action: { label: 'Sign in', url: `${services.appUrl}/sign-in/link#${token}` },
          footnote: 'If you did not ask for this link, you can ignore this message.',
        }),
      );
    } catch (error) {
      if (error instanceof Undeliverable) throw new AppError('address_refused');
      logger.error('Could not send a sign-in link', error);
      throw new AppError('mail_unavailable');
    }
  },
);
