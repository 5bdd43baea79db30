import { sentence, type Clause } from '../../clauses/clause';
import { AFTER_BILLING } from '../../clauses/phrases';
import { usesMiles } from '../../drafting/localRules';
import { plural } from '../../values/text';
import * as asked from './questions';

export const percentageRent: Clause = {
  id: 'percentage-rent',
  title: 'Percentage rent',
  when: asked.hasPercentageRent,
  paragraphs(draft) {
    const percent = `${draft.count(asked.salesPercent(draft))}%`;
    return [
      `In addition to Base Rent, Tenant will pay ${percent} of the amount by which Gross Sales in each Lease Year exceed the Breakpoint. A “Lease Year” is each period of 12 months counted from the Start Date.`,
      `${
        asked.breakpoint(draft)
          ? `The “Breakpoint” is ${draft.money(asked.breakpoint(draft))}.`
          : `The “Breakpoint” is the natural one: that Lease Year’s Base Rent divided by ${percent}. At the starting Base Rent it is ${draft.money(asked.naturalBreakpoint(draft))}, and it moves when the Base Rent does.`
      } It is prorated for a short Lease Year. Sales below it earn no credit.`,
      '“Gross Sales” means the full price of all goods and services sold at or from the Premises by Tenant or anyone operating there, however paid, including online and telephone orders that are taken or filled there. It leaves out sales taxes, refunds, tips paid to staff, gift cards until they are redeemed, transfers between Tenant’s stores, and sales of used fixtures.',
      `Tenant will report Gross Sales within 15 days after each month, and certify each Lease Year’s total within 60 days after it ends. Once the year’s Gross Sales pass the Breakpoint, Landlord will bill percentage rent on the excess, less what it has already billed for that year, and Tenant will pay each amount ${AFTER_BILLING}.`,
      'Tenant will keep its sales records for three years. Landlord may audit them once a year on 15 days’ notice and will keep them confidential. Any error will be paid or refunded, and Tenant will pay for an audit that finds Gross Sales understated by more than 3%. Tenant promises no level of sales, and the parties are not partners.',
    ];
  },
};

const operation: Clause = {
  id: 'operation',
  title: 'Operating the store',
  paragraphs(draft) {
    const name =
      asked.tradeName(draft) &&
      ` under the name ${asked.tradeName(draft)}, or another that Landlord reasonably approves`;
    return [
      `Tenant will run a clean, properly stocked and staffed store${name}. It will take deliveries and put out trash where Landlord reasonably directs, and will hold no auction or going-out-of-business sale without Landlord’s consent.`,
      asked.openingHours(draft) && `The store’s regular hours are ${sentence(asked.openingHours(draft))}`,
      asked.mustStayOpen(draft)
        ? `Tenant will open within 60 days after the Start Date and then operate continuously during ${asked.openingHours(draft) ? 'those hours' : 'the hours usual for its kind of business'}. It may close for public holidays, casualty, events beyond its control, and up to 15 days a year for inventory or remodeling.`
        : 'Tenant is not required to stay open, but closing relieves it of no other obligation.',
      asked.serves(draft).includes('food') &&
        'Tenant will hold all health permits, keep grease traps, hoods and fire suppression professionally serviced, control odors, and keep a pest control contract.',
      asked.serves(draft).includes('liquor') &&
        `Tenant may sell alcohol only while it holds the required license and carries liquor liability insurance on the terms of ${draft.section('insurance')}.`,
    ];
  },
};

const exclusives: Clause = {
  id: 'exclusives',
  title: 'Exclusives',
  paragraphs: (draft) => [
    asked.exclusive(draft)
      ? `While Tenant is open and not in default, Landlord will not lease other space at the Property to, or consent to its use by, a business whose main activity is this: ${sentence(asked.exclusive(draft))} Incidental sales, and uses that an existing lease already allows, are not a breach. If a breach lasts 90 days after Tenant’s notice, Tenant may terminate this Lease, in addition to its other remedies.`
      : 'Tenant has no exclusive right to any line of business at the Property.',
    asked.otherExclusives(draft)
      ? `Other tenants hold these exclusives, which Tenant will not infringe: ${sentence(asked.otherExclusives(draft))} Landlord confirms that neither they nor any other restriction forbids the use in ${draft.section('use')}.`
      : `Landlord confirms that no exclusive held by another tenant forbids the use in ${draft.section('use')}.`,
  ],
};

const coTenancy: Clause = {
  id: 'co-tenancy',
  title: 'Co-tenancy',
  when: (draft) => asked.anchor(draft) !== '',
  paragraphs: (draft) => [
    `If ${asked.anchor(draft)} stops operating at the Property for 180 days in a row, other than because of a casualty, and no comparable store has opened in its place, Tenant may terminate this Lease on 60 days’ notice given before one does.`,
  ],
};

const radius: Clause = {
  id: 'radius',
  title: 'Radius restriction',
  when: (draft) => asked.radius(draft) > 0,
  paragraphs: (draft) => [
    `During the Term, neither Tenant nor a business that it controls will open a similar store within ${plural(asked.radius(draft), usesMiles(draft) ? 'mile' : 'kilometer')} of the Property, measured in a straight line. A store that is already open when this Lease is signed is not affected.`,
  ],
};

const kickOut: Clause = {
  id: 'kick-out',
  title: 'Termination for low sales',
  when: (draft) => asked.kickOutSales(draft) > 0,
  paragraphs: (draft) => [
    `If Gross Sales in the third Lease Year are less than ${draft.money(asked.kickOutSales(draft))}, either party may terminate this Lease on 90 days’ notice, given within 60 days after that year’s total is certified. Tenant may do so only if it operated throughout that year.`,
  ],
};

export const STORE_CLAUSES = [operation, exclusives, coTenancy, radius, kickOut];
