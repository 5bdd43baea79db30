import { lettered, sentence, type Clause } from '../../clauses/clause';
import type { Emphasis } from '../../document/document';
import { agentName, lessorAddress, lessorEmail } from '../../drafting/questions/parties';
import { placeRequires } from './disclosures';
import * as local from './localFacts';
import { knownLead, leadRecords, mayHaveLeadPaint, yearBuilt } from './questions';

export const LEAD_CITE = '42 U.S.C. § 4852d; 40 CFR 745.113(b)';

const leadPaint: Clause = {
  id: 'lead-paint',
  title: 'Lead-based paint disclosure',
  when: mayHaveLeadPaint,
  requiredBy: () => LEAD_CITE,
  paragraphs: (draft) => [
    `The Premises ${yearBuilt(draft) ? `were built in ${yearBuilt(draft)},` : 'may have been built'} before 1978. The federal Lead Warning Statement, set out in this Lease or attached to it, is part of this disclosure.`,
    knownLead(draft)
      ? `Landlord knows of this lead-based paint or these lead-based paint hazards in the housing: ${sentence(knownLead(draft))}`
      : 'Landlord has no knowledge of lead-based paint or lead-based paint hazards in the housing.',
    leadRecords(draft)
      ? `Landlord has given Tenant all available records and reports on them, namely: ${sentence(leadRecords(draft))}`
      : 'Landlord has no records or reports on lead-based paint or lead-based paint hazards in the housing.',
    'By signing, Tenant acknowledges having received this information and the pamphlet “Protect Your Family From Lead in Your Home” before becoming bound by this Lease.',
    agentName(draft) &&
      `${agentName(draft)}, as agent, has told Landlord of Landlord’s obligations under 42 U.S.C. § 4852d and is aware of the agent’s own duty to ensure that they are met.`,
    'Each person who signs certifies that, to the best of their knowledge, their statements in this section are true and accurate.',
  ],
};

const flood: Clause = {
  id: 'flood',
  title: 'Flood risk',
  when: (draft) =>
    placeRequires('flood')(draft) || local.isSo('flood_zone', draft) || local.isSo('flood_history', draft),
  emphasis: (draft) => (local.isSo('flood_history', draft) ? 'bold' : 'plain'),
  paragraphs: (draft) => [
    local.isSo('flood_zone', draft)
      ? 'The property lies in a 100-year floodplain or another special flood hazard area.'
      : 'Landlord does not know the property to be in a special flood hazard area, but it may still be at risk of flooding.',
    local.isSo('flood_history', draft) &&
      `The property has flooded before and may flood again: ${sentence(local.floodDetails(draft))}`,
    `Tenant can learn about flooding and other hazards at the property ${draft.jurisdiction === 'US-CA' ? 'from the Office of Emergency Services at myhazards.caloes.ca.gov' : 'from the local government and official flood maps'}. Landlord’s insurance does not cover the loss of Tenant’s belongings, and Tenant should consider buying renter’s insurance and flood insurance.`,
  ],
};

const knownConditions: Clause = {
  id: 'known-conditions',
  title: 'Known conditions',
  when: (draft) => local.knownConditions(draft).length > 0,
  paragraphs: (draft) => [
    'Landlord discloses, and Tenant acknowledges being told before signing, that:',
    ...lettered(local.knownConditions(draft)),
    `The details are as follows: ${sentence(local.conditionDetails(draft))}`,
  ],
};

const required = (
  id: string,
  title: string,
  paragraphs: Clause['paragraphs'],
  emphasis?: Emphasis,
): Clause => ({
  id,
  title,
  when: placeRequires(id),
  paragraphs,
  emphasis,
});

