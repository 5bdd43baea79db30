import { FAMILIES } from '../assets/assetType';
import { AppError } from '../errors/AppError';
import { incomeRatioCap } from '../places/incomeRatio';
import type { Offer } from './records';

type Rental = Pick<Offer, 'assetType' | 'jurisdiction'>;

export type Check = 'credit' | 'eviction' | 'criminal';

const PRESCRIBED_FORMS: Record<string, string> = {
  'AU-VIC': 'Victoria prescribes its own rental application form',
  'AU-QLD': 'Queensland prescribes Form 22 for rental applications',
};

const FAIR_CHANCE_PLACES: Record<string, string> = { 'US-NJ': 'New Jersey', 'US-NY': 'New York City' };

const forHomes = <Rule>({ assetType }: Rental, rule: Rule) =>
  FAMILIES[assetType] === 'residential' ? rule : null;

export function requireOwnFormAllowed(rental: Rental) {
  const rule = forHomes(rental, PRESCRIBED_FORMS[rental.jurisdiction]);
  if (rule) throw new AppError('prescribed_form', { rule });
}

export function criminalHistoryNote(rental: Rental) {
  const place = forHomes(rental, FAIR_CHANCE_PLACES[rental.jurisdiction]);
  return place ? `${place} bars criminal checks before a conditional offer, so none is ordered.` : null;
}

export const checksFor = (rental: Rental): Check[] =>
  criminalHistoryNote(rental) ? ['credit', 'eviction'] : ['credit', 'eviction', 'criminal'];

export function incomeNote(rental: Rental) {
  const cap = forHomes(rental, incomeRatioCap(rental.jurisdiction));
  return cap && `Here you may require an income of at most ${cap.ratio}× the rent (${cap.cite}).`;
}
