import { lettered, row, sentence, type Clause } from '../../clauses/clause';
import { usesFeet } from '../../drafting/localRules';
import { liabilityLimit } from '../../drafting/questions/rules';
import { plural } from '../../values/text';
import { returnClause, riskOfLoss } from '../goods/endingClauses';
import { agreedValue, homeBase } from '../goods/questions';
import * as asked from './questions';

export const theVessel: Clause = {
  id: 'asset',
  title: 'The Vessel',
  paragraphs: ({ subject }) => [
    `Owner lets and Charterer hires the ${subject}, with its engines, gear and equipment (the “Vessel”). Owner will deliver it seaworthy, with full tanks, current papers and all the safety equipment that the law requires. The Vessel will be surveyed and its inventory taken at delivery and again at redelivery, with any surveyor’s fee shared equally.`,
  ],
  rows: (draft) => [
    row('Registration or official number', asked.registration(draft)),
    row('Length overall', `${draft.count(asked.length(draft))} ${usesFeet(draft) ? 'feet' : 'meters'}`),
    row('Gross tonnage', asked.grossTons(draft) && draft.count(asked.grossTons(draft))),
    row('Engines', asked.engines(draft)),
    row('Home port', homeBase(draft)),
    row('Tender and gear', asked.inventory(draft)),
  ],
};

export const demise: Clause = {
  id: 'bareboat',
  title: 'Bareboat charter',
  paragraphs: (draft) => [
    'This is a bareboat, or demise, charter. From delivery until redelivery Owner gives up, and Charterer takes, full possession, command and navigation of the Vessel. Charterer:',
    ...lettered([
      'operates the Vessel personally, or chooses and pays its captain and crew and may dismiss them',
      'provides all fuel, food and stores',
      'pays all port, pilotage and mooring charges',
      `insures the Vessel as ${draft.section('insurance')} requires`,
    ]),
    `Owner does not provide or name any crew, and neither Owner nor Owner’s representative will be aboard while the Vessel is in use. Whoever is in command must be competent and hold any license or boating safety certificate that the law requires${asked.experience(draft) ? `, and must meet this standard: ${sentence(asked.experience(draft))}` : '.'}`,
  ],
};

const navigation: Clause = {
  id: 'navigation',
  title: 'Navigation limits',
  paragraphs: (draft) => [
    `The permitted waters are as follows: ${sentence(asked.waters(draft))} The Vessel must stay within them and within any narrower limits in its insurance. It may leave them only with Owner’s written consent, or to save life or reach shelter.`,
  ],
};

const use: Clause = {
  id: 'use',
  title: 'Passengers and permitted use',
  paragraphs: (draft) => [
    `The Vessel may have no ${asked.passengers(draft) ? `more than ${plural(asked.passengers(draft), 'passenger')}` : 'passengers'} aboard, whether under way, at anchor or at the dock. One individual Charterer or representative of Charterer, the captain and paid crew are not counted. ${asked.capacity(draft) ? `Counting everyone, there may never be more than the ${asked.capacity(draft)} on its capacity plate.` : 'Any lower legal limit also applies.'}`,
    asked.payingPassengers(draft)
      ? 'Charterer may carry passengers for hire only under a properly licensed captain, with every permit that the law requires and with insurance that covers it. The Vessel may carry no cargo.'
      : 'Charterer will use the Vessel only for pleasure, and will carry no cargo and no passenger who pays or must contribute to be aboard.',
    `Charterer will obey navigation, customs and fishing laws, will not race the Vessel or allow illegal drugs aboard, and will let no one operate it while impaired. ${asked.liveaboard(draft) ? 'Charterer may live aboard where the marina, the law and the insurance allow it.' : 'No one may use it as a residence.'}`,
  ],
};

const maintenance: Clause = {
  id: 'maintenance',
  title: 'Maintenance and breakdown',
  paragraphs: () => [
    'Charterer will maintain the Vessel as a careful owner would, checking bilges, fluids, batteries and lines, having routine service done when it is due, and keeping a log. Except in an emergency, other repairs need Owner’s approval.',
    'Owner pays to repair hidden defects, and failures of the hull, rig or machinery that come from age or normal use. If one puts the Vessel out of service for more than 48 hours, Owner will credit the Hire for all the time lost.',
  ],
};

const seamanship: Clause = {
  id: 'storms',
  title: 'Mooring and storms',
  paragraphs: () => [
    'Charterer will keep the Vessel at a safe berth or anchorage and follow the marine forecast. The parties will agree on a storm plan at delivery. When a gale, tropical storm or hurricane watch covers the area, Charterer will stay in or make for port, tell Owner, and secure, move or haul the Vessel as that plan and the insurer require.',
  ],
};

const pollutionAndSalvage: Clause = {
  id: 'pollution',
  title: 'Pollution, salvage and maritime liens',
  paragraphs: () => [
    'Charterer will not unlawfully discharge oil, fuel, sewage or garbage. Charterer will report a spill at once, and will pay for cleanup and penalties unless a defect that existed at delivery caused it.',
    'Unless life or the Vessel is in immediate danger, Charterer will consult Owner before accepting salvage and agree on a price before taking a tow. Salvage and towage of the Vessel are for Charterer’s account, unless a failure for which Owner is responsible made them necessary. Salvage that the Vessel earns is shared equally after costs.',
    'Neither Charterer nor the captain may create a maritime lien on the Vessel, other than for crew’s wages or salvage. Charterer will tell suppliers so, keep a copy of this Charter aboard, and promptly free the Vessel from any arrest that arises through Charterer.',
  ],
};

const insurance: Clause = {
  id: 'insurance',
  title: 'Insurance',
  paragraphs: (draft) => [
    `At its own cost, Charterer will carry hull and machinery insurance for ${draft.money(agreedValue(draft))} (the “Agreed Value”), payable to Owner, and protection and indemnity insurance of at least ${draft.money(liabilityLimit(draft))} for each occurrence, covering passengers, any crew, pollution and wreck removal. The policies must insure both parties and expressly allow bareboat charter in the permitted waters. Charterer will show proof before delivery, and the Vessel may not leave its berth while uninsured.`,
  ],
};

export const VOYAGE_CLAUSES = [
  navigation,
  use,
  maintenance,
  seamanship,
  pollutionAndSalvage,
  insurance,
  riskOfLoss('Agreed Value'),
];

export const redelivery = returnClause('Redelivery', () => [
  'The Vessel must come back with full fuel tanks, empty holding tanks, its papers, log and inventory aboard, and no unpaid bills. Charterer will disclose any grounding or collision, and will pay for a haul-out to inspect the hull after one.',
]);
