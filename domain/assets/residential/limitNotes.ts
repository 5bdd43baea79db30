import type { Optional } from '../../clauses/clause';
import type { Answers } from '../../drafting/answers';
import { localRules } from '../../drafting/localRules';
import { depositLimit } from '../../drafting/questions/deposit';
import { lateFeeLimit } from '../../drafting/questions/fees';
import { rentAmount } from '../../drafting/questions/rent';
import type { Fact, PlaceRules } from '../../places/rules';
import { plural } from '../../values/text';
import { lateFeeLimitInWords, limitInWords } from './limits';

const NOT_CHECKED = 'Not checked for this place.';

const cited = (fact: Fact | undefined, words: Optional<string>) =>
  fact && words ? `${words} (${fact.cite})` : NOT_CHECKED;

const FIXED_TERM = {
  continues: 'a tenancy carries on after its end date unless it is lawfully ended',
  not_allowed: 'a tenancy cannot have an end date',
};

function amountNotes(answers: Answers, rules: PlaceRules) {
  const [depositCap, feeCap] = [depositLimit(answers), lateFeeLimit(answers)];
  const uncappedFee =
    rules.lateFee.type === 'unusual'
      ? `Leases in ${rules.name} don’t usually have a late fee.`
      : `${rules.name} sets no fixed limit on a late fee, but it must be reasonable.`;
  return {
    deposit: cited(
      rules.depositCap,
      depositCap
        ? limitInWords('a deposit', depositCap, answers, rules)
        : `${rules.name} sets no fixed limit on this deposit; a city may.`,
    ),
    lateFeeKind: cited(rules.lateFee, feeCap ? lateFeeLimitInWords(feeCap, answers, rules) : uncappedFee),
  };
}

export function limitNotes(answers: Answers): Record<string, string> {
  const rules = localRules(answers);
  if (!rules)
    return {
      deposit: NOT_CHECKED,
      lateFeeKind: NOT_CHECKED,
      graceDays: NOT_CHECKED,
      entryHours: NOT_CHECKED,
    };

  const { name, grace, entryNotice, fixedTerm } = rules;
  return {
    ...(rentAmount(answers) > 0 && amountNotes(answers, rules)),
    ...(fixedTerm && { startDate: cited(fixedTerm, `In ${name} ${FIXED_TERM[fixedTerm.effect]}.`) }),
    graceDays: cited(
      grace,
      grace?.days ? `${name} requires at least ${plural(grace.days, 'day')}.` : `${name} sets no minimum.`,
    ),
    entryHours: cited(
      entryNotice,
      entryNotice?.hours
        ? `${name} expects at least ${entryNotice.hours} hours.`
        : `${name} sets no number of hours.`,
    ),
  };
}
