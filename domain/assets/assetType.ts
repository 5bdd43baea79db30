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

/** The body of law that a lease falls under. */
export type Family = 'residential' | 'commercial' | 'goods';

export const FAMILIES: Record<AssetType, Family> = {
  home: 'residential',
  apartment: 'residential',
  condo: 'residential',
  office: 'commercial',
  retail: 'commercial',
  vehicle: 'goods',
  boat: 'goods',
  aircraft: 'goods',
  equipment: 'goods',
  other: 'goods',
};
