import type { Answers } from '../drafting/answers';
import { aircraft } from './aircraft/profile';
import type { AssetType } from './assetType';
import { boat } from './boat/profile';
import { office } from './commercial/profile';
import { equipment } from './equipment/profile';
import { familyOf } from './family';
import { OTHER } from './other/profile';
import type { AssetProfile } from './profile';
import { apartment, condo, home } from './residential/profile';
import { retail } from './retail/profile';
import { vehicle } from './vehicle/profile';

const PROFILES: Record<Exclude<AssetType, 'other'>, AssetProfile> = {
  home,
  apartment,
  condo,
  office,
  retail,
  vehicle,
  boat,
  aircraft,
  equipment,
};

export const profileOf = (answers: Answers): AssetProfile =>
  answers.assetType === 'other' ? OTHER[familyOf(answers)] : PROFILES[answers.assetType];
