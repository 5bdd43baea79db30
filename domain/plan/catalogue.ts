/** What the free plan allows: properties in all, generations and reviews each calendar month (UTC). */
export const FREE_LIMITS = { properties: 2, generations: 3, reviews: 3 } as const;

/** What is counted month by month, and sold in packs. */
export const METERS = ['generations', 'reviews'] as const;
export type Meter = (typeof METERS)[number];

export type ProFeature = 'screening' | 'export';

/** Every place where the free plan stops. */
export type Gate = 'properties' | Meter | ProFeature;

export const PACK_SIZE = 10;

/** The ids under which the app stores sell each product. */
export const PRODUCT_IDS = ['pro_yearly', 'pro_monthly', 'generations_pack', 'reviews_pack'] as const;
export type ProductId = (typeof PRODUCT_IDS)[number];

type Product = { title: string } & (
  { kind: 'pro'; period: 'month' | 'year' } | { kind: 'pack'; meter: Meter }
);

export const PRODUCTS = {
  pro_yearly: { kind: 'pro', title: 'Pro yearly', period: 'year' },
  pro_monthly: { kind: 'pro', title: 'Pro monthly', period: 'month' },
  generations_pack: { kind: 'pack', title: `${PACK_SIZE} lease generations`, meter: 'generations' },
  reviews_pack: { kind: 'pack', title: `${PACK_SIZE} lease reviews`, meter: 'reviews' },
} as const satisfies Record<ProductId, Product>;

export const packOf = (meter: Meter) => `${meter}_pack` as const;

export const isMeter = (gate: Gate): gate is Meter => METERS.some((meter) => meter === gate);
