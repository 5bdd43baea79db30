import { present, row } from '../../clauses/clause';
import { warning } from '../../drafting/advice';
import type { Answers } from '../../drafting/answers';
import { address, identifier } from '../../drafting/questions/asset';
import { permittedUse } from '../../drafting/questions/rules';
import type { Family } from '../assetType';
import { office } from '../commercial/profile';
import { returnClause } from '../goods/endingClauses';
import { buyoutRow, goods, goodsClauses } from '../goods/profile';
import { agreedValue, GOODS_QUESTIONS } from '../goods/questions';
import type { AssetProfile } from '../profile';
import { home } from '../residential/profile';
import { KEEPING_CLAUSES, theProperty } from './clauses';
import { description, goodsKind, landUse, nature, sleptIn } from './questions';

const OWN_LAW = {
  general: '',
  storage: 'Self-storage has its own laws on liens, notices and selling what is stored.',
  farm: 'Farm leases have their own laws on notice, crops and liens.',
  mobileHome: 'Lots for mobile homes have their own tenant protections.',
};
const SEE_AN_ATTORNEY = 'This general lease doesn’t cover them, so have an attorney read it.';

const referrals = (answers: Answers) => [
  OWN_LAW[landUse(answers)] &&
    warning('special-land', landUse, `${OWN_LAW[landUse(answers)]} ${SEE_AN_ATTORNEY}`),
  goodsKind(answers) === 'animal' &&
    warning(
      'animal',
      goodsKind,
      `Leases of animals have their own laws, and some places ban leasing pets. ${SEE_AN_ATTORNEY}`,
    ),
  goodsKind(answers) === 'titled' &&
    warning(
      'titled',
      goodsKind,
      'If this is a motor vehicle, a boat or an aircraft, add it as one: those leases carry disclosures that this one lacks.',
    ),
];

const routed = (base: Omit<AssetProfile, 'describe'>): AssetProfile => ({
  ...base,
  describe: (answers) =>
    present([
      description(answers),
      address(answers),
      identifier(answers) && `number ${identifier(answers)}`,
    ]).join(', '),
  questions: [description, nature, sleptIn, landUse, goodsKind, identifier, ...base.questions],
  findings: (answers) => [...referrals(answers), ...present(base.findings?.(answers))],
});

/** Anything else is leased as a dwelling, as commercial space or as goods, as its first answers decide. */
export const OTHER: Record<Family, AssetProfile> = {
  residential: routed(home),
  commercial: routed({ ...office, title: 'Lease of Land or Space' }),
  goods: routed({
    ...goods,
    title: 'Personal Property Lease',
    assetTerm: 'Property',
    questions: [permittedUse, agreedValue, ...GOODS_QUESTIONS],
    clauses: goodsClauses({
      subject: [theProperty],
      operation: KEEPING_CLAUSES,
      ending: [returnClause('Return of the Property')],
    }),
    keyTerms: (draft) => [row('Agreed Value', draft.money(agreedValue(draft))), buyoutRow(draft)],
  }),
};
