import { sentence, type Clause, type Draft } from '../../clauses/clause';
import { plural } from '../../values/text';
import * as asked from './questions';

export const areaInWords = (draft: Draft, area: number) => `${draft.count(area)} ${asked.areaUnit(draft)}`;

export const premises: Clause = {
  id: 'premises',
  title: 'Premises',
  paragraphs: (draft) => [
    `Landlord leases to Tenant the space known as ${draft.subject} (the “Premises”). The land and any buildings of which the Premises are part are the “Property.” Tenant may use the Property’s entrances, drives and other common areas together with others${asked.parkingSpaces(draft) ? `, and ${plural(asked.parkingSpaces(draft), 'unreserved parking space')}` : ''}.`,
    asked.rentableArea(draft) &&
      `The parties agree that the rentable area of the Premises is ${areaInWords(draft, asked.rentableArea(draft))}${asked.usableArea(draft) ? `, of which ${areaInWords(draft, asked.usableArea(draft))} is usable` : ''}. Each has had the chance to measure, and a later measurement will not change any amount due.`,
    'While Tenant is not in default, Tenant will have quiet enjoyment of the Premises, free from interference by Landlord or anyone claiming through Landlord.',
  ],
};

function work(draft: Draft) {
  const [who, allowance] = [asked.buildOut(draft), asked.allowance(draft)];
  if (who === 'none')
    return ['Otherwise Tenant takes the Premises as they are, and Landlord has promised no improvements.'];
  const described = `in a good and lawful manner, to plans that both parties have reasonably approved: ${sentence(asked.buildOutWork(draft))}`;
  if (who === 'landlord') {
    return [
      `Before the Start Date, Landlord will substantially complete this work, ${described}`,
      `Landlord will pay for the work${allowance ? ` up to ${draft.money(allowance)}, and Tenant will pay any excess that Tenant has approved in writing` : ''}. Landlord will finish punch-list items within 30 days after delivery and correct defects in the work that are reported within one year.`,
    ];
  }
  return [
    `Tenant will have licensed, insured contractors do this work, ${described}`,
    allowance
      ? `Landlord will repay Tenant’s cost of the work, up to ${draft.money(allowance)}, within 30 days after receiving paid invoices, final lien waivers and any required certificate of occupancy. Tenant may offset against Base Rent any part that is due and unpaid.`
      : 'Tenant will pay for the work.',
  ];
}

export const delivery: Clause = {
  id: 'delivery',
  title: (draft) => (asked.buildOut(draft) === 'none' ? 'Delivery' : 'Delivery and build-out'),
  paragraphs: (draft) => [
    'Landlord will deliver the Premises vacant and clean, with any systems that serve them in working order.',
    ...work(draft),
    asked.accessDate(draft) &&
      `From ${draft.date(asked.accessDate(draft))}, once it has shown proof of insurance, Tenant may enter to prepare the Premises. All of this Lease applies during that time, except that Base Rent and recurring charges begin on the Start Date.`,
    'If delivery is late for a reason that Tenant did not cause, Landlord will credit Base Rent and recurring charges for each day of delay. If it is more than 60 days late, Tenant may cancel by notice before delivery and have back everything paid.',
  ],
};

export const renewalOption: Clause = {
  id: 'renewal-option',
  title: 'Option to renew',
  when: (draft) => asked.optionYears(draft) > 0,
  paragraphs: (draft) => [
    `Despite ${draft.section('term')}, a Tenant that is not in default may renew this Lease once, for ${plural(asked.optionYears(draft), 'year')}, by written notice given at least 180 days before the end date (or, in a Term shorter than a year, before half of it has passed). Base Rent for the renewal will be the fair market rent for comparable space, and the other terms stay the same, with no new allowance or option.`,
    'If the parties have not agreed on that rent 30 days after the notice, an independent appraiser whom they choose together, or a court appoints, will pick whichever party’s figure is nearer to the market. They will share the appraiser’s fee equally.',
  ],
};
