import { AppError } from '@/domain/errors/AppError';
import * as operations from '@/domain/tenancy/operations';
import { draftSettlement, settle } from '@/domain/tenancy/settlement';
import { handle } from '../core/job';
import { changeBook } from '../rent/books';
import { addressees } from '../rent/tellTenants';
import { statementMail } from './depositStatement';

export const settleDeposit = handle(
  operations.settleDeposit,
  ({ leaseId, expectedReturn, ...given }, context) =>
    changeBook(context, leaseId, (book, tx) => {
      if (book.settlement) return book;
      const settled = settle(book, given);
      const { returned, stillOwed } = draftSettlement(book, given);
      if (returned - stillOwed !== expectedReturn) throw new AppError('settlement_changed');
      for (const addressed of addressees(book.lease)) tx.send(statementMail, addressed);
      return settled;
    }),
);
