import { AppError } from '@/domain/errors/AppError';
import * as operations from '@/domain/payments/operations';
import { paymentAttempts } from '@/domain/payments/records';
import { handle } from '../../core/job';
import { settleAttempt } from './attempts';

export const finishPayment = handle(operations.finishPayment, async ({ attemptId }, context) => {
  const attempt = await context.store.require(paymentAttempts, attemptId);
  if (attempt.payerId !== context.uid || attempt.kind !== 'checkout') throw new AppError('not_found');
  if (attempt.status === 'open') await settleAttempt(context, attempt);
});
