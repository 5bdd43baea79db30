import * as v from 'valibot';
import { partySchema } from '../leases/records';
import { termsSchema } from '../leases/terms';
import { propertyDetailsSchema, unitDetailsSchema } from '../properties/records';
import { minorSchema } from '../values/money';
import { folded } from '../values/sortKey';

export const MAX_TENANTS = 8;

export const rollPropertySchema = v.omit(propertyDetailsSchema, ['purchasePrice', 'lessorId']);

const rollLeaseSchema = v.object({
  tenants: v.pipe(v.array(v.omit(partySchema, ['role'])), v.minLength(1), v.maxLength(MAX_TENANTS)),
  ...v.pick(termsSchema, [
    'startDate',
    'endDate',
    'rentAmount',
    'frequency',
    'dueDay',
    'graceDays',
    'lateFeeType',
    'lateFeeValue',
    'deposit',
  ]).entries,
  /** Negative when the tenant is in credit. */
  openingBalance: minorSchema,
});
export type RollLease = v.InferOutput<typeof rollLeaseSchema>;

/** What one row of a rent roll says: a unit of a property and, unless it is vacant, its lease. */
export const rollEntrySchema = v.object({
  property: rollPropertySchema,
  unit: unitDetailsSchema,
  lease: v.nullable(rollLeaseSchema),
});
export type RollEntry = v.InferOutput<typeof rollEntrySchema>;

const squeezed = (text: string) => folded(text).replace(/[\s,'’]+|\.(?!\d)/g, '');

/** Two vans may share a name, so a property is known by its name and identifier together. */
export const propertyKey = ({ name, identifier }: { name: string; identifier: string }) =>
  `${squeezed(name)} ${squeezed(identifier)}`;

/** "Apt 4B", "#4b" and "4B" are one unit. */
export const unitKey = (label: string) =>
  squeezed(label.replace(/^(unit|apt|apartment|suite|flat)\b(?=.)|#/gi, ''));
