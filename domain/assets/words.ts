import type { AssetType } from './assetType';

/** What a trade calls things. Nouns are in lower case, for use inside a sentence. */
export interface AssetWords {
  /** The type as a label: "Retail space". */
  name: string;
  asset: string;
  lessor: string;
  lessee: string;
  lease: string;
  rent: string;
  /** What one part of it is called, or null for an asset that is only leased whole. */
  unit: string | null;
  hasAddress: boolean;
  identifier: { label: string; hint: string } | null;
}

const PREMISES = {
  lessor: 'landlord',
  lessee: 'tenant',
  lease: 'lease',
  rent: 'rent',
  unit: 'unit',
  hasAddress: true,
  identifier: null,
};
const GOODS = {
  lessor: 'lessor',
  lessee: 'lessee',
  lease: 'lease',
  rent: 'rent',
  unit: null,
  hasAddress: false,
};

export const ASSET_WORDS: Record<AssetType, AssetWords> = {
  home: { ...PREMISES, name: 'Home', asset: 'home' },
  apartment: { ...PREMISES, name: 'Apartment', asset: 'apartment' },
  condo: { ...PREMISES, name: 'Condo', asset: 'condo' },
  office: { ...PREMISES, name: 'Office', asset: 'office', unit: 'suite' },
  retail: { ...PREMISES, name: 'Retail space', asset: 'retail space', unit: 'suite' },
  vehicle: {
    ...GOODS,
    name: 'Vehicle',
    asset: 'vehicle',
    identifier: { label: 'VIN', hint: '17 characters, on the title or inside the driver’s door.' },
  },
  boat: {
    ...GOODS,
    name: 'Boat',
    asset: 'boat',
    lessor: 'owner',
    lessee: 'charterer',
    lease: 'charter',
    rent: 'hire',
    identifier: { label: 'Hull number (HIN)', hint: '12 characters, on the starboard side of the transom.' },
  },
  aircraft: {
    ...GOODS,
    name: 'Aircraft',
    asset: 'aircraft',
    identifier: { label: 'Tail number', hint: 'As on the registration certificate, such as N123AZ.' },
  },
  equipment: {
    ...GOODS,
    name: 'Equipment',
    asset: 'equipment',
    identifier: { label: 'Serial number', hint: 'As on the maker’s plate.' },
  },
  other: {
    ...GOODS,
    name: 'Other',
    asset: 'property',
    hasAddress: true,
    identifier: { label: 'Identifier', hint: 'A serial, parcel or title number, if it has one.' },
  },
};
