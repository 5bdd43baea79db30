import * as v from 'valibot';

export const ASSET_TYPES = [
  'home',
  'apartment',
  'condo',
  'office',
  'retail',
  'vehicle',
  'boat',
  'aircraft',
  'equipment',
  'other',
] as const;
export type AssetType = (typeof ASSET_TYPES)[number];

export const assetTypeSchema = v.picklist(ASSET_TYPES, 'Choose what kind of asset this is.');
