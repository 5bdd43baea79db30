import { FAMILIES, type AssetType } from '../assets/assetType';
import { ASSET_WORDS } from '../assets/words';
import { capitalized } from '../values/text';

type Suggestion = [heading: string, text: string];

/** Unlike the library's clauses, these have no figure or cross-reference, so they fit a lease from anywhere. */
function suggestionsFor(assetType: AssetType): Record<string, Suggestion> {
  const { lessor, lessee, lease, rent, asset: noun } = ASSET_WORDS[assetType];
  const [Lessor, Lessee] = [capitalized(lessor), capitalized(lessee)];
  const [isHome, isGoods] = [FAMILIES[assetType] === 'residential', FAMILIES[assetType] === 'goods'];
  const asset = `the ${isGoods ? noun : 'premises'}`;
  return {
    parties: [
      'Parties',
      `This ${lease} binds everyone who signs it as ${Lessor} or ${Lessee}, under the full legal name printed with the signature. Those who sign as ${Lessee} are jointly and severally liable.`,
    ],
    asset_description: [
      'What is leased',
      `Before delivery, the parties will sign a record that identifies ${asset} by ${isGoods ? 'make, model and serial or registration number' : 'full address and unit'} and lists everything included. That record is part of this ${lease}.`,
    ],
    term: [
      'Term',
      `Unless the parties agree on other dates in writing, the term of this ${lease} begins when ${Lessee} receives ${asset} and runs from month to month until it is lawfully terminated.`,
    ],
    rent: [
      capitalized(rent),
      `${Lessee} will pay the ${rent} that the parties have agreed in writing, in advance, on the first day of each period. For part of a period it is prorated by the day.`,
    ],
    security_deposit: [
      'Security deposit',
      `${Lessor} holds any security deposit as security and not as ${rent}. After the return of ${asset}, ${Lessor} will refund it within the time that the law allows, less unpaid amounts and the reasonable cost of repairing damage beyond normal wear and tear, with an itemized statement.`,
    ],
    late_fee: [
      'Late payment',
      `A payment is late if ${Lessor} has not received it by its due date. A late fee is owed only if the parties have agreed on it in writing, only once for each payment, and only after any grace period and within any limit that the law sets.`,
    ],
    use: [
      'Permitted use',
      `${Lessee} will use ${asset} only ${isHome ? 'as a private residence' : 'for the purpose that the parties have agreed'}, carefully and lawfully, and will not cause a nuisance or do anything that voids the insurance.`,
    ],
    maintenance: [
      'Maintenance and repairs',
      isGoods
        ? `${Lessee} will maintain ${asset} on the manufacturer’s schedule, keep the records and report faults promptly. ${Lessor} will repair failures that occur in normal use through no fault of ${Lessee}.`
        : `${Lessor} will maintain the roof, structure and building systems${isHome ? ' and keep the premises fit to live in' : ''}. ${Lessee} will keep the premises clean, report needed repairs promptly, and pay for damage beyond normal wear and tear that ${Lessee} causes.`,
    ],
    utilities: [
      'Utilities',
      `${Lessee} will arrange and pay for utilities that are separately metered to ${asset}. ${Lessor} will pay for the rest, and will not cut off a utility except briefly for repairs.`,
    ],
    pets: [
      'Pets',
      `No pet may be kept without ${Lessor}’s written consent, where the law lets ${Lessor} require it. A service or assistance animal that the law protects is not a pet and carries no fee or deposit.`,
    ],
    entry: [
      isGoods ? 'Inspection' : 'Entry',
      `${Lessor} may ${isGoods ? 'inspect' : 'enter to inspect, repair or show'} ${asset} at reasonable times, after reasonable written notice that is no shorter than the law requires. No notice is needed in an emergency.`,
    ],
    alterations: [
      'Alterations',
      `${Lessee} will make no alterations to ${asset} without ${Lessor}’s written consent. In giving it, ${Lessor} will say whether the alteration must be removed when this ${lease} ends.`,
    ],
    assignment: [
      'Assignment and subletting',
      `${Lessee} may not assign this ${lease} or sublet ${asset} without ${Lessor}’s written consent, which will not be unreasonably withheld. No transfer releases ${Lessee} unless ${Lessor} agrees in writing.`,
    ],
    insurance: [
      'Insurance',
      isHome
        ? `${Lessor} insures the building but not ${Lessee}’s belongings. ${Lessee} is advised to carry renter’s insurance with personal liability coverage.`
        : `${Lessee} will carry liability insurance in amounts usual for this use, naming ${Lessor} as an additional insured, and will insure ${isGoods ? `${asset} for its full value, payable to ${Lessor}` : 'its own property'}. ${Lessee} will show proof before delivery and at each renewal.`,
    ],
    indemnity: [
      'Indemnity',
      `Each party will defend and indemnify the other against claims by third parties, to the extent that they arise from its own negligence, misconduct or breach of this ${lease}.`,
    ],
    casualty: [
      'Damage or destruction',
      isGoods
        ? `${Lessee} bears the risk of loss of or damage to ${asset} from delivery until return. After a total loss, this ${lease} ends and ${Lessee} will pay its fair market value just before the loss, less the insurance proceeds that ${Lessor} receives.`
        : `If fire or another casualty that ${Lessee} did not cause damages the premises, rent abates to the extent that they cannot be used. If they are destroyed or cannot be repaired in a reasonable time, either party may terminate this lease by written notice, as the law allows.`,
    ],
    default: [
      'Default and remedies',
      `A party is in default if it fails to cure a material breach within a reasonable time after written notice, and no less time than the law requires. The other may then terminate this ${lease} as the law allows and recover its actual damages, which it will take reasonable steps to limit.`,
    ],
    termination: [
      'Termination',
      `A fixed term may be terminated early only by written agreement, for an uncured default, or under a right that the law gives. Either party may terminate a periodic ${lease} by written notice of one full period, with any longer notice or ground that the law requires.`,
    ],
    renewal_or_holdover: [
      'Renewal and holdover',
      `If ${Lessee} keeps ${asset} after the term with ${Lessor}’s consent, this ${lease} continues from month to month on the same terms. For holding over without consent, ${Lessee} owes ${rent} at the daily rate and any damages that the law allows.`,
    ],
    return_condition: [
      'Condition on return',
      `When this ${lease} ends, ${Lessee} will return ${asset} clean and in the same condition as at delivery, except for normal wear and tear. The parties will inspect together at both times and sign a record.`,
    ],
    notices: [
      'Notices',
      `A notice under this ${lease} must be in writing and delivered by hand, mail or courier to the address that the other party last gave in writing. Where the law sets a form or method for a notice, that must be followed.`,
    ],
    governing_law: [
      'Governing law',
      `This ${lease} is governed by the laws of the place where ${isGoods ? `${asset} is delivered` : 'the premises are'}. If a term conflicts with a law that cannot be waived, the law controls and the rest stays in force.`,
    ],
    association: [
      'Association rules',
      `${Lessor} will give ${Lessee} the association’s declaration, bylaws and rules, and will pay its assessments. ${Lessee} will follow the rules and repay fines that ${Lessee} causes. If the association must approve this lease and refuses, the lease is canceled and everything paid is refunded.`,
    ],
    operating_expenses: [
      'Operating expenses',
      `${Lessor} pays the real estate taxes, property insurance and common area maintenance, except for any share that this lease expressly puts on ${Lessee}. ${Lessor} will account yearly for any such share, and ${Lessee} may audit the records.`,
    ],
    subordination: [
      'Subordination and estoppel',
      `This lease is subordinate to any mortgage whose holder agrees not to disturb ${Lessee} while ${Lessee} is not in default. Promptly on request, either party will sign an estoppel certificate stating whether this lease is in force and whether it knows of a default.`,
    ],
    title: [
      'Title',
      `Title to ${asset} remains with ${Lessor}. ${Lessee} has only the right to use it under this ${lease}, will not sell or pledge it, and will keep it free of liens.`,
    ],
    warranty: [
      'Disclaimer of warranties',
      `Except as this ${lease} states or the law forbids, ${Lessee} takes ${asset} “as is,” with no warranty of merchantability or of fitness for a particular purpose.`.toUpperCase(),
    ],
    mileage: [
      'Mileage',
      'The parties will record the odometer reading at delivery and at return. Excess mileage may be charged only at a rate, and above an allowance, that they have agreed in writing.',
    ],
    navigation_limits: [
      'Navigation limits',
      `${Lessee} will keep ${asset} within the navigation limits of its insurance, and may leave those waters only with ${Lessor}’s written consent, or to save life or reach shelter.`,
    ],
    operational_control: [
      'Operational control',
      `This is a dry lease, and ${Lessor} supplies no crew. ${Lessee} selects and pays the pilots and has sole operational control of every flight, including the authority to initiate, conduct and terminate it.`,
    ],
  };
}

/** Wording to offer for a topic that a reviewed lease lacks. */
export function suggestedClause(topic: string, assetType: AssetType) {
  const suggestion = suggestionsFor(assetType)[topic];
  return suggestion ? { heading: suggestion[0], text: suggestion[1] } : null;
}
