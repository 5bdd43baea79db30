import { FREE_LIMITS, PRODUCTS, type Meter, type ProductId } from '@/domain/plan/catalogue';

export const METER_NOUNS: Record<Meter, string> = {
  generations: 'lease generation',
  reviews: 'lease review',
};

export const PRO_GIVES = [
  'Unlimited properties',
  'Unlimited lease generations and reviews',
  'Applicant credit and background screening',
  'Report export to PDF and CSV',
];

export const FREE_GIVES = [
  `${FREE_LIMITS.properties} properties, with any number of units`,
  `${FREE_LIMITS.generations} lease generations and ${FREE_LIMITS.reviews} reviews a month`,
  'E-signatures and signed copies',
  'Rent collection, autopay and receipts',
  'Maintenance requests and messages',
];

export const thanksFor = (productId: ProductId) =>
  PRODUCTS[productId].kind === 'pro' ? 'Welcome to Pro' : `${PRODUCTS[productId].title} added`;
