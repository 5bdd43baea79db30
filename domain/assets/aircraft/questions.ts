import type { Answers } from '../../drafting/answers';
import { ask } from '../../drafting/ask';
import { amount, choice, code, date, line, number, yesNo } from '../../drafting/inputs';
import { inUnitedStates } from '../../drafting/localRules';
import { identifier } from '../../drafting/questions/asset';
import { endDate, startDate } from '../../drafting/questions/term';
import { checkIdentifier, isUsRegistration } from '../identifiers';

const LARGE_AIRCRAFT_POUNDS = 12_500;

/** A mistyped mark in the United States counts, so that a typo cannot drop the federal clauses. */
export const isUsRegistered = (answers: Answers) =>
  isUsRegistration(identifier(answers)) ||
  (inUnitedStates(answers) &&
    !/^[A-Z\d]{1,2}-[A-Z\d]{3,4}$/.test(checkIdentifier('aircraft', identifier(answers)).value));

export const serial = ask('asset', 'airframeSerial', code, {
  label: 'Airframe serial number',
  required: true,
});
export const engines = ask('asset', 'engines', line(300), {
  label: 'Engines',
  hint: 'Make, model and serial numbers.',
});
export const propellers = ask('asset', 'propellers', line(300), {
  label: 'Propellers',
  hint: 'Make, model and serial numbers, if it has any.',
});

export const takeoffWeight = ask('asset', 'takeoffWeight', number(100, 1_500_000, 'lb'), {
  label: 'Maximum certificated takeoff weight',
  hint: 'Above 12,500 lb, a US aircraft’s lease needs the truth-in-leasing clause.',
  required: true,
});

export const needsTruthInLeasing = (answers: Answers) =>
  isUsRegistered(answers) && takeoffWeight(answers) > LARGE_AIRCRAFT_POUNDS;

export const MAINTENANCE_RULES = {
  part91: 'Part 91',
  part135: 'Part 135',
  part125: 'Part 125',
  part121: 'Part 121',
};

export const maintainedUnder = ask('asset', 'maintainedUnder', choice(MAINTENANCE_RULES), {
  label: 'Maintained and inspected for the past 12 months under',
  when: needsTruthInLeasing,
});

export const METERS = { hobbs: 'Hobbs meter', tach: 'Tachometer', log: 'Flight log, takeoff to landing' };

export const meter = ask('asset', 'hourMeter', choice(METERS), { label: 'Hours are measured by' });

export const crew = ask('parties', 'crew', choice({ lessee: 'The lessee', lessor: 'The lessor' }), {
  label: 'Who supplies the pilots?',
  hint: 'Choose the lessor if it provides, names or arranges even one crewmember.',
});

export const isCitizen = ask('parties', 'isCitizen', yesNo, {
  label: 'The lessee is a US citizen or US-controlled company',
  hint: 'This decides who must notify the FAA.',
  initial: true,
  when: needsTruthInLeasing,
});

export const isCarrier = ask('parties', 'isCarrier', yesNo, {
  label: 'The lessee will fly it under its own operating certificate',
  hint: 'As a charter operator, airline or flight school does.',
});

export const firstFlight = ask('term', 'firstFlight', date, {
  label: 'First flight',
  hint: 'Left empty, it is the start date. The FAA needs 48 hours’ notice of it.',
  particular: true,
  when: needsTruthInLeasing,
  check: (day, answers) =>
    day !== '' &&
    (day < startDate(answers) || day > (endDate(answers) || day)) &&
    'Choose a date within the term.',
});

export const hourlyRent = ask('rent', 'hourlyRate', amount, {
  label: 'Hourly rent',
  hint: 'On top of the fixed rent, without fuel.',
});

export const minimumHours = ask('rent', 'minimumHours', number(0, 700, 'hours', 1), {
  label: 'Minimum hours a month',
  when: (answers) => hourlyRent(answers) > 0,
});

export const reserve = ask('rent', 'reserveRate', amount, {
  label: 'Engine reserve per hour',
  hint: 'Toward overhauls.',
});

export const isHourly = (answers: Answers) => hourlyRent(answers) + reserve(answers) > 0;

export const startHours = ask('rent', 'startHours', number(0, 200_000, 'hours', 1), {
  label: 'Hours at the start',
  required: true,
  particular: true,
  when: isHourly,
});

export const pilotMinimums = ask('rules', 'pilotMinimums', line(300), {
  label: 'Pilot minimums',
  hint: 'Beyond what the law and the insurer require, such as “1,500 hours, 100 in type”.',
});

export const area = ask('rules', 'operatingArea', line(300), {
  label: 'Where it may fly',
  hint: 'Left empty, it is wherever the insurance covers.',
});

export const AIRCRAFT_QUESTIONS = [
  serial,
  engines,
  propellers,
  takeoffWeight,
  maintainedUnder,
  meter,
  crew,
  isCitizen,
  isCarrier,
  firstFlight,
  hourlyRent,
  minimumHours,
  reserve,
  startHours,
  pilotMinimums,
  area,
];
