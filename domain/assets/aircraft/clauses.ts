import { row, sentence, type Clause, type Draft } from '../../clauses/clause';
import { AFTER_BILLING } from '../../clauses/phrases';
import { liabilityLimit } from '../../drafting/questions/rules';
import { returnClause, riskOfLoss } from '../goods/endingClauses';
import { agreedValue, homeBase } from '../goods/questions';
import * as asked from './questions';

const regulations = (draft: Draft) =>
  asked.isUsRegistered(draft)
    ? 'the Federal Aviation Regulations'
    : 'the aviation regulations of its state of registry';

export const theAircraft: Clause = {
  id: 'asset',
  title: 'The Aircraft',
  paragraphs: ({ subject }) => [
    `Lessor leases to Lessee, without crew and for Lessee’s exclusive use, the ${subject}, with its engines, any propellers, avionics, equipment, logbooks and records (the “Aircraft”). Lessor will deliver it airworthy, with current registration and airworthiness certificates and with all inspections and airworthiness directives complied with, and will keep it registered.`,
  ],
  rows: (draft) => [
    row('Engines', asked.engines(draft)),
    row('Propellers', asked.propellers(draft)),
    row('Maximum certificated takeoff weight', `${draft.count(asked.takeoffWeight(draft))} lb`),
    row('Home base', homeBase(draft)),
    row('Hours measured by', asked.METERS[asked.meter(draft)]),
  ],
};

export const operationalControl: Clause = {
  id: 'operational-control',
  title: 'Dry lease and operational control',
  requiredBy: (draft) => asked.needsTruthInLeasing(draft) && '14 CFR 91.23(a)(2)',
  paragraphs: () => [
    'This is a dry lease. Lessor provides no pilot or other crewmember, directly or through anyone else, and does not require Lessee to use any particular one. Lessee independently selects, pays and directs the crew.',
    'From delivery until return, Lessee has possession of the Aircraft and sole operational control: Lessee alone has authority over initiating, conducting and terminating each flight, and is responsible for its safety and legality. The pilot in command has final authority to refuse, delay or divert a flight for safety.',
  ],
};

export const hourlyCharges: Clause = {
  id: 'hourly-charges',
  title: 'Hourly charges',
  when: asked.isHourly,
  paragraphs(draft) {
    const { money, count } = draft;
    const minimum = asked.minimumHours(draft);
    return [
      asked.hourlyRent(draft) &&
        `In addition to the Rent, Lessee will pay hourly rent of ${money(asked.hourlyRent(draft))} for each hour of use.${minimum ? ` It is payable on at least ${count(minimum)} hours for each month or part of a month, counted from the Start Date. When one reading covers several months, their hours and minimums are added together.` : ''}`,
      asked.reserve(draft) &&
        `Lessee will pay an engine reserve of ${money(asked.reserve(draft))} for each hour actually used. Lessor keeps it toward the overhauls that Lessor pays for under ${draft.section('maintenance')}, and it is not refundable.`,
      `Hours are counted to the tenth, from a reading of ${count(asked.startHours(draft))}. Lessee will report the reading at the end of each month and at return, and will pay each hourly charge ${AFTER_BILLING}.`,
    ];
  },
};

const use: Clause = {
  id: 'use',
  title: 'Permitted use',
  paragraphs: (draft) => [
    asked.isCarrier(draft)
      ? 'Lessee may carry persons or property for compensation or hire, or give instruction, only as its own operating certificate and the insurance allow for the Aircraft.'
      : `Lessee will use the Aircraft only for its own business or personal flights${asked.isUsRegistered(draft) ? ', under 14 CFR Part 91' : ''}. It will not carry persons or property for compensation or hire, sell seats, or hold out air transportation to anyone.`,
    `Lessee will operate the Aircraft within ${regulations(draft)}, the flight manual and the terms and territory of the insurance, and never in a war zone or in breach of sanctions, export or customs law.${asked.area(draft) && ` Without Lessor’s written consent it may fly only in this area: ${sentence(asked.area(draft))}`}`,
    'Lessee pays all operating costs, including crew, fuel, oil, hangar, landing, handling, navigation and customs charges. Lessee will keep the Aircraft hangared or properly secured, and based at its home base.',
  ],
};

const pilots: Clause = {
  id: 'pilots',
  title: 'Pilots',
  paragraphs: (draft) => [
    `Every pilot must hold the certificates, ratings and medical qualification that the flight requires, be current in the Aircraft, and meet the insurer’s requirements.${asked.pilotMinimums(draft) && ` The pilot in command must also have at least the following: ${sentence(asked.pilotMinimums(draft))}`}`,
  ],
};

const maintenance: Clause = {
  id: 'maintenance',
  title: 'Maintenance and records',
  paragraphs: (draft) => [
    `As operator, Lessee will keep the Aircraft airworthy and have it maintained and inspected by certificated persons under ${regulations(draft)} and the Aircraft’s inspection program. Lessee will not fly it with an inspection or airworthiness directive overdue, and will tell Lessor promptly of any discrepancy.`,
    'Lessee pays for scheduled inspections, routine maintenance, and damage from misuse, foreign objects or exceeding a limit. Lessor pays for engine and propeller overhauls, life-limited parts, compliance with airworthiness directives and mandatory service bulletins, and defects that existed at delivery. Lessee will get Lessor’s approval of that work first. If that work grounds the Aircraft for more than 10 days in a row, Lessor will credit the Rent, and any charge for minimum hours, for the further days.',
    'Lessee will keep the airframe, engine and flight logs complete and accurate. They are Lessor’s property.',
  ],
};

const insurance: Clause = {
  id: 'insurance',
  title: 'Insurance',
  paragraphs: (draft) => [
    `At its own cost, Lessee will carry all-risk hull insurance, in flight and on the ground, for ${draft.money(agreedValue(draft))} (the “Agreed Value”), payable to Lessor and any lienholder. Lessee will also carry aircraft liability insurance, including passenger liability, of at least ${draft.money(liabilityLimit(draft))} for each occurrence, naming Lessor as an additional insured.`,
    'The policies must acknowledge this Lease, be primary, waive subrogation against Lessor, protect Lessor despite any breach by Lessee, and give Lessor 30 days’ notice of cancellation (10 for nonpayment). Lessee will deliver certificates before the first flight, and the Aircraft may not be operated while uninsured.',
  ],
};

export const FLIGHT_CLAUSES = [use, pilots, maintenance, insurance, riskOfLoss('Agreed Value')];

export const aircraftReturn = returnClause('Return of the Aircraft', () => [
  'The Aircraft must come back airworthy, apart from work that is Lessor’s to pay for, with the same engines and equipment or approved replacements, no inspection overdue, as much fuel as at delivery, and all logbooks and records up to date.',
]);
