import { lettered, type Clause } from '../../clauses/clause';
import { inUnitedStates } from '../../drafting/localRules';

const assignment: Clause = {
  id: 'assignment',
  title: 'Assignment and subletting',
  paragraphs: () => [
    'Tenant will not assign the tenancy, sublet the Premises or offer them for short stays without Landlord’s written consent. Landlord will not unreasonably refuse a qualified replacement tenant. Tenant stays responsible unless Landlord or the law releases Tenant.',
  ],
};

const sale: Clause = {
  id: 'sale',
  title: 'Sale or financing',
  paragraphs: ({ Lease }) => [
    `A sale of the Premises does not itself end this ${Lease}. The buyer takes Landlord’s place under it, and Landlord will promptly give Tenant the buyer’s name and address in writing. Until then, Tenant may go on paying Landlord. Within 10 days after a request, Tenant will confirm the terms of the tenancy in writing to a buyer or lender. Tenant keeps every protection that the law gives tenants in a foreclosure.`,
  ],
};

const fairTreatment: Clause = {
  id: 'fair-treatment',
  title: 'Fair housing and privacy',
  paragraphs: () => [
    'Landlord will not discriminate against or harass Tenant, household members or guests because of race, color, religion, sex, national origin, family status, disability or any other ground that the law protects. Landlord will keep Tenant’s personal information secure, and will use or share it only to manage the tenancy, with Tenant’s consent, or as the law requires.',
  ],
};

const casualty: Clause = {
  id: 'casualty',
  title: 'Fire and other casualty',
  paragraphs: () => [
    'If fire, flood or another casualty that Tenant did not cause makes part of the Premises unusable, the Rent is reduced in proportion until it is repaired. If the Premises are destroyed, are taken by a public authority, or cannot be lived in, Tenant may move out and terminate the tenancy by written notice. Landlord may terminate it, as the law allows, if they cannot reasonably be repaired within 60 days. Whoever terminates, Landlord will refund Rent paid for any time after Tenant had to leave.',
  ],
};

const leavingEarly: Clause = {
  id: 'leaving-early',
  title: 'Early termination',
  paragraphs: (draft) => [
    `If Tenant moves out ${draft.terms.endDate ? 'before the end date' : 'without giving notice'} and has no legal right to do so, Tenant owes Rent as it falls due until the tenancy could have been ended or a new tenant’s lease begins, whichever is first. Landlord will make reasonable efforts to find a new tenant.`,
    inUnitedStates(draft) &&
      'A Tenant who enters military service, or receives orders for a permanent change of station or a deployment of 90 days or more, may terminate without penalty by giving written notice and a copy of the orders, as the Servicemembers Civil Relief Act (50 U.S.C. § 3955) provides. Landlord will refund Rent paid for any later time within 30 days after the termination takes effect.',
    'Tenant also keeps every other legal right to leave early, including any given to victims of domestic violence, sexual assault or stalking.',
  ],
};

const tenantDefault: Clause = {
  id: 'default',
  title: 'Default and remedies',
  paragraphs: ({ Lease }) => [
    `Tenant is in default if Tenant fails to pay Rent when due or materially breaks another term of this ${Lease}. Landlord will then give the written notice, and the time to pay or cure, that the law requires. If the default is not cured, Landlord may terminate the tenancy as the law allows, recover possession through legal proceedings, and claim unpaid Rent and actual damages.`,
    `Landlord will never lock Tenant out, shut off utilities or take Tenant’s belongings to force Tenant to leave. Landlord will not penalize Tenant for calling emergency services, reporting a violation or using a legal right. If Landlord breaks this ${Lease}, Tenant has every remedy that the law provides.`,
  ],
};

const movingOut: Clause = {
  id: 'moving-out',
  title: 'Moving out',
  paragraphs: (draft) => [
    'By the last day of the tenancy, Tenant will:',
    ...lettered([
      'remove all belongings and trash',
      `return the Premises as clean as they were, and in the condition recorded under ${draft.section('condition')}, except for normal wear and tear and damage for which Tenant is not responsible`,
      'hand back all keys and access devices',
    ]),
    'Tenant may ask for an inspection before moving out and may attend the final one; Landlord will give notice of its time. Belongings left behind will be handled as the law requires. A Tenant who holds over without the right to stay owes Rent for each day, at the daily rate, and any damages that the law allows.',
  ],
};

export const ENDING_CLAUSES = [
  assignment,
  sale,
  casualty,
  leavingEarly,
  tenantDefault,
  movingOut,
  fairTreatment,
];
