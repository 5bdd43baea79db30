import { closeBook } from '@/domain/rent/closing';
import { moveOut } from '@/domain/tenancy/moveOut';
import * as operations from '@/domain/tenancy/operations';
import { handle } from '../core/job';
import { changeBook } from '../rent/books';
import { writeToTenants } from '../rent/tellTenants';
import { requireUnitFree } from '../signing/requireUnitFree';
import { moveOutLetter } from './letters';

export const recordMoveOut = handle(operations.recordMoveOut, ({ leaseId, lastDay }, context) =>
  changeBook(context, leaseId, async (book, tx) => {
    const was = book.arrangement;
    if (lastDay === (was.movingOut ? was.lastDay : null)) return book;
    const changed = moveOut(book, lastDay);
    const { lease } = closeBook(changed);
    // Staying longer than was planned may run into the next tenant's lease.
    if (was.lastDay && (!lastDay || lastDay > was.lastDay)) await requireUnitFree(tx, lease);
    writeToTenants(tx, lease, moveOutLetter(lease));
    return changed;
  }),
);
