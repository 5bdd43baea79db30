import { sentence, type Clause } from '../../clauses/clause';
import { liabilityLimit, permittedUse } from '../../drafting/questions/rules';
import { riskOfLoss } from '../goods/endingClauses';
import { agreedValue } from '../goods/questions';
import { goodsKind } from './questions';

export const theProperty: Clause = {
  id: 'asset',
  title: 'The Property',
  paragraphs: (draft) => [
    `Lessor leases to Lessee this personal property, with everything supplied with it (the “Property”): ${sentence(draft.subject)}`,
    goodsKind(draft) === 'titled' &&
      'Lessor will keep the Property titled and registered in Lessor’s name. Lessee will keep a copy of the registration with it and repay the registration fees for the Term.',
  ],
};

const use: Clause = {
  id: 'use',
  title: 'Permitted use',
  paragraphs: (draft) => [
    `Lessee may use the Property only for ${sentence(permittedUse(draft))} Lessee will use it carefully and lawfully, follow the reasonable instructions that Lessor gives at delivery, and let only competent people handle it. When it is not in use, Lessee will keep it secure at Lessee’s address in ${draft.section('notices')} or at another place that Lessor approves in writing.`,
  ],
};

const care: Clause = {
  id: 'maintenance',
  title: 'Care and maintenance',
  paragraphs: (draft) => [
    goodsKind(draft) === 'animal'
      ? 'At its own cost, Lessee will give the animal proper food, water, shelter, exercise and veterinary care. Lessee will tell Lessor at once of any illness or injury, and will not breed the animal without written consent.'
      : 'At its own cost, Lessee will keep the Property clean, protect it from weather and theft, and do the routine maintenance that it needs. Lessee will report a fault promptly and have no repair made without Lessor’s approval. Lessor will repair a failure that occurs in normal use through no fault of Lessee, and will credit the Rent for any time beyond 7 days that the Property cannot be used.',
  ],
};

const insurance: Clause = {
  id: 'insurance',
  title: 'Insurance',
  paragraphs: (draft) => [
    `From delivery until return, Lessee will keep the Property insured against loss and damage for ${draft.money(agreedValue(draft))} (the “Agreed Value”), payable to Lessor, and will carry liability insurance of at least ${draft.money(liabilityLimit(draft))} for each occurrence. An existing home or business policy will do if it gives that coverage. Lessee will show proof before delivery.`,
  ],
};

export const KEEPING_CLAUSES = [use, care, insurance, riskOfLoss('Agreed Value')];
