import { present } from '../../clauses/clause';
import type { Answers } from '../../drafting/answers';
import { ask } from '../../drafting/ask';
import { amount, choice, line, worth, year, yesNo } from '../../drafting/inputs';
import { inUnitedStates } from '../../drafting/localRules';
import { lessorAddress } from '../../drafting/questions/parties';
import { liabilityLimit } from '../../drafting/questions/rules';
import { isFixedTerm, lastsOver } from '../../drafting/questions/term';
import { wordsOf } from '../family';

const isVehicle = ({ assetType }: Answers) => assetType === 'vehicle';

export const modelYear = ask('asset', 'modelYear', year, { label: 'Year', required: true });
export const makeAndModel = ask('asset', 'makeAndModel', line(120), {
  label: 'Make and model',
  required: true,
});

/** "2024 Honda Accord, VIN …" */
export const describedWith = (answers: Answers, ...details: string[]) =>
  present([`${modelYear(answers)} ${makeAndModel(answers)}`, ...details]).join(', ');

export const lienholder = ask('asset', 'lienholder', line(120), {
  label: 'Lender with a lien on it',
  hint: 'Leave empty if it is owned outright.',
});

export const knownDefects = ask('asset', 'knownDefects', line(500), {
  label: 'Existing damage or faults',
  hint: (answers) => `The ${wordsOf(answers).lessee} won’t be charged for these.`,
});

const purpose = ask(
  'parties',
  'purpose',
  choice({ personal: 'Personal or household', business: 'Business' }),
  {
    label: 'What is it mainly for?',
    initial: ({ assetType }) =>
      assetType === 'aircraft' || assetType === 'equipment' ? 'business' : 'personal',
    particular: false,
  },
);

export const isPersonal = (answers: Answers) => purpose(answers) === 'personal';

const regularLessor = ask('parties', 'regularLessor', yesNo, {
  label: (answers) =>
    `The ${wordsOf(answers).lessor} made or offered more than five consumer leases this year or last`,
  hint: 'If so, a term of over four months carries the federal consumer lease figures.',
  when: (answers) => inUnitedStates(answers) && isPersonal(answers),
  particular: false,
});

/** Regulation M also has a dollar ceiling. It changes yearly, so the figures are given whatever the amount. */
export const isConsumerLease = (answers: Answers) => regularLessor(answers) && lastsOver(4, answers);

const handover = ask('term', 'handover', line(300), {
  label: 'Place of delivery and return',
  hint: (answers) => `Left empty, it is the ${wordsOf(answers).lessor}’s address.`,
  when: ({ assetType }) => assetType !== 'boat' && assetType !== 'aircraft',
  particular: true,
});

export const homeBase = ask('asset', 'homeBase', line(), {
  label: ({ assetType }) => (assetType === 'boat' ? 'Home port or marina' : 'Home airport'),
  required: true,
  when: (answers) => !handover.applies(answers),
});

export const handoverPlace = (answers: Answers) =>
  homeBase(answers) || handover(answers) || lessorAddress(answers);

export const cancellable = ask('term', 'cancellable', yesNo, {
  label: (answers) => `The ${wordsOf(answers).lessee} may end it early`,
  initial: isVehicle,
  when: isFixedTerm,
});

export const cancellationFee = ask('fees', 'cancellationFee', amount, {
  label: 'Early termination charge',
  hint: 'Never more than the payments that remain.',
  when: cancellable,
});

export const buyout = ask('term', 'buyout', worth, {
  label: 'Price to buy it at the end',
  hint: 'Leave empty for no purchase option.',
  when: isFixedTerm,
  particular: true,
});

export const rentalTax = ask('fees', 'rentalTax', amount, {
  label: 'Sales or rental tax on each payment',
  hint: 'Most places tax leases of goods. This is billed with each payment.',
});

export const returnFee = ask('fees', 'returnFee', amount, {
  label: 'Disposition fee',
  hint: 'Due when the vehicle comes back at the end.',
  when: isVehicle,
});

export const officialFees = ask('fees', 'officialFees', worth, {
  label: 'Registration, title and license fees over the term',
  hint: 'Your best estimate, for the consumer lease figures.',
  when: isConsumerLease,
});

export const agreedValue = ask('rules', 'agreedValue', worth, {
  label: 'Agreed value',
  hint: 'What it is insured for, and what is owed if it is lost.',
  required: true,
  particular: true,
});

export const warranty = ask(
  'rules',
  'warranty',
  choice({ asIs: 'None: leased as is', working: 'In good working order for the first 30 days' }),
  { label: 'Warranty' },
);

export const GOODS_QUESTIONS = [
  knownDefects,
  lienholder,
  purpose,
  regularLessor,
  handover,
  cancellable,
  buyout,
  rentalTax,
  cancellationFee,
  returnFee,
  officialFees,
  liabilityLimit,
  warranty,
];
