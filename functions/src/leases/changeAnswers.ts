import { AppError } from '@/domain/errors/AppError';
import { withAnswers } from '@/domain/leases/compose';
import { changeAnswers } from '@/domain/leases/operations';
import { handle } from '../core/job';
import { keptTextsFor } from './keptTexts';
import { requireComplete, revise } from './versions';

export const changeAnswersHandler = handle(changeAnswers, (input, context) =>
  revise(context, input.versionId, async (base, tx) => {
    if (input.answers.assetType !== base.drafting.answers.assetType) throw new AppError('other_asset');
    const answers = requireComplete(input.answers);
    return withAnswers(base, answers, await keptTextsFor(tx, context.uid, answers));
  }),
);
