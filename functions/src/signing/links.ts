import { AppError } from '@/domain/errors/AppError';
import { signingLinks, type Signer } from '@/domain/signing/records';
import { signerIn } from '@/domain/signing/signing';
import { addMs, DAY_MS } from '@/domain/values/dates';
import { issueToken, sha256 } from '../core/hashes';
import type { Context } from '../core/job';
import type { Reader } from '../core/reader';
import { loadSigning, type Seat } from './loadSigning';

/** Longer than a request lasts, so that a late signer learns what became of it. */
export const LINK_DAYS = 60;

export async function issueLink({ store, services, now }: Context, signer: Signer) {
  const { token, hash } = issueToken();
  const { id: signerId, requestId, linkSeries: series } = signer;
  const expiresAt = addMs(now, LINK_DAYS * DAY_MS);
  await store.transact((tx) => tx.create(signingLinks, { id: hash, requestId, signerId, series, expiresAt }));
  return `${services.appUrl}/sign#${token}`;
}

export async function seatOfLink(reader: Reader, token: string, now: string): Promise<Seat> {
  const link = await reader.get(signingLinks, sha256(token));
  if (!link || link.expiresAt <= now) throw new AppError('signing_link_dead');
  const signing = await loadSigning(reader, link.requestId);
  if (signerIn(signing, link.signerId).linkSeries !== link.series) throw new AppError('signing_link_dead');
  return { signing, signerId: link.signerId };
}
