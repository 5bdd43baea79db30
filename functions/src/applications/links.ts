import { applicationLinks, applications, applicationTokens } from '@/domain/applications/records';
import { AppError } from '@/domain/errors/AppError';
import { addMs, DAY_MS, type Instant } from '@/domain/values/dates';
import { issueToken, sha256 } from '../core/hashes';
import type { Context } from '../core/job';
import type { Reader } from '../core/reader';

const LINK_DAYS = 180;

/** Without an application, the link is the one that anybody may use to ask for their own. */
export async function issueLink(
  { store, services, now }: Context,
  linkId: string,
  applicationId: string | null,
) {
  const { token, hash } = issueToken();
  const expiresAt = addMs(now, LINK_DAYS * DAY_MS);
  await store.transact((tx) => tx.create(applicationTokens, { id: hash, linkId, applicationId, expiresAt }));
  return `${services.appUrl}/apply#${token}`;
}

export async function openedBy(reader: Reader, token: string, now: Instant) {
  const held = await reader.get(applicationTokens, sha256(token));
  if (!held || held.expiresAt <= now) throw new AppError('application_link_dead');
  const link = await reader.get(applicationLinks, held.linkId);
  const application = held.applicationId ? await reader.get(applications, held.applicationId) : null;
  if (!link || (held.applicationId && !application)) throw new AppError('application_link_dead');
  return { link, application };
}

export async function openedByApplicant(reader: Reader, token: string, now: Instant) {
  const { link, application } = await openedBy(reader, token, now);
  if (!application) throw new AppError('forbidden');
  return { link, application };
}
