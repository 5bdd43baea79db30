import type { IconName } from '@/components/ui';
import type { AssetType } from '@/domain/assets/assetType';

export const ASSET_ICONS: Record<AssetType, IconName> = {
  home: 'home-outline',
  apartment: 'business-outline',
  condo: 'key-outline',
  office: 'briefcase-outline',
  retail: 'storefront-outline',
  vehicle: 'car-sport-outline',
  boat: 'boat-outline',
  aircraft: 'airplane-outline',
  equipment: 'construct-outline',
  other: 'cube-outline',
};
