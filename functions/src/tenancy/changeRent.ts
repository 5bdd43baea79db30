import { rulesFor } from '@/domain/places/residentialRules';
import { refuse } from '@/domain/rent/refusals';
import { increaseLimits } from '@/domain/tenancy/increaseLimits';
import * as operations from '@/domain/tenancy/operations';
import { scheduleRentChange } from '@/domain/tenancy/rentChange';
import { handle } from '../core/job';
import { changeBook } from '../rent/books';
import { writeToTenants } from '../rent/tellTenants';
import { rentChangeLetter } from './letters';

export const changeRent = handle(operations.changeRent, ({ leaseId, reason, ...change }, context) =>
  changeBook(context, leaseId, (book, tx) => {
    const { rentChanges } = book.arrangement;
    if (rentChanges.some(({ from, amount }) => from === change.from && amount === change.amount)) return book;
    const changed = scheduleRentChange(book, change, reason);
    if (!reason) refuse(increaseLimits(book, change, rulesFor(book.lease)).objection);
    writeToTenants(tx, book.lease, rentChangeLetter(book, change));
    return changed;
  }),
);
