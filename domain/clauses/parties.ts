import { isDwelling } from '../assets/family';
import {
  agentAddress,
  agentName,
  guarantors,
  lessorAddress,
  lessorName,
  tenants,
} from '../drafting/questions/parties';
import { sentence, type Clause } from './clause';
import { namesOf } from './phrases';

export const parties: Clause = {
  id: 'parties',
  title: 'Parties',
  paragraphs(draft) {
    const { Lessor, Lessee, Asset, Lease } = draft;
    const several = tenants(draft).length > 1;
    return [
      `This ${Lease} is between ${lessorName(draft)} (“${Lessor}”) and ${namesOf(tenants(draft))} (${several ? 'together, ' : ''}“${Lessee}”). It takes effect when the last party signs it. The Key terms above are part of it. Unless later changed as this ${Lease} allows, they control over any different amount or date given elsewhere for the same thing.`,
      several &&
        `Everyone who signs as ${Lessee} is jointly and severally liable: each can be held to all of ${Lessee}’s obligations, not only to a share.`,
      agentName(draft)
        ? `${Lessor}’s address is ${sentence(lessorAddress(draft))} ${agentName(draft)}, of ${agentAddress(draft)}, manages the ${Asset} as ${Lessor}’s agent and may collect payments and accept notices, demands and legal process for ${Lessor}.`
        : isDwelling(draft) &&
          `${Lessor} manages the ${Asset} and accepts notices, demands and legal process at ${sentence(lessorAddress(draft))}`,
    ];
  },
};

export const guaranty: Clause = {
  id: 'guaranty',
  title: 'Guaranty',
  when: (draft) => guarantors(draft).length > 0,
  paragraphs(draft) {
    const { Lessor, Lessee, Asset, Lease, Rent, terms } = draft;
    const several = guarantors(draft).length > 1;
    return [
      `So that ${Lessor} will enter into this ${Lease}, ${namesOf(guarantors(draft))} (${several ? 'jointly and severally, ' : ''}“Guarantor”) ${several ? 'guarantee' : 'guarantees'} that ${Lessee} will pay and perform everything it requires. ${Lessor} may claim from Guarantor without first suing ${Lessee}, after giving Guarantor written notice of the default and 10 days to cure it.`,
      `The guaranty covers obligations that arise ${terms.endDate ? `through ${draft.date(terms.endDate)} and in up to 12 further months in which ${Lessee} keeps the ${Asset}` : 'in the first 24 months of the Term'}. Extra time or leniency given to ${Lessee} does not release Guarantor. A later change that raises the ${Rent} or lengthens the Term binds Guarantor only if Guarantor agrees to it in writing. Guarantor gains no right to use the ${Asset}.`,
    ];
  },
};
