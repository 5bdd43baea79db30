import * as v from 'valibot';
import { defineOperation, fileSchema } from '../data/operation';
import { dateSchema } from '../values/dates';
import { currencySchema } from '../values/money';
import { idSchema } from '../values/text';
import { rangeProblem } from './range';
import { REPORT_KINDS, reportSchema, tableSchema } from './report';

const rangeSchema = v.pipe(
  v.object({ from: dateSchema, to: dateSchema }),
  v.rawCheck(({ dataset, addIssue }) => {
    const message = dataset.issues ? null : rangeProblem(dataset.value);
    if (message) addIssue({ message });
  }),
);

/** A report covers one currency, since amounts in two cannot be added. */
const filterSchema = v.object({
  range: rangeSchema,
  currency: currencySchema,
  propertyId: v.nullable(idSchema),
  lessorId: v.nullable(idSchema),
});
export type ReportFilter = v.InferOutput<typeof filterSchema>;

const kind = v.picklist(REPORT_KINDS);

export const runReport = defineOperation({
  name: 'runReport',
  access: 'manager',
  input: v.object({ ...filterSchema.entries, kind }),
  output: reportSchema,
});

/** The rent roll's rows, a few properties at a time. */
export const listRentRoll = defineOperation({
  name: 'listRentRoll',
  access: 'manager',
  input: v.object({ ...filterSchema.entries, afterPropertyId: v.nullable(idSchema) }),
  output: v.object({ table: tableSchema, lastPropertyId: v.nullable(idSchema) }),
});

export const exportReport = defineOperation({
  name: 'exportReport',
  access: 'manager',
  heavy: true,
  perHour: 120,
  input: v.object({ ...filterSchema.entries, kind, format: v.picklist(['pdf', 'csv', 'transactions']) }),
  output: fileSchema,
});
