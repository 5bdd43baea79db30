import type { Answers } from '../drafting/answers';
import type { AssetType } from './assetType';
import type { AssetProfile } from './profile';
import { apartment, condo, home } from './residential/profile';

const PROFILES: Partial<Record<AssetType, AssetProfile>> = { home, apartment, condo };

export function profileOf({ assetType }: Answers): AssetProfile {
  const profile = PROFILES[assetType];
  if (!profile) throw new Error(`There is no clause library for "${assetType}".`);
  return profile;
}
