import type { Emphasis, Row } from '../document/document';
import type { Answers } from '../drafting/answers';
import type { LeaseTerms } from '../leases/terms';
import type { PlaceRules } from '../places/rules';
import type { CalendarDate } from '../values/dates';
import type { Minor } from '../values/money';

/** What `condition && value` gives. */
export type Optional<Value> = Value | false | 0 | '' | null | undefined;

export const present = <Value>(items: readonly Optional<Value>[] = []) =>
  items.filter((item): item is Value => Boolean(item));

/** The lease's defined terms, capitalized as it prints them. */
export interface DefinedTerms {
  Lessor: string;
  Lessee: string;
  Asset: string;
  Lease: string;
  Rent: string;
}

/** Finished answers, with all that a clause needs to word them. */
export interface Draft extends Answers, DefinedTerms {
  terms: LeaseTerms;
  /** Null for anything but a dwelling, and for a place that isn't in the table. */
  rules: PlaceRules | null;
  /** What is leased, in one line. */
  subject: string;
  money(amount: Minor): string;
  date(date: CalendarDate): string;
  count(value: number): string;
  /** A cross-reference to the clause with this id. */
  section(id: string): string;
}

export interface Clause {
  id: string;
  title: string | ((draft: Draft) => string);
  /** Left out, every lease has the clause. */
  when?: (draft: Draft) => boolean;
  paragraphs(draft: Draft): Optional<string>[];
  rows?(draft: Draft): Optional<Row>[];
  emphasis?: Emphasis | ((draft: Draft) => Emphasis);
  closing?: boolean;
  /** The law that makes this lease carry the clause, if one does. */
  requiredBy?(draft: Draft): Optional<string>;
}

export const row = (label: string, value: Optional<string>): Optional<Row> => value && { label, value };

/** Ends typed words with a period, unless they already end a sentence. */
export const sentence = (text: string) => (/[.!?。]["”’)]?$/.test(text) ? text : `${text}.`);

/** "(a) one;", "(b) two; and", "(c) three." */
export function lettered(items: Optional<string>[], conjunction = 'and') {
  return present(items).map((item, index, { length }) => {
    const marked = `(${String.fromCharCode(97 + index)}) ${item}`;
    if (index === length - 1) return sentence(marked);
    return index === length - 2 ? `${marked}; ${conjunction}` : `${marked};`;
  });
}

export function ordinal(number: number) {
  const isTeen = Math.floor(number / 10) % 10 === 1;
  return `${number}${(!isTeen && ['th', 'st', 'nd', 'rd'][number % 10]) || 'th'}`;
}

/** "30 days’", "1 hour’s": a length of notice. */
export const noticeOf = (count: number, unit = 'day') => `${count} ${unit}${count === 1 ? '’s' : 's’'}`;
