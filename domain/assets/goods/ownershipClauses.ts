import { sentence, type Clause } from '../../clauses/clause';
import { inUnitedStates } from '../../drafting/localRules';
import * as asked from './questions';

export const delivery: Clause = {
  id: 'delivery',
  title: 'Delivery and acceptance',
  paragraphs(draft) {
    const { Lessor, Lessee, Asset, Lease, Rent } = draft;
    return [
      `${Lessor} will deliver the ${Asset} on the Start Date at ${sentence(asked.handoverPlace(draft))} The parties will inspect it and sign a delivery record, with photographs, of its condition, what comes with it and any meter readings. By signing that record ${Lessee} accepts the ${Asset}, except for faults that the record lists or that a reasonable inspection would not reveal.`,
      asked.knownDefects(draft) &&
        `${Lessor} discloses this existing damage, for which ${Lessee} is not responsible: ${sentence(asked.knownDefects(draft))}`,
      `If delivery is late, ${Lessor} will credit the ${Rent} for each day lost. If it is late by 10 days or a quarter of the Term, whichever is less, or if the ${Asset} is not as described, ${Lessee} may instead cancel this ${Lease} before accepting it and have back everything paid.`,
    ];
  },
};

const title: Clause = {
  id: 'title',
  title: 'Title, liens and taxes',
  paragraphs(draft) {
    const { Lessor, Lessee, Asset, Lease } = draft;
    const lien = asked.lienholder(draft);
    return [
      `Title to the ${Asset} remains with ${Lessor}, and ${Lessee} gets only the right to possess and use it, which ${Lessor} confirms having the authority to grant. ${lien ? `The ${Asset} is subject to a lien held by ${sentence(lien)} ${Lessor} confirms that the lienholder permits this ${Lease}, and will keep that debt current.` : `The ${Asset} is free of liens.`} While ${Lessee} is not in default, no one claiming through ${Lessor} will disturb that use.`,
      `${Lessee} will not sell or pledge the ${Asset}, and will promptly clear any lien that arises through ${Lessee}. ${Lessee} will pay the sales, use and rental taxes on this ${Lease}, and all fees and fines that arise from its use of the ${Asset}. ${Lessor} pays the taxes on its own income.`,
    ];
  },
};

const warranties: Clause = {
  id: 'warranties',
  title: 'Disclaimer of warranties',
  emphasis: 'bold',
  requiredBy: (draft) => inUnitedStates(draft) && 'UCC § 2A-214, for the disclaimer to hold',
  paragraphs(draft) {
    const { Lessor, Lessee, Asset, Lease } = draft;
    return [
      asked.warranty(draft) === 'working' &&
        `${Lessor} warrants that the ${Asset} will be in good working order for 30 days after delivery, and will repair at its own cost a fault in that time that ${Lessee} did not cause.`,
      `Except as this ${Lease} expressly states, ${Lessee} takes the ${Asset} “as is,” and ${Lessor} makes no warranty, express or implied, including any warranty of merchantability or of fitness for a particular purpose.`,
      `${Lessee} has the benefit of any manufacturer’s warranty during the Term.${asked.isPersonal(draft) ? ' This section does not take away a warranty or guarantee that consumer law says cannot be excluded.' : ''}`,
    ];
  },
};

const alterations: Clause = {
  id: 'alterations',
  title: 'Alterations and inspection',
  paragraphs: ({ Lessor, Lessee, Asset }) => [
    `${Lessee} will not alter the ${Asset}, or remove or cover its identifying marks, without ${Lessor}’s written consent. Replacement parts, and additions that cannot be removed without damage, become ${Lessor}’s. On two business days’ notice, ${Lessee} will say where the ${Asset} is and let ${Lessor} inspect it and its records at a reasonable time.`,
  ],
};

const indemnity: Clause = {
  id: 'indemnity',
  title: 'Indemnity',
  paragraphs: ({ Lessor, Lessee, Asset, Lease }) => [
    `${Lessee} will defend and indemnify ${Lessor} against claims by others that arise from the possession or use of the ${Asset} while ${Lessee} has it, except to the extent that they are caused by ${Lessor}’s negligence, misconduct or breach of this ${Lease}. ${Lessor} will do the same for ${Lessee} against claims that are so caused. Apart from those claims, neither party is liable to the other for lost profits or other indirect economic loss.`,
  ],
};

const assignment: Clause = {
  id: 'assignment',
  title: 'Assignment',
  paragraphs: ({ assetType, Lessor, Lessee, Asset, Lease }) => [
    `${Lessee} may not assign this ${Lease}, or ${assetType === 'boat' ? 'subcharter' : 'sublease'} or hire out the ${Asset}, without ${Lessor}’s written consent. ${Lessor} may transfer its interest on notice to ${Lessee}, subject to ${Lessee}’s rights under this ${Lease}.`,
  ],
};

export const OWNERSHIP_CLAUSES = [alterations, title, warranties, indemnity, assignment];
