import { quotedRisks, withAiRisks } from '@/domain/copilot/aiFindings';
import { builtInReview, looksLikeLease } from '@/domain/copilot/builtInReview';
import { reviewableText } from '@/domain/copilot/input';
import { libraryClauses } from '@/domain/copilot/libraryClauses';
import * as operations from '@/domain/copilot/operations';
import { reviews, reviewTexts } from '@/domain/copilot/records';
import type { InputOf } from '@/domain/data/operation';
import { parseDocument } from '@/domain/document/parseDocument';
import { readableText } from '@/domain/document/readableText';
import { AppError } from '@/domain/errors/AppError';
import { leases, leaseVersions } from '@/domain/leases/records';
import { derivedId } from '../core/hashes';
import { handle, type CallContext } from '../core/job';
import { withAllowance } from '../plan/gates';
import { askAi } from './askAi';

type Source = InputOf<typeof operations.reviewLease>['source'];

async function materialOf(source: Source, { store, uid }: CallContext<'manager'>) {
  if ('text' in source) {
    const { text, fileName, pagesWithoutText } = source;
    const origin = {
      title: fileName || 'Pasted lease',
      leaseId: null,
      leaseVersionId: null,
      pagesWithoutText,
    };
    return { text: reviewableText(text), known: {}, origin };
  }
  const version = await store.owned(leaseVersions, source.leaseVersionId, uid);
  const lease = await store.require(leases, version.leaseId);
  return {
    text: reviewableText(readableText(parseDocument(version.body))),
    known: { assetType: lease.assetType, place: lease.jurisdiction },
    origin: {
      title: `${lease.title} · v${version.number}`,
      leaseId: lease.id,
      leaseVersionId: version.id,
      pagesWithoutText: [],
    },
  };
}

export const reviewLease = handle(operations.reviewLease, async (input, context) => {
  const { store, services, uid, user, now } = context;
  const id = derivedId('review', uid, input.requestId);
  const { text, known, origin } = await materialOf(input.source, context);
  if (await store.get(reviews, id)) return { reviewId: id };

  const findings = builtInReview(text, known);
  if (!input.anyway && !looksLikeLease(text, findings)) throw new AppError('review_not_a_lease');
  const ai = input.useAi ? services.ai : null;
  if (ai && !user.aiConsent) throw new AppError('ai_consent_needed');

  try {
    await withAllowance(context, 'reviews', async () => {
      const answer = ai && (await askAi(ai, text, findings));
      await store.transact((tx) => {
        tx.create(reviewTexts, { id, managerId: uid, text });
        tx.create(reviews, {
          id,
          managerId: uid,
          ...origin,
          ...(answer ? withAiRisks(findings, quotedRisks(text, answer.findings)) : findings),
          aiSummary: answer?.summary ?? null,
          clauses: libraryClauses(findings),
          createdAt: now,
        });
      });
    });
  } catch (error) {
    // Of two copies of one request the slower fails to create the review, and so is not charged.
    if (!(await store.get(reviews, id))) throw error;
  }
  return { reviewId: id };
});
