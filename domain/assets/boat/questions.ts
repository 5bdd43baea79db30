import { ask } from '../../drafting/ask';
import { choice, code, line, number, yesNo } from '../../drafting/inputs';
import { usesFeet } from '../../drafting/localRules';

export const vesselName = ask('asset', 'vesselName', line(80), { label: 'Boat’s name' });
export const registration = ask('asset', 'registration', code, {
  label: 'Registration or official number',
  required: true,
});

export const length = ask(
  'asset',
  'length',
  number(1, 1000, (answers) => (usesFeet(answers) ? 'ft' : 'm'), 1),
  {
    label: 'Length overall',
    required: true,
  },
);

export const grossTons = ask('asset', 'grossTons', number(1, 20_000, 'tons'), {
  label: 'Gross tonnage',
  hint: 'If it has been measured.',
});
export const engines = ask('asset', 'engines', line(300), {
  label: 'Engines',
  hint: 'Make, power and serial numbers.',
});
export const inventory = ask('asset', 'inventory', line(800), { label: 'Tender and gear included' });

export const capacity = ask('asset', 'capacity', number(1, 500, 'people'), {
  label: 'Capacity plate',
  hint: 'Leave empty if it has none.',
});

export const crew = ask('rules', 'crew', choice({ charterer: 'The charterer', owner: 'The owner' }), {
  label: 'Who runs the boat, or picks and pays its crew?',
});

export const waters = ask('rules', 'waters', line(300), {
  label: 'Waters where it may go',
  hint: 'Stay within what the insurance covers.',
  required: true,
  particular: true,
});

export const payingPassengers = ask('rules', 'payingPassengers', yesNo, {
  label: 'It may carry paying passengers',
});

export const passengers = ask('rules', 'passengers', number(0, 500, 'people'), {
  label: 'Most passengers aboard',
  hint: 'Not counting one charterer, the captain and paid crew.',
  required: true,
  initial: (answers) => Math.min(6, (capacity(answers) || Infinity) - 1),
  check: (count, answers) =>
    capacity(answers) > 0 &&
    count >= capacity(answers) &&
    `With the charterer, that is more than the ${capacity(answers)} on the capacity plate.`,
});

export const experience = ask('rules', 'experience', line(300), {
  label: 'Experience that the captain needs',
  hint: 'You may set a standard, but not name the person.',
});

export const liveaboard = ask('rules', 'liveaboard', yesNo, { label: 'The charterer may live aboard' });

export const BOAT_QUESTIONS = [
  vesselName,
  registration,
  length,
  grossTons,
  engines,
  capacity,
  inventory,
  crew,
  waters,
  payingPassengers,
  passengers,
  experience,
  liveaboard,
];
