import { lettered, noticeOf, sentence, type Clause } from '../../clauses/clause';
import { inUnitedStates } from '../../drafting/localRules';
import { lessorPhone } from '../../drafting/questions/parties';
import {
  entryHours,
  features,
  furnished,
  groundsKeeper,
  isHouse,
  rentersInsurance,
  sharesBuilding,
} from './questions';

const condition: Clause = {
  id: 'condition',
  title: 'Condition at move-in',
  paragraphs: (draft) => [
    `Landlord will hand over the Premises clean, safe and fit to live in. Tenant may inspect them with Landlord before moving in, and the parties will sign a written record of their condition${furnished(draft) ? ' and furnishings' : ''}. Tenant may add defects to that record within 7 days after moving in, and will not be charged for anything it lists.`,
    draft.jurisdiction === 'US-WI' &&
      'In the same time, Tenant may ask in writing for a list of the damage charged to the previous tenant’s deposit.',
  ],
};

const landlordRepairs: Clause = {
  id: 'landlord-repairs',
  title: 'Maintenance and repairs by Landlord',
  paragraphs: (draft) => [
    'Landlord will keep the Premises fit to live in and, at Landlord’s cost, will:',
    ...lettered([
      'meet the building, housing and health codes that apply',
      'maintain the roof, structure, doors, windows and locks',
      'keep the plumbing, hot water, heating, electrical and any cooling systems, and the appliances that Landlord supplies, in safe working order',
      sharesBuilding(draft) &&
        (draft.assetType === 'condo'
          ? 'take reasonable steps to have the association maintain the common areas and whatever else it is responsible for'
          : 'keep the common areas clean and safe'),
      'deal with pests and mold that Tenant did not cause',
    ]),
    `Tenant will report needed repairs promptly, in writing where practical, and Landlord will make them within a reasonable time. The number for emergencies, at any hour, is ${sentence(lessorPhone(draft))}`,
  ],
};

const tenantCare: Clause = {
  id: 'tenant-care',
  title: 'Care by Tenant',
  paragraphs: () => [
    'Tenant will:',
    ...lettered([
      'keep the Premises reasonably clean and dispose of trash properly',
      'use fixtures, systems and appliances only as they are meant to be used',
      'heat and air the Premises enough to prevent frozen pipes and damp',
      'tell Landlord promptly of leaks, mold, pests or any other hazard',
      'pay the reasonable cost of repairing damage, beyond normal wear and tear, that Tenant, household members or guests cause deliberately or carelessly, or that their animals cause',
    ]),
  ],
};

const grounds: Clause = {
  id: 'grounds',
  title: 'Grounds and outdoor equipment',
  when: (draft) => isHouse(draft) || features(draft).length > 0,
  paragraphs: (draft) => [
    isHouse(draft) &&
      (groundsKeeper(draft) === 'tenant'
        ? 'As far as the law allows, Tenant will mow, water and weed the yard and clear snow and ice from the walks and driveway. Landlord remains responsible for trees, fences, gutters and drainage.'
        : 'Landlord will maintain the yard and clear snow and ice from the walks and driveway.'),
    features(draft).includes('pool') &&
      'The property has a pool or spa, with no lifeguard. Landlord will see that it is serviced and that its barriers meet the law. Tenant will keep gates and covers closed, supervise guests who cannot swim, and report a broken barrier at once.',
    features(draft).includes('well') &&
      'Water comes from a private well. Landlord will maintain it, test it as the law requires, and give Tenant the results.',
    features(draft).includes('septic') &&
      'The Premises use a septic system, which Landlord will maintain and pump. Tenant will keep grease, wipes and chemicals out of the drains, and vehicles off the drain field.',
  ],
};

const alarms: Clause = {
  id: 'alarms',
  title: 'Smoke and carbon monoxide alarms',
  paragraphs: () => [
    'Landlord provides smoke alarms, and carbon monoxide alarms where the law requires them, and will see that they work on the Start Date. Tenant will confirm that in the move-in record, test them monthly, replace batteries where the law leaves that to Tenant, and report a fault at once. No one may remove or disable an alarm.',
  ],
};

const keys: Clause = {
  id: 'keys',
  title: 'Keys and locks',
  paragraphs: () => [
    'Landlord will provide working locks on the outside doors, rekeyed since the last tenancy where the law requires it, and will give each Tenant a set of keys and any access devices by the Start Date. Tenant will report a lost key or broken lock promptly and pay the actual cost of replacing what Tenant loses. Tenant may change or add a lock only with Landlord’s consent or as the law allows, and will then give Landlord a key unless the law says otherwise.',
  ],
};

const alterations: Clause = {
  id: 'alterations',
  title: 'Alterations',
  paragraphs: () => [
    'Tenant will not paint, remodel or install fixtures without Landlord’s written consent, except as the law allows. Tenant may hang pictures with small nails. Landlord will permit reasonable modifications, and make reasonable accommodations, that a person with a disability needs.',
  ],
};

const entry: Clause = {
  id: 'entry',
  title: 'Entry by Landlord',
  paragraphs: (draft) => [
    `Landlord may enter the Premises at reasonable times to inspect, to make repairs, or to show them to buyers, lenders or future tenants, after giving Tenant at least ${noticeOf(entryHours(draft), 'hour')} written notice of the time and purpose${inUnitedStates(draft) ? '' : ', or any longer notice that the law sets for that purpose'}. In an emergency Landlord may enter at once and will tell Tenant promptly afterward. Tenant will not unreasonably refuse entry, and Landlord will not abuse the right.`,
    'Tenant will tell Landlord, no later than the first day, of any expected absence of more than 7 days.',
  ],
};

const insurance: Clause = {
  id: 'insurance',
  title: 'Insurance and liability',
  paragraphs: (draft) => [
    `Landlord’s insurance does not cover Tenant’s belongings. ${rentersInsurance(draft) ? 'Tenant will keep renter’s insurance, with personal liability coverage, throughout the Term and will show proof on request.' : 'Renter’s insurance is recommended but not required.'} Most renter’s policies leave out flood damage, for which separate coverage may be available.`,
    `Each party is responsible for injury and damage caused by its own negligence or misconduct. Nothing in this ${draft.Lease} excuses Landlord from a duty that the law imposes.`,
  ],
};

export const UPKEEP_CLAUSES = [
  condition,
  landlordRepairs,
  tenantCare,
  grounds,
  alarms,
  keys,
  alterations,
  entry,
  insurance,
];
