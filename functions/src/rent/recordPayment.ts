import { AppError } from '@/domain/errors/AppError';
import { ownsMedia } from '@/domain/media/mediaStore';
import { entryId } from '@/domain/rent/book';
import { logPayment } from '@/domain/rent/manualEntries';
import * as operations from '@/domain/rent/operations';
import { startOfDayIn } from '@/domain/values/dates';
import { handle } from '../core/job';
import { changeBook } from './books';

export const recordPayment = handle(operations.recordPayment, async (input, context) => {
  const { requestId, leaseId, ...payment } = input;
  const id = entryId({ id: leaseId }, requestId);
  await changeBook(context, leaseId, (book) => {
    if (payment.photoKey && !ownsMedia(context.uid, payment.photoKey)) throw new AppError('forbidden');
    const receivedAt =
      payment.date === book.today ? context.now : startOfDayIn(book.lease.timeZone, payment.date);
    return logPayment(book, { ...payment, id, receivedAt });
  });
  return { paymentId: id };
});
