import * as v from 'valibot';
import { defineCollection } from '../data/collection';
import { mediaKeySchema } from '../media/mediaStore';
import { dateSchema } from '../values/dates';
import { amountSchema, currencySchema } from '../values/money';
import { idSchema, textUpTo } from '../values/text';
import { EXPENSE_CATEGORIES } from './categories';

export const MAX_NOTE_CHARACTERS = 500;

export const expenseDetailsSchema = v.object({
  propertyId: v.pipe(v.string('Choose a property.'), idSchema),
  date: dateSchema,
  category: v.picklist(EXPENSE_CATEGORIES, 'Choose a category.'),
  amount: amountSchema,
  note: textUpTo(MAX_NOTE_CHARACTERS),
  receiptKey: v.nullable(mediaKeySchema),
});

const expenseSchema = v.object({
  id: idSchema,
  ownerId: idSchema,
  ...expenseDetailsSchema.entries,
  /** The property's owner and currency when the expense was recorded. */
  lessorId: idSchema,
  currency: currencySchema,
});
export type Expense = v.InferOutput<typeof expenseSchema>;
export const expenses = defineCollection('expenses', expenseSchema, { unindexed: ['note'] });
