import { addReading } from '@/domain/tenancy/meters';
import * as operations from '@/domain/tenancy/operations';
import { handle } from '../core/job';
import { announceCharges } from '../rent/announceCharges';
import { changeBook } from '../rent/books';

export const recordReading = handle(operations.recordReading, ({ leaseId, requestId, ...reading }, context) =>
  changeBook(context, leaseId, (book, tx) => announceCharges(tx, book, addReading(book, requestId, reading))),
);
