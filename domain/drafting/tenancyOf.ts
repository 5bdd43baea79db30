import { buildingUnits, furnished, petsAllowed } from '../assets/residential/questions';
import { inputsOf, type Tenancy } from '../places/tenancy';
import type { Answers } from './answers';
import { frequency, rentAmount } from './questions/rent';
import { endDate, isFixedTerm, startDate } from './questions/term';

/** The answers that a local limit can depend on. */
export const tenancyOf = (answers: Answers): Tenancy => ({
  currency: answers.currency,
  rentAmount: rentAmount(answers),
  frequency: frequency(answers),
  startDate: startDate(answers),
  endDate: isFixedTerm(answers) ? endDate(answers) : null,
  pets: petsAllowed(answers),
  furnished: furnished(answers),
  units: buildingUnits(answers),
});

export const monthlyRentOf = (answers: Answers) => Math.round(inputsOf(tenancyOf(answers)).rent);
export const yearlyRentOf = (answers: Answers) => Math.round(inputsOf(tenancyOf(answers)).yearlyRent);
