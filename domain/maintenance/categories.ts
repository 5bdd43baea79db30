import type { AssetType } from '../assets/assetType';

export const CATEGORY_LABELS = {
  plumbing: 'Plumbing',
  electrical: 'Electrical',
  climate: 'Heating or cooling',
  appliance: 'Appliance',
  access: 'Doors, locks or windows',
  structure: 'Roof, walls or floors',
  pests: 'Pests',
  grounds: 'Grounds or shared areas',
  signage: 'Storefront or signs',
  engine: 'Engine',
  tires: 'Tires or brakes',
  bodywork: 'Body or glass',
  interior: 'Interior',
  hull: 'Hull or deck',
  rigging: 'Sails or rigging',
  instruments: 'Instruments or radios',
  airframe: 'Airframe or controls',
  breakdown: 'Not working',
  damage: 'Damage or wear',
  service: 'Service or inspection due',
  safety: 'Safety equipment',
  other: 'Something else',
};
export type Category = keyof typeof CATEGORY_LABELS;
export const CATEGORIES = Object.keys(CATEGORY_LABELS) as Category[];

const BUILDING: Category[] = ['plumbing', 'electrical', 'climate', 'access', 'structure', 'pests', 'grounds'];
const DWELLING: Category[] = [...BUILDING, 'appliance'];

const BY_ASSET: Record<AssetType, Category[]> = {
  home: DWELLING,
  apartment: DWELLING,
  condo: DWELLING,
  office: BUILDING,
  retail: [...BUILDING, 'signage'],
  vehicle: ['engine', 'tires', 'electrical', 'climate', 'bodywork', 'interior', 'service'],
  boat: ['engine', 'hull', 'rigging', 'electrical', 'plumbing', 'instruments', 'service'],
  aircraft: ['engine', 'airframe', 'instruments', 'electrical', 'tires', 'interior', 'service'],
  equipment: ['breakdown', 'damage', 'electrical', 'service'],
  other: ['breakdown', 'damage', 'service'],
};

export const categoriesFor = (assetType: AssetType): Category[] => [
  ...BY_ASSET[assetType],
  'safety',
  'other',
];
