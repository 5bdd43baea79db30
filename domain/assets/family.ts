import type { Answers } from '../drafting/answers';
import { FAMILIES, type Family } from './assetType';
import { nature, sleptIn } from './other/questions';
import { ASSET_WORDS, type AssetWords } from './words';

export function familyOf(answers: Answers): Family {
  if (answers.assetType !== 'other') return FAMILIES[answers.assetType];
  if (sleptIn(answers)) return 'residential';
  return nature(answers) === 'land' ? 'commercial' : 'goods';
}

export const isDwelling = (answers: Answers) => familyOf(answers) === 'residential';
export const isGoods = (answers: Answers) => familyOf(answers) === 'goods';

export const wordsOf = (answers: Answers): AssetWords =>
  answers.assetType === 'other' && !isGoods(answers)
    ? { ...ASSET_WORDS.other, lessor: 'landlord', lessee: 'tenant' }
    : ASSET_WORDS[answers.assetType];
