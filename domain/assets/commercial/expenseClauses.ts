import { lettered, type Clause, type Draft } from '../../clauses/clause';
import * as asked from './questions';
import { areaInWords } from './spaceClauses';

export const tenantsShare = (draft: Draft) =>
  `${draft.count((asked.rentableArea(draft) * 100) / asked.buildingArea(draft))}%`;

function sharedExpenses(draft: Draft) {
  const [estimate, cap] = [asked.expenseEstimate(draft), asked.expenseCap(draft)];
  return [
    asked.expenses(draft) === 'nnn'
      ? 'This is a triple net lease. As additional rent, Tenant will pay Tenant’s Share of Operating Expenses for each calendar year, prorated for a part year.'
      : `This is a modified gross lease. As additional rent, Tenant will pay Tenant’s Share of the amount by which Operating Expenses for each calendar year exceed those for the base year, ${asked.baseYear(draft)}, prorated for a part year.`,
    `“Tenant’s Share” is ${tenantsShare(draft)}: the rentable area of the Premises divided by the Property’s total leasable area of ${areaInWords(draft, asked.buildingArea(draft))}, whether occupied or not.`,
    '“Operating Expenses” are the real estate taxes, insurance premiums and common area maintenance costs that Landlord reasonably incurs for the Property, including shared utilities, cleaning, landscaping, security, repairs and a market-rate management fee. They do not include:',
    ...lettered(
      [
        'capital improvements and replacements, including those of the roof and structure, except ones that a new law requires or that reduce expenses, spread evenly over their useful life',
        'loan payments, ground rent, depreciation or Landlord’s income taxes',
        'leasing commissions, or work, services or disputes that concern another tenant alone',
        'costs that an insurer or anyone else repays, or that result from Landlord’s negligence or breach',
      ],
      'or',
    ),
    `Costs that vary with occupancy are calculated, in every year alike, as if the Property were at least 95% occupied, but Landlord may never collect more than it spent.${cap ? ` Operating Expenses other than taxes, insurance, utilities and snow removal may not, for Tenant, rise by more than ${draft.count(cap)}% over the year before.` : ''}`,
    `With each payment of Base Rent, Tenant will pay Landlord’s reasonable estimate of that period’s part. ${estimate ? `The estimate starts at ${draft.money(estimate)}, and Landlord may revise it` : 'There is none at the start, and Landlord may set or revise one'} on 30 days’ notice. Within 120 days after each year, Landlord will deliver an itemized statement, and any shortfall or overpayment will be settled within 30 days after it.`,
    'Within 180 days after a statement, Tenant may audit the records behind it. Landlord will refund any overcharge and, if it exceeds 5%, the reasonable cost of the audit.',
  ];
}

export const operatingExpenses: Clause = {
  id: 'operating-expenses',
  title: 'Operating expenses',
  paragraphs: (draft) => [
    ...(asked.sharesExpenses(draft)
      ? sharedExpenses(draft)
      : [
          'This is a gross lease. Landlord pays the real estate taxes, property insurance, common area maintenance and other operating expenses of the Property, and Tenant pays no share of them.',
        ]),
    'Tenant pays the taxes on its own business and property, and any sales or similar tax charged on rent.',
  ],
};

export const services: Clause = {
  id: 'utilities',
  title: 'Utilities and services',
  paragraphs: (draft) => [
    asked.isOffice(draft)
      ? 'Landlord will provide water, electricity for ordinary office equipment, heating and cooling from 8 a.m. to 6 p.m. on business days, cleaning of the common areas, any elevator service, and access at all hours. Tenant will pay for its own telephone and data, for any utility that is separately metered to the Premises, and, with no markup, for after-hours heating and cooling.'
      : 'Tenant will arrange and pay for the utilities and trash removal that it uses at the Premises. Where a utility is not separately metered, Tenant will pay a fair share based on use, with no markup.',
    'Landlord is not liable for an interruption that it did not cause. If one within Landlord’s control leaves the Premises unusable for more than 3 business days in a row, all rent abates from then until service is restored.',
  ],
};
