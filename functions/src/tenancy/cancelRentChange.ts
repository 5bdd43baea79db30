import * as operations from '@/domain/tenancy/operations';
import { withdrawRentChange } from '@/domain/tenancy/rentChange';
import { handle } from '../core/job';
import { changeBook } from '../rent/books';
import { writeToTenants } from '../rent/tellTenants';
import { changeWithdrawnLetter } from './letters';

export const cancelRentChange = handle(operations.cancelRentChange, ({ leaseId, from }, context) =>
  changeBook(context, leaseId, (book, tx) => {
    if (!book.arrangement.rentChanges.some((change) => change.from === from)) return book;
    writeToTenants(tx, book.lease, changeWithdrawnLetter(book, from));
    return withdrawRentChange(book, from);
  }),
);
