import * as operations from '@/domain/signing/operations';
import { decline } from '@/domain/signing/signerSteps';
import { handle } from '../core/job';
import { seatOfLink } from './links';
import { takeStep } from './takeStep';
import { visitOf } from './visitOf';

export const declineToSign = handle(operations.declineToSign, ({ token, reason }, context) =>
  context.store.transact(async (tx) => {
    const { signing, signerId } = await seatOfLink(tx, token, context.now);
    const step = decline(signing, signerId, reason, visitOf(context));
    await takeStep(tx, signing, step);
  }),
);