/** Statements that one place or a few require, in words that are left to the landlord. */
const LOCAL_STATEMENTS: Clause[] = [
  required('bed-bugs', 'Bed bugs', (draft) => [
    local.isSo('known_bed_bugs', draft)
      ? `Landlord knows of bed bugs, as ${draft.section('known-conditions')} describes.`
      : 'Landlord knows of no current bed bug infestation in the Premises or an adjoining unit.',
    'Bed bugs are flat, reddish-brown insects about the size of an apple seed. They hide in mattress seams, furniture and cracks, and travel in luggage and used furniture. Signs include itchy bites, dark spots on bedding and shed skins. Tenant will check used items before bringing them in, report any sign promptly in writing, and cooperate with inspection and treatment.',
  ]),
  required(
    'sprinklers',
    'Fire sprinklers',
    (draft) => [
      local.hasSprinklers(draft)
        ? `The Premises have a maintained and operative fire sprinkler system. It was last maintained and inspected on ${draft.date(local.sprinklersInspected(draft))}.`
        : 'The Premises do not have a maintained and operative fire sprinkler system.',
    ],
    'large',
  ),
  required(
    'occupancy-certificate',
    'Certificate of occupancy',
    (draft) => [
      local.lacksOccupancyCertificate(draft)
        ? 'The law requires a certificate of occupancy for the Premises, and no currently valid one exists.'
        : 'Any certificate of occupancy that the law requires for the Premises is currently valid.',
    ],
    'bold',
  ),
  required(
    'repair-remedies',
    'Tenant’s remedies if repairs are not made',
    () => [
      'If a condition materially affects the physical health or safety of an ordinary tenant, and Landlord does not make a diligent effort to repair it after proper notice from a Tenant whose Rent is paid, Tenant may terminate this Lease, have the condition repaired and deduct the cost from the Rent, or ask a court for a repair order, a rent reduction, a civil penalty, damages and costs, as Texas Property Code §§ 92.056, 92.0561 and 92.0563 provide.',
    ],
    'bold',
  ),
  required(
    'safe-housing',
    'Right to safe and healthy housing',
    (draft) => [
      'Every tenant is entitled to safe and healthy housing under Colorado’s warranty of habitability. A landlord is prohibited by law from retaliating in any manner against a tenant for reporting unsafe conditions, requesting repairs or seeking to enjoy that right.',
      `Report an uninhabitable condition in writing to ${lessorAddress(draft)}, or to ${lessorEmail(draft)}.`,
      `Para informar de una condición inhabitable, escriba a ${lessorAddress(draft)}, o a ${lessorEmail(draft)}.`,
    ],
    'large',
  ),
  required('source-of-income', 'Source of income', () => [
    'C.R.S. § 24-34-502(1) prohibits discrimination based on source of income and requires a landlord who is not exempt to accept any lawful, verifiable source of money paid to or for a person, including government or private assistance.',
  ]),
  required('excise-tax', 'General excise tax number', (draft) => [
    `So that Tenant can claim any renter’s tax credit, Landlord’s general excise tax number is ${sentence(local.exciseTaxNumber(draft))}`,
  ]),
  required('display-rights', 'Flags and religious or cultural displays', () => [
    'Tenant has the right to display the flag of the United States in the parts of the property that Tenant alone occupies, and to display religious or cultural items at the entry to the Premises, within the limits set by NRS chapter 118A.',
  ]),
  required('nuisance', 'Nuisances and code violations', () => [
    'Under NRS 202.470 it is a misdemeanor to commit or maintain a public nuisance, to willfully refuse a legal duty to remove one, or to let property be used for one knowingly. Tenant may report a nuisance to Landlord or to the local police or sheriff, and a building, safety or health code violation to the city or county code enforcement office or health district.',
  ]),
  required('tenant-act', 'Arizona Residential Landlord and Tenant Act', () => [
    'The Arizona Residential Landlord and Tenant Act is available free on the website of the Arizona Department of Housing.',
  ]),
  required(
    'rights-kept',
    'What Tenant can lose',
    () => [
      'If Tenant does not keep to this Lease, Tenant may lose any deposit, be sued for money and be evicted through the courts. Tenant does not give up the right to a notice to leave before an eviction case is filed.',
    ],
    'bold',
  ),
  {
    ...required(
      'renewal-notice',
      'Notice of automatic continuation',
      (draft) => [
        `This Lease continues automatically after its end date unless it is terminated, as ${draft.section('renewal')} provides.`,
      ],
      'bold',
    ),
    closing: true,
  },
];

export const DISCLOSURE_CLAUSES = [leadPaint, flood, knownConditions, ...LOCAL_STATEMENTS];
