import { row } from '../../clauses/clause';
import { stop, task } from '../../drafting/advice';
import type { Answers } from '../../drafting/answers';
import { identifier, tidyIdentifier } from '../../drafting/questions/asset';
import type { MeteredCharge } from '../../leases/terms';
import { buyoutRow, goods, goodsClauses } from '../goods/profile';
import {
  agreedValue,
  describedWith,
  GOODS_QUESTIONS,
  homeBase,
  makeAndModel,
  modelYear,
} from '../goods/questions';
import type { AssetProfile } from '../profile';
import { aircraftReturn, FLIGHT_CLAUSES, hourlyCharges, operationalControl, theAircraft } from './clauses';
import * as asked from './questions';
import { FAA_CLAUSES, faaReminders, FILING_CITE } from './truthInLeasing';

const byTheHour = (
  answers: Answers,
  label: string,
  rate: number,
  minimumPerMonth = 0,
): MeteredCharge | null =>
  rate
    ? {
        kind: 'hours',
        label,
        rate,
        minimumPerMonth,
        includedPerMonth: 0,
        startReading: asked.startHours(answers),
      }
    : null;

export const aircraft: AssetProfile = {
  ...goods,
  title: 'Aircraft Dry Lease Agreement',
  assetTerm: 'Aircraft',
  describe: (answers) =>
    describedWith(
      answers,
      `registration ${tidyIdentifier(answers)}`,
      `serial number ${asked.serial(answers)}`,
    ),
  questions: [
    identifier,
    modelYear,
    makeAndModel,
    ...asked.AIRCRAFT_QUESTIONS,
    homeBase,
    agreedValue,
    ...GOODS_QUESTIONS,
  ],
  clauses: goodsClauses({
    subject: [theAircraft, operationalControl],
    charges: [hourlyCharges],
    operation: FLIGHT_CLAUSES,
    ending: [aircraftReturn, ...FAA_CLAUSES],
  }),
  keyTerms(draft) {
    const { money, count } = draft;
    const minimum = asked.minimumHours(draft)
      ? `, for at least ${count(asked.minimumHours(draft))} hours a month`
      : '';
    return [
      row('Hourly rent', asked.hourlyRent(draft) && `${money(asked.hourlyRent(draft))} an hour${minimum}`),
      row('Engine reserve', asked.reserve(draft) && `${money(asked.reserve(draft))} an hour`),
      row('Operational control', 'Lessee'),
      row('Agreed Value', money(agreedValue(draft))),
      buyoutRow(draft),
    ];
  },
  metered: (answers) => [
    byTheHour(answers, 'Hourly rent', asked.hourlyRent(answers), asked.minimumHours(answers)),
    byTheHour(answers, 'Engine reserve', asked.reserve(answers)),
  ],
  findings: (answers) => [
    ...goods.findings(answers),
    asked.crew(answers) === 'lessor' &&
      stop(
        'wet-lease',
        asked.crew,
        'An aircraft that comes with even one crewmember is a wet lease. The lessor is then flying for hire, which generally needs an air carrier certificate, whatever the aircraft weighs. Leasemoor writes only dry leases, in which the lessee finds and pays its own pilots.',
        asked.isUsRegistered(answers) ? '14 CFR 110.2; Parts 119, 121 and 135' : '',
      ),
  ],
  checklist: (answers) => [
    ...goods.checklist(answers),
    task(
      'aircraft-records',
      'Logbooks and insurance',
      'Check that inspections and airworthiness directives are current, and that the insurer accepts a dry lease.',
    ),
    asked.needsTruthInLeasing(answers) &&
      task(
        'faa-timing',
        'Time for the FAA',
        'A copy must be mailed within 24 hours of signing, and the first flight needs 48 hours’ notice.',
        FILING_CITE,
      ),
  ],
  reminders: (answers, signedOn) => [...goods.reminders(answers), ...faaReminders(answers, signedOn)],
};
