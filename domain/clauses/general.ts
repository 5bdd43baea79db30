import { isDwelling, isGoods } from '../assets/family';
import {
  guarantors,
  lessorAddress,
  lessorEmail,
  lessorName,
  lessorPhone,
  tenants,
} from '../drafting/questions/parties';
import { specialTerms } from '../drafting/questions/special';
import { fullPlaceName } from '../places/place';
import { present, row, type Clause } from './clause';
import { guaranty } from './parties';

const contact = (...parts: string[]) => present(parts).join('; ');

const notices: Clause = {
  id: 'notices',
  title: 'Notices',
  paragraphs(draft) {
    const { Lessee, Lease } = draft;
    return [
      `A notice under this ${Lease} must be in writing and delivered by hand, by mail or by courier to the address below, or to a new address given by notice. It takes effect on delivery, or three days after mailing if that is sooner. Where the law sets a form, method or time for a notice, that must be followed.${isDwelling(draft) ? ' While Tenant is not living at the Premises, Landlord will also send each notice by e-mail.' : ''}`,
      `The parties may use e-mail or in-app messages for everyday matters such as repairs and scheduling, but not for a notice of default${isGoods(draft) ? ' or termination' : ', termination or eviction'}.${guarantors(draft).length ? ` Notice to Guarantor may be sent in care of ${Lessee}, with a copy by e-mail, until Guarantor gives an address.` : ''}`,
    ];
  },
  rows: (draft) => [
    row(lessorName(draft), contact(lessorAddress(draft), lessorEmail(draft), lessorPhone(draft))),
    ...tenants(draft).map(({ name, address, email, phone }) =>
      row(name, contact(address || `The ${draft.Asset}`, email, phone)),
    ),
    ...guarantors(draft).map(({ name, email, phone }) => row(name, contact(email, phone))),
  ],
};

const governingLaw: Clause = {
  id: 'governing-law',
  title: 'Governing law',
  paragraphs: ({ jurisdiction, assetType, Lessee, Lease }) => [
    `This ${Lease} is governed by ${assetType === 'boat' ? 'maritime law where that applies, and otherwise by ' : ''}the laws in force in ${fullPlaceName(jurisdiction).replace(/^(?=District|United|Netherlands|Philippines|Bahamas)/, 'the ')}. Nothing in it takes away a right or remedy that the law does not allow ${Lessee} to give up. If a term conflicts with such a law, including a local ordinance, the law controls and the rest of this ${Lease} stays in force.`,
  ],
};

const generalTerms: Clause = {
  id: 'general',
  title: 'General terms',
  paragraphs(draft) {
    const { Lease, rules } = draft;
    return [
      `This ${Lease}, with ${rules?.officialForm ? 'the Official Lease and ' : ''}the disclosures given with it, is the parties’ entire agreement. It can be changed only in a writing that both sign, or by a notice that it or the law allows.${specialTerms(draft) ? ' If a specially agreed term conflicts with a standard one, the special term controls, but not over the Key terms or wording that the law requires.' : ''}`,
      `A party that lets one breach pass may still enforce this ${Lease} afterward. It binds the parties’ successors and permitted assigns, and obligations that arose before it ended survive its end.${isDwelling(draft) ? '' : ' In a lawsuit over it, the prevailing party may recover reasonable attorney fees and costs, as far as the law allows.'}`,
      `The parties agree that this ${Lease} may be signed electronically and in counterparts, with the same effect as signing one paper in ink. Anyone who signs for a company or another person confirms having the authority to do so. Each party will receive a complete signed copy.`,
    ];
  },
};

export const GENERAL_CLAUSES = [guaranty, notices, governingLaw, generalTerms];
