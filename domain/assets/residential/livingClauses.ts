import { sentence, type Clause } from '../../clauses/clause';
import { paragraphsOf } from '../../document/document';
import type { Answers } from '../../drafting/answers';
import { inUnitedStates } from '../../drafting/localRules';
import { listOf, plural } from '../../values/text';
import * as asked from './questions';

export const includedUtilities = (answers: Answers) =>
  listOf(asked.utilitiesIncluded(answers).map((utility) => asked.UTILITIES[utility].toLowerCase()));

const utilities: Clause = {
  id: 'utilities',
  title: 'Utilities',
  paragraphs: (draft) => [
    `${includedUtilities(draft) ? `The Rent includes ${includedUtilities(draft)}, which Landlord will pay for. Tenant will arrange and pay for all other` : 'The Rent includes no utilities. Tenant will arrange and pay for all'} utilities and services to the Premises during the Term, except any that the law makes Landlord pay for. Landlord will not cut off a utility, except briefly for repairs or in an emergency.`,
    asked.sharedUtilities(draft) &&
      `Shared utility bills are divided as follows: ${sentence(asked.sharedUtilities(draft))} Landlord will bill Tenant’s share at cost, with no added fee, and will show the provider’s bill and the calculation on request.`,
  ],
};

const use: Clause = {
  id: 'use',
  title: 'Use and occupants',
  paragraphs: (draft) => [
    `Tenant will use the Premises only as a private residence. Those who may live there are Tenant, ${asked.occupants(draft) && `${asked.occupants(draft)}, `}children in Tenant’s care, and anyone else whom the law or Landlord’s written consent allows.${asked.guestNights(draft) ? ` A guest needs Landlord’s consent to stay more than ${plural(asked.guestNights(draft), 'night')} in a row.` : ''} Working from home is allowed if it is lawful and brings no regular customers or staff.`,
    'Tenant will obey the law, will not unreasonably disturb neighbors, and will keep nothing hazardous beyond ordinary household supplies. Tenant will see that household members and guests do the same.',
  ],
};

const pets: Clause = {
  id: 'pets',
  title: 'Pets and assistance animals',
  paragraphs(draft) {
    const consent = inUnitedStates(draft)
      ? 'Landlord’s written consent'
      : 'Landlord’s written consent, where the law lets Landlord require it; Landlord will not unreasonably refuse';
    return [
      asked.petsAllowed(draft)
        ? `Tenant may keep these pets: ${sentence(asked.pets(draft))} Any other pet needs ${consent}. Tenant will keep pets under control, licensed and vaccinated as the law requires, and will clean up after them.`
        : `No pet may be kept at the Premises without ${consent}.`,
      'A service or assistance animal that the law protects is not a pet. Landlord will allow it as a reasonable accommodation, with no pet rent, fee or deposit. Tenant is responsible for damage done by any animal that Tenant keeps.',
    ];
  },
};

const SMOKING = {
  banned: 'Smoking and vaping of any substance are not allowed anywhere on the property, indoors or out.',
  outdoors:
    'Smoking and vaping are not allowed indoors. They are allowed outdoors, away from doors and windows, where the law permits.',
  allowed:
    'Smoking and vaping are allowed within the Premises and outdoors where the law permits, but not in shared indoor areas.',
};

const smoking: Clause = {
  id: 'smoking',
  title: 'Smoking',
  paragraphs: (draft) => [
    `${SMOKING[asked.smoking(draft)]} Burns, stains and odors from smoke are not normal wear and tear.`,
  ],
};

const parking: Clause = {
  id: 'parking',
  title: 'Parking rules',
  when: (draft) => asked.parking(draft) !== '',
  paragraphs: (draft) => [
    `Tenant has this parking, at no charge beyond any shown in the Key terms: ${sentence(asked.parking(draft))} Vehicles must be registered and in working order, and must not block a fire lane or anyone else’s way or space. A vehicle that breaks these rules may be towed at its owner’s cost, after any notice that the law requires.`,
  ],
};

const sharedAreas: Clause = {
  id: 'shared-areas',
  title: 'Shared areas',
  when: asked.sharesBuilding,
  paragraphs: () => [
    'Tenant will keep halls, stairs, entrances and fire exits clear, will not prop open a door that is meant to lock, and will put trash and recycling only in the places provided. Grills and open flames may be used only where the fire code allows. Laundry rooms and other shared facilities may be closed for a reasonable time for cleaning or repair.',
  ],
};

const houseRules: Clause = {
  id: 'house-rules',
  title: 'House rules',
  when: (draft) => asked.houseRules(draft) !== '',
  paragraphs: (draft) => [
    'Tenant, household members and guests will follow these rules:',
    ...paragraphsOf(asked.houseRules(draft)).map((rule) => `• ${sentence(rule.replace(/^[-•*]\s+/, ''))}`),
    'Landlord may make reasonable changes to the rules on 30 days’ written notice, if they apply to all residents alike and do not substantially change what Tenant agreed to.',
  ],
};

export const LIVING_CLAUSES = [utilities, use, pets, smoking, parking, sharedAreas, houseRules];
