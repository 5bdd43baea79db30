import { lettered, type Clause } from '../../clauses/clause';
import { inUnitedStates } from '../../drafting/localRules';

const assignment: Clause = {
  id: 'assignment',
  title: 'Assignment and subletting',
  paragraphs: () => [
    'Tenant may not assign this Lease or sublet without Landlord’s written consent, which Landlord will not unreasonably withhold or delay. On notice alone, Tenant may assign it to an affiliate, or to a successor to its whole business that is at least as creditworthy. No transfer releases Tenant. If Landlord sells the Property, it is released from later obligations once the buyer has assumed them and received any deposit.',
  ],
};

const casualty: Clause = {
  id: 'casualty',
  title: 'Casualty and condemnation',
  paragraphs: () => [
    'If fire or another casualty damages the Premises or access to them, Landlord will promptly restore them, other than Tenant’s property and alterations, and all rent abates to the extent that they cannot be used. Landlord will give Tenant an estimate of the time needed within 45 days. If it is more than 180 days, or more than half of the remaining Term, either party may terminate this Lease by notice within 30 days after the estimate. Tenant may also terminate if the work runs 60 days past the estimate.',
    'If a public authority takes so much of the Property that Tenant cannot reasonably carry on, this Lease ends on the day of the taking. After a lesser taking, rent falls in proportion to the area lost. The award belongs to Landlord, but Tenant may claim separately for its own property and moving costs.',
  ],
};

const subordination: Clause = {
  id: 'subordination',
  title: 'Subordination and estoppel',
  paragraphs: () => [
    'This Lease is subordinate to any mortgage or ground lease of the Property, and Tenant will recognize a successor as its landlord. Subordination to a future one depends on its holder agreeing not to disturb Tenant while Tenant is not in default; Landlord will ask any present holder for the same agreement.',
    'Within 10 business days after a request, either party will sign an estoppel certificate stating whether this Lease is in force, how it has been changed, how far rent is paid and whether it knows of any default.',
  ],
};

const defaults: Clause = {
  id: 'default',
  title: 'Default and remedies',
  paragraphs: (draft) => [
    'Tenant is in default if it:',
    ...lettered(
      [
        'fails to pay an amount within 10 days after written notice that it is overdue',
        'fails to cure another breach within 30 days after written notice or, if the cure needs longer, fails to start it in that time and finish it diligently',
        'becomes the subject of an insolvency proceeding that is not dismissed within 60 days, so far as the law lets that be a default',
      ],
      'or',
    ),
    'Landlord may then terminate this Lease and recover possession by legal process. It may recover unpaid rent, its reasonable costs of reletting, and the present value of the rent for the rest of the Term less the rental value of the Premises for that time. Landlord will make reasonable efforts to relet.',
    `Landlord is in default if it fails to cure a breach in the same time that Tenant has. Tenant may then cure it and recover the reasonable cost, or use any other legal remedy. Neither party is liable to the other for consequential damages, except under ${draft.section('surrender')}.`,
    inUnitedStates(draft) &&
      'Nothing here limits a servicemember’s right to terminate under 50 U.S.C. § 3955.',
  ],
};

const surrender: Clause = {
  id: 'surrender',
  title: 'Surrender and holdover',
  paragraphs: (draft) => [
    `When this Lease ends, Tenant will return the Premises clean and in good condition, except for normal wear and tear and casualty. It will remove its property, and any alterations marked for removal under ${draft.section('alterations')}, and repair the damage that removal causes.`,
    'If Tenant holds over without Landlord’s consent, it will pay Base Rent at 150% of the last rate, prorated by the day, with all other charges and, after 30 days, any loss that the holdover causes Landlord. Holding over does not renew this Lease.',
  ],
};

const beyondControl: Clause = {
  id: 'delays-and-brokers',
  title: 'Unavoidable delay and brokers',
  paragraphs: () => [
    'A deadline is extended while an event beyond a party’s reasonable control prevents it from being met. That does not excuse a payment, or postpone a right to abatement or termination. Each party will pay any broker that it engaged and indemnify the other against that broker’s claims.',
  ],
};

export const ENDING_CLAUSES = [assignment, casualty, subordination, defaults, surrender, beyondControl];
