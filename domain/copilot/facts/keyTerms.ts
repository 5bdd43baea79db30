import { ASSET_WORDS } from '../../assets/words';
import { formatDate } from '../../values/dates';
import { formatMoney, toMinor } from '../../values/money';
import { capitalized, listOf, plural } from '../../values/text';
import type { KeyTerm } from '../records';
import type { Facts } from './facts';
import type { LateCharge, LateFee } from './lateFees';
import type { Stated } from './stated';
import type { WrittenDate } from './term';

export const moneyWords = (amount: number, { currency, locale }: Facts) =>
  formatMoney(toMinor(amount, currency), currency, locale);

function lateFeeWords({ charges, choice, ceiling }: LateFee, facts: Facts) {
  const words = ({ size, percent, per }: LateCharge) =>
    `${percent ? `${size}%` : moneyWords(size, facts)}${per ? ` a ${per}` : ''}`;
  const parts = charges.slice(0, 3).map(words);
  const fee = choice && parts.length > 1 ? `The ${choice} of ${listOf(parts)}` : parts.join(' plus ');
  return ceiling ? `${fee}, up to ${words(ceiling)}` : fee;
}

/** Each fact that was found, in words. */
export function termsInWords(facts: Facts) {
  const term = <Value>(
    label: string,
    stated: Stated<Value> | undefined,
    words: (value: Value) => string,
  ): KeyTerm | undefined =>
    stated && { label: capitalized(label), value: words(stated.value), span: stated.passage.span };
  const dateWords = ({ date, written }: WrittenDate) => (date ? formatDate(date, facts.locale) : written);
  const { lessor, lessee } = ASSET_WORDS[facts.assetType];
  const lateFee = facts.lateFees.find(({ value }) => value.charges.length > 0);
  return {
    lessor: term(lessor, facts.lessor, String),
    lessee: term(lessee, facts.lessee, String),
    start: term('Starts', facts.start, dateWords),
    end: term('Ends', facts.end, dateWords),
    length: term('Length', facts.length, (length) => plural(parseInt(length), length.replace(/^\d+ /, ''))),
    rent: term(
      'Rent',
      facts.rent,
      ({ amount, per }) => `${moneyWords(amount, facts)}${per ? ` per ${per}` : ''}`,
    ),
    deposit: term('Deposit', facts.deposit, (amount) => (amount ? moneyWords(amount, facts) : 'None')),
    lateFee: term('Late fee', lateFee, (fee) => lateFeeWords(fee, facts)),
    grace: term('Grace period', facts.graceDays, (days) => plural(days, 'day')),
  };
}
