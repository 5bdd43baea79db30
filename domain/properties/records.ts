import * as v from 'valibot';
import { assetTypeSchema } from '../assets/assetType';
import { defineCollection } from '../data/collection';
import { placeCodeSchema } from '../places/placeCode';
import { instantSchema, timeZoneSchema } from '../values/dates';
import { amountSchema, currencySchema, minorSchema } from '../values/money';
import { searchTermsSchema } from '../values/search';
import {
  countrySchema,
  emailSchema,
  idSchema,
  lineUpTo,
  nameSchema,
  phoneSchema,
  requiredLine,
} from '../values/text';

export const lessorDetailsSchema = v.object({
  name: requiredLine(120, 'Enter the owner’s legal name.'),
  email: emailSchema,
  phone: phoneSchema,
  noticeAddress: lineUpTo(300),
  country: countrySchema,
});

/** "Owner" on screen. A manager's own lessor has the manager's id. */
const lessorSchema = v.object({
  id: idSchema,
  managerId: idSchema,
  ...lessorDetailsSchema.entries,
  createdAt: instantSchema,
});
export type Lessor = v.InferOutput<typeof lessorSchema>;
export const lessors = defineCollection('lessors', lessorSchema);

export const propertyDetailsSchema = v.object({
  name: nameSchema,
  assetType: assetTypeSchema,
  address: lineUpTo(300),
  identifier: lineUpTo(60),
  jurisdiction: placeCodeSchema,
  timeZone: timeZoneSchema,
  currency: currencySchema,
  purchasePrice: v.nullable(v.pipe(minorSchema, v.minValue(1, 'Enter an amount above 0.'))),
  lessorId: idSchema,
});

export type PropertyDetails = v.InferOutput<typeof propertyDetailsSchema>;

const propertySchema = v.object({
  id: idSchema,
  ownerId: idSchema,
  ...propertyDetailsSchema.entries,
  unitCount: v.number(),
  /** The name as lists order it. */
  sortName: v.string(),
  searchTerms: searchTermsSchema,
  createdAt: instantSchema,
});
export type Property = v.InferOutput<typeof propertySchema>;
export const properties = defineCollection('properties', propertySchema);

export const unitDetailsSchema = v.object({
  /** Empty for the one unit of an asset that is leased whole. */
  label: lineUpTo(60),
  marketRent: v.nullable(amountSchema),
});

export type UnitDetails = v.InferOutput<typeof unitDetailsSchema>;

const unitSchema = v.object({
  id: idSchema,
  ownerId: idSchema,
  propertyId: idSchema,
  ...unitDetailsSchema.entries,
  /** The label as lists order it. No two units of a property share one. */
  sortLabel: v.string(),
});
export type Unit = v.InferOutput<typeof unitSchema>;
export const units = defineCollection('units', unitSchema);

/** How a unit is named wherever it is shown: "Maple Duplex · A", or the asset's name alone. */
export const unitTitle = (property: Pick<Property, 'name'>, unit: Pick<Unit, 'label'>) =>
  unit.label ? `${property.name} · ${unit.label}` : property.name;
