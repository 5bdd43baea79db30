import * as operations from '@/domain/signing/operations';
import { view } from '@/domain/signing/signerSteps';
import { handle } from '../core/job';
import { seatOfLink } from './links';
import { saveStep } from './saveStep';
import { visitOf } from './visitOf';

export const markViewed = handle(operations.markViewed, ({ token }, context) =>
  context.store.transact(async (tx) => {
    const { signing, signerId } = await seatOfLink(tx, token, context.now);
    const step = view(signing, signerId, visitOf(context));
    saveStep(tx, step, signing.signers);
  }),
);
