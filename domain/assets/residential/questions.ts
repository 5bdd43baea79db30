import type { Answers } from '../../drafting/answers';
import { ask } from '../../drafting/ask';
import { amount, choice, choices, line, longText, number, year, yesNo } from '../../drafting/inputs';
import { inUnitedStates, localRules, placeAsksAbout } from '../../drafting/localRules';

const LEAD_PAINT_BANNED = 1978;
const USUAL_ENTRY_HOURS = 24;

export const isHouse = ({ assetType }: Answers) => assetType === 'home';

export const yearBuilt = ask('asset', 'yearBuilt', year, {
  label: 'Year built',
  hint: 'Before 1978, or left empty, the lease carries the federal lead paint disclosure.',
  when: inUnitedStates,
});

export const mayHaveLeadPaint = (answers: Answers) =>
  inUnitedStates(answers) && yearBuilt(answers) < LEAD_PAINT_BANNED;

export const knownLead = ask('asset', 'knownLead', line(400), {
  label: 'Lead paint or hazards that you know of',
  hint: 'Say where, and in what condition. Leave empty if you know of none.',
  when: mayHaveLeadPaint,
});

export const leadRecords = ask('asset', 'leadRecords', line(400), {
  label: 'Lead reports that you have',
  hint: 'List each by name and date. Leave empty if you have none.',
  when: mayHaveLeadPaint,
});

export const buildingUnits = ask('asset', 'buildingUnits', number(1, 5000), {
  label: 'Homes in the building',
  hint: 'All of them, whoever owns them. Some local rules depend on it.',
  required: true,
  initial: 1,
});

export const sharesBuilding = (answers: Answers) =>
  ['apartment', 'condo'].includes(answers.assetType) || buildingUnits(answers) > 1;

export const ownerOccupied = ask('asset', 'ownerOccupied', yesNo, {
  label: 'The landlord lives in the building',
  when: (answers) => sharesBuilding(answers) && answers.jurisdiction === 'US-NJ',
});

export const furnished = ask('asset', 'furnished', yesNo, { label: 'Furnished' });

export const appliances = ask('asset', 'appliances', line(400), {
  label: 'Appliances and furniture included',
  hint: 'Such as “range, refrigerator and washer”.',
});

export const parking = ask('asset', 'parking', line(), {
  label: 'Parking included',
  hint: 'Such as “space 12 in the rear lot”. Leave empty for none.',
});

export const features = ask(
  'asset',
  'features',
  choices(
    { pool: 'Pool or spa', well: 'Private well', septic: 'Septic system' },
    (feature, answers) => feature === 'pool' || isHouse(answers) || placeAsksAbout(answers, 'private_well'),
  ),
  { label: 'The property has' },
);

export const occupants = ask('parties', 'occupants', line(400), {
  label: 'Others who will live there',
  hint: 'People who won’t sign the lease.',
});

export const UTILITIES = {
  water: 'Water',
  sewer: 'Sewer',
  trash: 'Trash collection',
  electricity: 'Electricity',
  gas: 'Gas',
  heat: 'Heat',
  internet: 'Internet',
};

export const utilitiesIncluded = ask('rules', 'utilitiesIncluded', choices(UTILITIES), {
  label: 'Utilities included in the rent',
  hint: 'The tenant pays for the rest.',
});

export const sharedUtilities = ask('rules', 'sharedUtilities', line(400), {
  label: 'How shared utility bills are divided',
  hint: 'Only if you bill the tenant for a share: “water, equally among the four units”.',
  when: sharesBuilding,
  particular: true,
});

export const petsAllowed = ask('rules', 'petsAllowed', yesNo, {
  label: 'Pets allowed',
  hint: 'Assistance animals are not pets, and the lease says so.',
});

/** The same answer, asked early where it raises the limit on the deposit. */
const petsRaiseDeposit = ask('deposit', petsAllowed.key, yesNo, {
  label: 'Pets allowed',
  hint: 'This place allows a larger deposit when the tenant keeps a pet.',
  when: (answers) => localRules(answers)?.depositCap.exceptions?.some(({ when }) => when === 'pet') ?? false,
});

export const pets = ask('rules', 'pets', line(), {
  label: 'Which pets?',
  hint: 'Such as “one cat” or “one dog under 40 pounds”.',
  required: true,
  when: petsAllowed,
});

export const petRent = ask('rules', 'petRent', amount, {
  label: 'Pet rent',
  hint: 'Added to each rent payment.',
  when: (answers) => petsAllowed(answers) && inUnitedStates(answers),
});

export const smoking = ask(
  'rules',
  'smoking',
  choice({ banned: 'Not allowed', outdoors: 'Outdoors only', allowed: 'Allowed' }),
  {
    label: 'Smoking',
  },
);

export const groundsKeeper = ask(
  'rules',
  'groundsKeeper',
  choice({ tenant: 'Tenant', landlord: 'Landlord' }),
  {
    label: 'Who tends the yard and clears snow?',
    when: isHouse,
    initial: (answers) => (sharesBuilding(answers) ? 'landlord' : 'tenant'),
  },
);

export const rentersInsurance = ask('rules', 'rentersInsurance', yesNo, {
  label: 'Require renter’s insurance',
  when: inUnitedStates,
});

export const guestNights = ask('rules', 'guestNights', number(1, 90, 'nights'), {
  label: 'Longest stay for a guest',
  hint: 'Leave empty for no limit.',
  initial: 14,
  when: inUnitedStates,
});

export const entryHours = ask('rules', 'entryHours', number(1, 336, 'hours'), {
  label: 'Notice before you enter',
  required: true,
  initial: (answers) => Math.max(USUAL_ENTRY_HOURS, localRules(answers)?.entryNotice?.hours ?? 0),
});

export const houseRules = ask('rules', 'houseRules', longText(2000), {
  label: 'House rules',
  hint: 'Quiet hours, trash days, laundry: one rule to a line.',
});

export const DWELLING_QUESTIONS = [
  yearBuilt,
  knownLead,
  leadRecords,
  buildingUnits,
  ownerOccupied,
  furnished,
  appliances,
  parking,
  features,
  occupants,
  petsRaiseDeposit,
  utilitiesIncluded,
  sharedUtilities,
  petsAllowed,
  pets,
  petRent,
  smoking,
  groundsKeeper,
  rentersInsurance,
  guestNights,
  entryHours,
  houseRules,
];
