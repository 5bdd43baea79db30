import { familyOf, wordsOf } from '../assets/family';
import { profileOf } from '../assets/profiles';
import type { Clause, Draft } from '../clauses/clause';
import { GENERAL_CLAUSES } from '../clauses/general';
import { referenceTo } from '../document/references';
import { placeOf } from '../places/place';
import { formatDate } from '../values/dates';
import { capitalized } from '../values/text';
import type { Answers } from './answers';
import { localMoney, localRules } from './localRules';
import { termsOf } from './termsOf';

export const titleOf = ({ title }: Clause, draft: Draft) =>
  typeof title === 'string' ? title : title(draft);

/** The library's clauses that these answers call for, in the order in which they are printed. */
export function clausesOf(draft: Draft): Clause[] {
  const chosen = [...profileOf(draft).clauses, ...GENERAL_CLAUSES].filter(
    ({ when }) => when?.(draft) ?? true,
  );
  return [...chosen.filter(({ closing }) => !closing), ...chosen.filter(({ closing }) => closing)];
}

export function draftOf(answers: Answers): Draft {
  const [profile, words, rules] = [profileOf(answers), wordsOf(answers), localRules(answers)];
  const { locale } = placeOf(answers.jurisdiction);
  const draft: Draft = {
    ...answers,
    terms: termsOf(answers),
    rules,
    subject: profile.describe(answers),
    Lessor: capitalized(words.lessor),
    Lessee: capitalized(words.lessee),
    Asset: profile.assetTerm,
    Lease: rules?.officialForm ? 'Addendum' : capitalized(words.lease),
    Rent: familyOf(answers) === 'commercial' ? 'Base Rent' : capitalized(words.rent),
    money: (amount) => localMoney(answers, amount),
    date: (date) => formatDate(date, locale),
    count: (value) => value.toLocaleString(locale),
    section(id) {
      const clause = clauses.find((each) => each.id === id);
      if (!clause) throw new Error(`A clause refers to "${id}", which this lease does not have.`);
      return referenceTo({ number: clauses.indexOf(clause) + 1, title: titleOf(clause, draft) });
    },
  };
  const clauses = clausesOf(draft);
  return draft;
}
