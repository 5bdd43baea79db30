import { removeReading } from '@/domain/tenancy/meters';
import * as operations from '@/domain/tenancy/operations';
import { handle } from '../core/job';
import { changeBook } from '../rent/books';

export const undoReading = handle(operations.undoReading, ({ leaseId, requestId }, context) =>
  changeBook(context, leaseId, (book) => removeReading(book, requestId)),
);
