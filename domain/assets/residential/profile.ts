import { row } from '../../clauses/clause';
import { moneyClauses } from '../../clauses/money';
import { parties } from '../../clauses/parties';
import { address, premisesAddress, unitLabel } from '../../drafting/questions/asset';
import { capitalized } from '../../values/text';
import type { AssetProfile } from '../profile';
import { association, ASSOCIATION_QUESTIONS, associationFindings } from './association';
import { dwellingDeposit } from './depositClause';
import { DISCLOSURE_CLAUSES } from './disclosureClauses';
import { ENDING_CLAUSES } from './endingClauses';
import { limitFindings } from './limits';
import { includedUtilities, LIVING_CLAUSES } from './livingClauses';
import { LOCAL_QUESTIONS } from './localFacts';
import { getDwellingChecklist, getDwellingReminders } from './paperwork';
import { DWELLING_QUESTIONS, petRent, pets } from './questions';
import { dwellingTerm, housingPrograms, officialLease, premises, renewal } from './tenancyClauses';
import { UPKEEP_CLAUSES } from './upkeepClauses';

export const home: AssetProfile = {
  title: 'Residential Lease Agreement',
  assetTerm: 'Premises',
  describe: premisesAddress,
  questions: [address, unitLabel, ...DWELLING_QUESTIONS, ...ASSOCIATION_QUESTIONS, ...LOCAL_QUESTIONS],
  clauses: [
    parties,
    officialLease,
    premises,
    dwellingTerm,
    renewal,
    ...moneyClauses(housingPrograms),
    dwellingDeposit,
    ...LIVING_CLAUSES,
    association,
    ...UPKEEP_CLAUSES,
    ...ENDING_CLAUSES,
    ...DISCLOSURE_CLAUSES,
  ],
  keyTerms: (draft) => [
    row('Utilities included', capitalized(includedUtilities(draft)) || 'None'),
    row('Pets', capitalized(pets(draft)) || 'None agreed'),
  ],
  extras: (answers) => [{ label: 'Pet rent', amount: petRent(answers) }],
  findings: (answers) => [...limitFindings(answers), ...associationFindings(answers)],
  checklist: getDwellingChecklist,
  reminders: getDwellingReminders,
};

export const apartment: AssetProfile = { ...home, title: 'Apartment Lease Agreement' };
export const condo: AssetProfile = { ...home, title: 'Condominium Lease Agreement' };
