import { withAiRisks } from '@/domain/copilot/aiFindings';
import { builtInReview } from '@/domain/copilot/builtInReview';
import { libraryClauses } from '@/domain/copilot/libraryClauses';
import * as operations from '@/domain/copilot/operations';
import { reviews, reviewTexts } from '@/domain/copilot/records';
import { handle } from '../core/job';

export const correctReview = handle(operations.correctReview, ({ reviewId, ...known }, { store, uid }) =>
  store.transact(async (tx) => {
    const review = await tx.owned(reviews, reviewId, uid);
    const { text } = await tx.require(reviewTexts, reviewId);
    const aiRisks = review.risks.filter(({ byAi }) => byAi);
    const findings = withAiRisks(builtInReview(text, known), aiRisks);
    tx.update(reviews, reviewId, { ...findings, clauses: libraryClauses(findings) });
  }),
);
