import { leases } from '@/domain/leases/records';
import { abandon } from '@/domain/tenancy/moveOut';
import * as operations from '@/domain/tenancy/operations';
import { resumeUnrenewed } from '@/domain/tenancy/renewal';
import { handle } from '../core/job';
import { cancelReminders } from '../leases/reminders';
import { changeBook, openBook, saveBook } from '../rent/books';
import { writeToTenants } from '../rent/tellTenants';
import { calledOffLetter } from './letters';

export const callOffLease = handle(operations.callOffLease, ({ leaseId }, context) =>
  changeBook(context, leaseId, async (book, tx) => {
    const { lease } = book;
    if (lease.status === 'voided') return book;
    const abandoned = abandon(book);
    if (lease.renewsLeaseId) {
      saveBook(
        tx,
        resumeUnrenewed(await openBook(tx, await tx.require(leases, lease.renewsLeaseId), context.now)),
      );
    }
    await cancelReminders(tx, lease);
    writeToTenants(tx, lease, calledOffLetter(book));
    return abandoned;
  }),
);
