import { sentence, type Clause } from '../../clauses/clause';
import { inUnitedStates } from '../../drafting/localRules';
import { liabilityLimit, permittedUse } from '../../drafting/questions/rules';
import { headcount, hvacKeeper, sharesExpenses } from './questions';

export const use: Clause = {
  id: 'use',
  title: 'Permitted use',
  paragraphs: (draft) => [
    `Tenant may use the Premises only for ${sentence(permittedUse(draft))}${headcount(draft) ? ` The number of people who regularly work there may not exceed ${draft.count(headcount(draft))}.` : ''} Tenant has satisfied itself that zoning allows this use and will hold every license that it needs.`,
    'Tenant will not cause a nuisance, overload the Premises, or bring in hazardous materials other than ordinary supplies that are lawfully kept. Tenant will clean up any contamination that it causes and is not responsible for any other. Tenant will follow Landlord’s reasonable written rules for the Property, which Landlord will apply evenly.',
  ],
};

const compliance: Clause = {
  id: 'compliance',
  title: 'Laws and accessibility',
  paragraphs: (draft) => [
    `Each party will obey the laws that apply to it, including ${inUnitedStates(draft) ? 'the Americans with Disabilities Act and other ' : ''}accessibility laws. Landlord bears the cost for the structure, the common areas and the paths to the Premises, and for violations that existed at delivery. Tenant bears it for its own layout, alterations and particular use. This allocation binds only the parties and does not limit what either owes to the public.`,
  ],
};

const maintenance: Clause = {
  id: 'maintenance',
  title: 'Maintenance and repairs',
  paragraphs(draft) {
    const tenantKeepsHvac = hvacKeeper(draft) === 'tenant';
    return [
      `Landlord will maintain, repair and when necessary replace ${draft.assetType === 'other' ? 'any' : 'the'} roof, foundation, structure, exterior walls, common areas${tenantKeepsHvac ? '' : ', heating, ventilation and air conditioning (HVAC)'} and shared utility lines. It will begin promptly after notice of the need${sharesExpenses(draft) ? `, and may recover the cost only as ${draft.section('operating-expenses')} allows` : ''}.`,
      `Tenant will keep the rest of the Premises clean and in good repair${draft.assetType === 'retail' ? ', including the storefront, doors and plate glass' : ''}, except for normal wear and tear and casualty. Subject to the waiver in ${draft.section('insurance')}, Tenant will pay for damage to the Property that it or its employees or contractors cause.`,
      tenantKeepsHvac &&
        'Tenant will keep the heating, ventilation and air conditioning (HVAC) equipment that serves only the Premises under a service contract and pay for its routine repair. Landlord will replace, at its own cost, a properly maintained unit that is beyond economic repair.',
    ];
  },
};

const alterations: Clause = {
  id: 'alterations',
  title: 'Alterations and liens',
  paragraphs: () => [
    'Tenant needs Landlord’s written consent for any alteration that is more than cosmetic. Landlord will not unreasonably withhold it and will say, when giving it, whether the alteration must be removed at the end of the Term. Those that stay become Landlord’s when this Lease ends. Tenant’s trade fixtures and equipment remain Tenant’s. Tenant will have any lien arising from its work released or bonded within 20 days after learning of it.',
  ],
};

const signs: Clause = {
  id: 'signs',
  title: 'Signs',
  when: ({ assetType }) => assetType !== 'other',
  paragraphs: ({ assetType }) => [
    assetType === 'retail'
      ? 'At its own cost, Tenant may put up a storefront sign, professional window displays and, where there is room, a panel on any shared sign. Exterior signs must be lawful and have Landlord’s reasonable approval. Tenant will maintain them and remove them at the end of the Term. Landlord will not materially block access to the storefront or the view of it.'
      : 'Landlord will list Tenant in any building directory and at the entrance to the Premises, in the building’s standard style. Any other sign that can be seen from outside the Premises needs Landlord’s written consent.',
  ],
};

const entry: Clause = {
  id: 'entry',
  title: 'Entry by Landlord',
  paragraphs: () => [
    'On one business day’s notice, or at once in an emergency, Landlord may enter the Premises to inspect or repair them, to show them to buyers and lenders, and in the last six months of the Term to show them to future tenants. Landlord will follow Tenant’s reasonable security rules and disturb Tenant as little as it can.',
  ],
};

const insurance: Clause = {
  id: 'insurance',
  title: 'Insurance',
  paragraphs: (draft) => [
    `Tenant will carry general liability insurance of at least ${draft.money(liabilityLimit(draft))} for each occurrence, naming Landlord as an additional insured; property insurance on its own contents and improvements at replacement cost; and any workers’ compensation that the law requires. Tenant will deliver certificates before taking possession and at each renewal. Landlord will insure the Property’s buildings at replacement cost and carry its own liability insurance.`,
    'Each party waives its claims against the other, even for negligence, for property damage that its own insurance covers or that the insurance required here would have covered. Each will have its insurer waive subrogation to match.',
  ],
};

const indemnity: Clause = {
  id: 'indemnity',
  title: 'Indemnity',
  paragraphs: () => [
    'Tenant will defend and indemnify Landlord against claims by others that arise from Tenant’s use of the Premises, or from Tenant’s negligence or breach of this Lease. Landlord will do the same for Tenant against claims that arise in the common areas, or from Landlord’s negligence or breach. Neither must do so to the extent that the other’s negligence or misconduct caused the claim.',
  ],
};

export const OPERATING_CLAUSES = [compliance, maintenance, alterations, signs, entry, insurance, indemnity];
