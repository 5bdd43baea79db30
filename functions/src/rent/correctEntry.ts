import { applyCorrection } from '@/domain/rent/corrections';
import { catchUp } from '@/domain/rent/catchUp';
import { formatsOf } from '@/domain/rent/leaseFormats';
import * as operations from '@/domain/rent/operations';
import { findPayment } from '@/domain/rent/payments';
import { standingOf } from '@/domain/rent/standing';
import { handle } from '../core/job';
import { changeBook } from './books';
import { notifyTenants } from './tellTenants';

export const correctEntry = handle(operations.correctEntry, (input, context) =>
  changeBook(context, input.leaseId, async (book, tx) => {
    const corrected = applyCorrection(book, input);
    if (input.correction === 'bounce' && corrected !== book) {
      const { money, date } = formatsOf(book.lease);
      const payment = findPayment(book, input.entryId);
      const { balance } = standingOf(catchUp(corrected).entries);
      await notifyTenants(tx, book.lease, {
        topic: 'payments',
        title: `A payment for ${book.lease.title} was returned`,
        body: `The bank did not honor the ${money(payment.amount)} paid on ${date(payment.date, 'long')}. Your balance is now ${money(balance)}.`,
      });
    }
    return corrected;
  }),
);
