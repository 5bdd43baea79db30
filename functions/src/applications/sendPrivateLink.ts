import { applications, type ApplicationLink } from '@/domain/applications/records';
import { screeningAuthorization } from '@/domain/applications/wording';
import { AppError } from '@/domain/errors/AppError';
import type { Contact } from '@/domain/signing/consent';
import { derivedId } from '../core/hashes';
import type { Context } from '../core/job';
import { limitRate } from '../core/limitRate';
import { privateLinkMail } from './mail';

const LINKS_PER_APPLICANT_PER_HOUR = 5;

/** An address has one application for each link, so asking again only mails a new way into it. */
export async function sendPrivateLink(
  context: Context,
  { open, received, ...link }: ApplicationLink,
  { name, email }: Contact,
) {
  const id = derivedId('application', link.id, email);
  await limitRate(context, ['applicationLink', id], LINKS_PER_APPLICANT_PER_HOUR);
  await context.store.transact(async (tx) => {
    tx.send(privateLinkMail, { applicationId: id });
    if (await tx.get(applications, id)) return;
    if (!open) throw new AppError('applications_closed');
    tx.create(applications, {
      ...link,
      id,
      linkId: link.id,
      applicantName: name,
      email,
      undelivered: false,
      income: 0,
      form: null,
      authorization: screeningAuthorization(link.offer, context.services.screening?.agency ?? null),
      consent: false,
      status: 'invited',
      createdAt: context.now,
      submittedAt: null,
      screening: null,
      screeningRef: null,
      result: null,
      decision: null,
      leaseId: null,
    });
  });
}
