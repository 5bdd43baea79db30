import { present, row, sentence, type Clause } from '../../clauses/clause';
import { AFTER_BILLING } from '../../clauses/phrases';
import { inUnitedStates } from '../../drafting/localRules';
import { liabilityLimit, permittedUse } from '../../drafting/questions/rules';
import { returnClause, riskOfLoss } from '../goods/endingClauses';
import { isConsumerLease, isPersonal } from '../goods/questions';
import * as asked from './questions';

export const schedule: Clause = {
  id: 'asset',
  title: 'Equipment schedule',
  paragraphs: () => [
    'Lessor leases to Lessee the items listed below, with their attachments, manuals and replacement parts (the “Equipment”). The “Loss Value” of each is the parties’ reasonable estimate of what Lessor would lose if it were not returned.',
  ],
  rows: (draft) =>
    asked
      .items(draft)
      .map(({ description, serial, quantity, lossValue }, index) =>
        row(
          `Item ${index + 1}`,
          present([
            description,
            serial && `serial number ${serial}`,
            `quantity ${draft.count(quantity)}`,
            `Loss Value ${draft.money(lossValue)}${quantity > 1 ? ' each' : ''}`,
          ]).join('; '),
        ),
      ),
};

export const financeLease: Clause = {
  id: 'finance-lease',
  title: 'Finance lease',
  when: (draft) => asked.supplier(draft) !== '',
  emphasis: (draft) => (isPersonal(draft) ? 'plain' : 'bold'),
  paragraphs: (draft) => [
    `Lessee chose the Equipment and its supplier, ${sentence(asked.supplier(draft))} Lessor did not select, make or supply it, and is acquiring it only for this Lease, which the parties intend as a finance lease. Lessee is entitled to the supplier’s promises and warranties, and may ask the supplier for a full statement of them and of any limits on them.`,
    !isPersonal(draft) &&
      'Once Lessee accepts the Equipment, its duty to pay is absolute and unconditional. Lessee must pay without setoff or reduction even if the Equipment is defective or unsuitable, and will take any such claim to the supplier. Only a termination that this Lease expressly allows ends that duty.',
  ],
};

export const excessHours: Clause = {
  id: 'excess-hours',
  title: 'Excess hours',
  when: asked.isMetered,
  paragraphs: (draft) => [
    `The Rent includes ${draft.count(asked.includedHours(draft))} hours of use for each month or part of a month, counted from the Start Date and from an hour meter reading of ${draft.count(asked.startHours(draft))}. Lessee will report the reading at the end of each month and at return, and will pay ${draft.money(asked.overageRate(draft))} for each further hour, ${AFTER_BILLING}. When one reading covers several months, their included hours are added together; otherwise unused hours do not carry forward.`,
  ],
};

const use: Clause = {
  id: 'use',
  title: 'Location and permitted use',
  paragraphs: (draft) => [
    `Lessee will keep the Equipment at ${asked.site(draft) || `Lessee’s address in ${draft.section('notices')}`}, and will not base it elsewhere without Lessor’s written consent. It is leased mainly for ${isPersonal(draft) ? 'personal, family or household' : 'business'} purposes, and Lessee may use it only for ${sentence(permittedUse(draft) || 'the work for which it was designed')}`,
    `Lessee will use it lawfully, within its rated capacity and the manufacturer’s instructions, with every guard and safety device in place. Only trained operators who hold any required license may run it.${asked.operators(draft) && ` Each must also have the following: ${sentence(asked.operators(draft))}`}`,
  ],
};

const maintenance: Clause = {
  id: 'maintenance',
  title: 'Maintenance and repairs',
  paragraphs: (draft) => [
    'At its own cost, Lessee will maintain the Equipment on the manufacturer’s schedule, supply its fuel and consumables, replace parts that wear out, and keep service records. Lessee will stop using any item that becomes unsafe and tell Lessor at once.',
    asked.supplier(draft)
      ? 'Lessee will also make all other repairs that no warranty covers.'
      : 'Lessor will repair or replace an item that fails in normal use through no fault of Lessee, and will credit a fair share of the Rent for any time beyond 3 business days after notice that it is out of service.',
  ],
};

const insurance: Clause = {
  id: 'insurance',
  title: 'Insurance',
  paragraphs: (draft) => [
    `From delivery until return, including in transit, Lessee will insure the Equipment against all risks for its total Loss Value, naming Lessor as loss payee, and will carry liability insurance of at least ${draft.money(liabilityLimit(draft))} for each occurrence, naming Lessor as an additional insured. Lessee will deliver certificates before delivery and at each renewal.`,
  ],
};

const filing: Clause = {
  id: 'filing',
  title: 'True lease and public filing',
  when: (draft) => !isConsumerLease(draft),
  paragraphs: (draft) => [
    `The parties intend a true lease and not a sale. Lessor may ${inUnitedStates(draft) ? 'file a UCC-1 financing statement' : 'register its interest in any public register of personal property'} to give notice that it owns the Equipment, and will remove the filing when this Lease has been performed. If this Lease is nevertheless held to be a secured sale, Lessee grants Lessor a security interest in the Equipment and its proceeds, and in nothing else.`,
    asked.isAttached(draft) &&
      'The Equipment remains personal property however it is attached. Before installing it, Lessee will have the building’s owner and any mortgage holder agree in writing that Lessor may enter and remove it. Lessor may make a fixture filing.',
  ],
};

const loss = riskOfLoss(
  'Loss Value',
  'If only some items are lost, this applies to those items alone. This Lease continues for the rest, with the Rent reduced in proportion to Loss Value.',
);

export const WORKING_CLAUSES = [use, maintenance, insurance, loss, filing];

export const equipmentReturn = returnClause('Return of the Equipment', () => [
  'Lessee pays for removal, packing and freight, and will first erase its own data and remove any hazardous residue. Normal wear and tear does not include damage from overloading, collision, missed servicing or improper storage.',
]);
