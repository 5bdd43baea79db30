import type { Clause, Draft, Optional } from '../clauses/clause';
import type { Row } from '../document/document';
import type { ChecklistItem, Finding, Reminder } from '../drafting/advice';
import type { Answers } from '../drafting/answers';
import type { Asked } from '../drafting/ask';
import type { LeaseTerms, MeteredCharge } from '../leases/terms';
import type { CalendarDate } from '../values/dates';

type NamedAmount = LeaseTerms['extras'][number];

/** Everything that is particular to one type of asset. */
export interface AssetProfile {
  title: string;
  /** The defined term for what is leased: "Premises", "Vessel". */
  assetTerm: string;
  /** What is leased, in one line that identifies it. */
  describe(answers: Answers): string;
  /** Asked after the questions that every lease has. */
  questions: Asked[];
  /** In order. The special terms and general provisions follow them. */
  clauses: Clause[];
  keyTerms(draft: Draft): Optional<Row>[];
  /** Charges that its own questions add to the terms. One of 0 is left out. */
  extras?(answers: Answers): NamedAmount[];
  signingCharges?(answers: Answers): NamedAmount[];
  metered?(answers: Answers): Optional<MeteredCharge>[];
  /** Runs as the manager types, so any answer may still be missing. */
  findings?(answers: Answers): Optional<Finding>[];
  checklist?(answers: Answers): Optional<ChecklistItem>[];
  reminders?(answers: Answers, signedOn: CalendarDate): Optional<Reminder>[];
}
