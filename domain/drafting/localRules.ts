import { isDwelling } from '../assets/family';
import { placeOf } from '../places/place';
import { countryOf } from '../places/placeCode';
import { residentialRules } from '../places/residentialRules';
import { formatMoney, type Minor } from '../values/money';
import type { Answers } from './answers';

/** Whatever someone lives in is a dwelling, so an "other" asset can come under these rules too. */
export const localRules = (answers: Answers) =>
  isDwelling(answers) ? residentialRules(answers.jurisdiction) : null;

export const inUnitedStates = ({ jurisdiction }: Answers) => countryOf(jurisdiction) === 'US';

/** Whether the place has a disclosure with this id or trigger, whether or not the answers set it off. */
export const placeAsksAbout = (answers: Answers, topic: string) =>
  localRules(answers)?.disclosures.some(({ id, when }) => id === topic || when === topic) ?? false;

export const localMoney = ({ currency, jurisdiction }: Answers, amount: Minor) =>
  formatMoney(amount, currency, placeOf(jurisdiction).locale);

export const usesMiles = ({ jurisdiction }: Answers) => ['US', 'GB'].includes(countryOf(jurisdiction));
export const usesFeet = ({ jurisdiction }: Answers) =>
  ['US', 'GB', 'CA', 'IN'].includes(countryOf(jurisdiction));
