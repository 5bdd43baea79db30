import { MAY } from '../text/vocabulary';
import { wording } from '../text/wording';
import { GOODS, HOMES } from '../topics';
import type { Facts } from '../facts/facts';
import type { RiskRule } from './riskRule';

const CAN = `(${MAY}|will|shall|authori[sz]es|lawful for)`;
const BELONGINGS =
  "(belongings|possessions|personal property|furniture|furnishings|goods|chattels|effects|inventory|contents|tenant's (\\w+ )?(property|assets|equipment)|(property|assets) of tenant|all property)";
const NO_COURT =
  '(without ~ (court|(legal|judicial|due) (process|proceedings?|action)|process of law|eviction (process|proceedings?))|(by|with|us(e|ing)( of)?) (\\w+ )?force|forcibl*|self help)';
const NEW_LOCKS = '(change|alter|replace|rekey) (\\w+ ){0,3}locks';
const ENFORCEMENT_COSTS =
  '(legal fees|costs of (collection|enforcement|litigation)|(collection|enforcement|litigation) (costs|expenses))';
const UTILITY = '(utilit*|water|electric*|power|heat)';
const NONPAYMENT = '(default*|late|unpaid|nonpayment|overdue|arrears|delinquent|not pa(y|id)|fails to pay)';
const PASSIVE_LOCKOUT = `(locks (will|shall|may) be changed|${UTILITY} (services? )?(will|shall|may) be ((shut|cut|turned) off|disconnected))`;
const TAKE_BACK =
  '(reent*|(re)?take (immediate )?possession|retake|repossess*|evict*|expel|remove tenant|dispossess)';
const REST_OF_TERM =
  '((remainder|balance|rest|end|unexpired portion) of (the |this )?(\\w+ ){0,2}(term|lease|agreement|period)|(remaining|unexpired|entire|full) (lease )?(term|months|period))';
const RENTS = '(rents?|rentals?|payments|install?ments|hire)';
const AT_ONCE =
  '(immediately (become )?(due|payable)|due (and payable )?(immediately|at once|in full)|at once (become )?due|becomes? due)';

const getSeverityByAssetType = (_: string, { assetType }: Facts) =>
  HOMES.includes(assetType) ? 'high' : 'medium';

/** What the owner may do, or claim, when things go wrong. */
export const REMEDIES: RiskRule[] = [
  {
    kind: 'self_help_eviction',
    severity(words, facts) {
      if (!GOODS.includes(facts.assetType)) return getSeverityByAssetType(words, facts);
      if (/\bpeace/.test(words)) return null;
      return /\bforc(?:e|ibl)/.test(words) ? 'high' : 'medium';
    },
    title: 'Takes possession without a court',
    note: 'Lockouts, utility shutoffs and taking things back by force are unlawful for homes nearly everywhere, and risky for any other lease.',
    advice: 'Say that possession is recovered only by lawful process.',
    grants: wording(
      `landlord ~~ ${CAN} ~~ (lock (tenant |them )?out|padlock)`,
      `(default*|late|unpaid|fail*|nonpayment|arrears|overdue|behind|breach*|not pa(y|id)|miss*) ~~ landlord ~ ${CAN} ~~ (${NEW_LOCKS}|(shut|cut|turn) off ~ (utilit*|water|electric*|power|heat)|(disconnect|discontinue) ~ (utilit*|water|electric*))`,
      `landlord ~ ${CAN} ~ (${NEW_LOCKS}|(shut|cut|turn) off|disconnect)(?= ~~ (default*|late|unpaid|nonpayment|overdue|not pa(y|id)|fails to pay|${NO_COURT}))`,
      `landlord ~ ${CAN} ~ (terminate|suspend|discontinue|stop|cut) (the |all |any )?${UTILITY}(?= ~ ${NONPAYMENT})`,
      `${NONPAYMENT} ~~ ${PASSIVE_LOCKOUT}|${PASSIVE_LOCKOUT}(?= ~ ${NONPAYMENT})`,
      `landlord ~ ${CAN} ~ (deny|bar|block) (tenant('s)? )?(access|entry)(?= ~ (until ~ paid|${NONPAYMENT}))`,
      `landlord ~ ${CAN} (use|exercise|resort to) self help(?= ~ (recover|possession|evict*|remove))`,
      `${CAN} ~~ ${TAKE_BACK}(?= ~~ ${NO_COURT})`,
      `${CAN} ~~ ${NO_COURT} ~~ ${TAKE_BACK}`,
    ),
    unless: wording(
      '(through|by|after|under|with|obtaining) (a |an )?(court order|writ|lawful (process|means)|order of)',
    ),
  },
  {
    kind: 'rent_acceleration',
    severity: (words) => (/\bpresent (?:value|worth)|\bdiscount/.test(words) ? 'medium' : 'high'),
    title: 'All future rent falls due at once',
    note: 'One default makes the whole term’s rent payable, with no credit for leasing to someone else. Courts often strike this as a penalty.',
    advice: 'Claim rent as it falls due, less what a new lease brings in.',
    grants: wording(
      `accelerate ~ (${RENTS}|balance|amounts|sums)|${RENTS} ~ accelerated?`,
      `(all|entire(ty)?|whole|total|full) ~ (remaining|future|balance of( the)?) (\\w+ ){0,2}(${RENTS}|balance) ~~ ${AT_ONCE}`,
      `(${RENTS}|balance|amounts?|sums) ~ ${REST_OF_TERM} ~ ${AT_ONCE}`,
      `(entire|whole) (\\w+ )?${RENTS} ~ term ~ ${AT_ONCE}`,
      `declare ~ ((entire|whole|remaining|future) ~ (${RENTS}|balance|amount)|all ~ (${RENTS}|to become due)) ~~ (due|payable)`,
      `(immediately (pay|owe)|(pay|owes?) (immediately|at once)|immediate payment of) ~ (${RENTS} ~ ${REST_OF_TERM}|(remaining|future) ${RENTS})`,
      `(pay|owes?|recover|liable for)(?= ~ ((remaining|future) ${RENTS}|${RENTS} ~ ${REST_OF_TERM}) ~ (liquidated damages|lump sum|penalty|immediately|up ?front))`,
      `(pay|owes?|payment of|equal to|liable for) (\\S+ ){0,3}(all|entire|full|100%) (of )?(the )?remaining (\\w+ ){0,2}(${RENTS}|balance)`,
      `recover ~ ${RENTS} ~ to become due|balance of (the|this) lease ~ ${AT_ONCE}`,
    ),
    unless: wording(
      '(less|minus|reduced by|exceeds?|credit*) ~~ (relet*|re ?rent*|rental value|reasonably (be )?avoided|new (lease|tenant)|proceeds|market)|mitigat*',
      'until ~ (relet|re ?rented|new tenant|replacement)|for (the current|that) month|as (it|they) (falls?|becomes?|comes?) due',
    ),
  },
  {
    kind: 'lien_on_property',
    severity: getSeverityByAssetType,
    title: 'Claims the tenant’s belongings',
    note: 'The owner may hold or sell belongings for unpaid rent. Many places ban this for homes or require a court order.',
    advice: 'Remove the lien and rely on the deposit and the courts.',
    grants: wording(
      `(landlord ~ (have|has|granted|given|holds?|retains?|entitled to|place|claim)|(grants?|gives?) ~ landlord) ~ (lien|security interest) ~ (${BELONGINGS}|all (\\w+ )?(property|assets))`,
      `landlord ~ ${CAN} ~~ (seize|distrain|confiscate|impound) ~ ${BELONGINGS}`,
      `landlord ~ ${CAN} ~ (hold|keep|retain|sell|take) ~ ${BELONGINGS}(?= ~ (until ~ paid|to (satisfy|cover|recover|pay) ~ (rent|owed|debt)|as (security|payment)|for unpaid))`,
      `landlord ~ ${CAN} ~ (take possession of|take|hold|sell) ~ ${BELONGINGS}(?= (if|when|for) ~ ${NONPAYMENT})`,
      `landlord ~ ${CAN} ~ (distrain|levy distress)|(exercise|enforce) (its |landlord's |this )lien|exercise lien rights`,
      `pledges? ~ ${BELONGINGS} ~ (collateral|security)|lien is (given|granted) to landlord`,
      `${BELONGINGS} (will|shall|may) be (held|kept|seized|sold)(?= ~ (until ~ paid|${NONPAYMENT}))`,
      `${BELONGINGS} ~~ subject to (a )?(\\S+ )?(lien|distress|distraint)`,
    ),
  },
  {
    kind: 'one_way_attorney_fees',
    severity: (words) =>
      /\bregardless|\beven if|\bwin or lose|\bwho (?:wins|prevails)/.test(words) ? 'high' : 'medium',
    title: 'Only one side pays legal fees',
    note: 'The owner recovers legal fees but never pays them. Some states void this, and others apply it to both sides anyway.',
    advice: 'Give reasonable legal fees to whichever side wins.',
    grants: wording(
      `tenant ~ (pay|pays|reimburses?|responsible|liable|bears?|covers?)(?= ~~ ${ENFORCEMENT_COSTS})`,
      `landlord ~ (recover|collect|entitled to|be awarded|be reimbursed)(?= ~~ ${ENFORCEMENT_COSTS})`,
      `${ENFORCEMENT_COSTS}.{0,400} ((paid|borne|reimbursed|payable) by|charged to) tenant`,
      `${ENFORCEMENT_COSTS} ~ (tenant's (sole )?responsibility|responsibility of tenant)`,
      `tenant ~ indemnify landlord for ~ ${ENFORCEMENT_COSTS} ~ enforc*`,
    ),
    unless: wording(
      'indemnif*(?! landlord for ~ legal fees ~ enforc*)|harmless|defend|each party|either party|liens?|(request*|proposed) ~ (consent|assign*|subl*|transfer)|prepar*|stamp duty|hazardous',
    ),
    unlessAnywhere: wording(
      '(?<!even if tenant is the )(prevailing|successful|winning|losing|unsuccessful|defaulting) (party|side) ~~ (legal fees|costs)',
      'legal fees ~ (to|by) the (prevailing|successful|losing) party',
      '(party (that|who) (wins|prevails|loses)|whoever (wins|loses)|whichever (party|side)|party prevailing) ~~ legal fees',
      'landlord (shall|will|must|agrees to) (pay|reimburse) ~ tenant ~~ legal fees',
    ),
  },
  {
    kind: 'emergency_call_penalty',
    severity: 'high',
    only: HOMES,
    title: 'Penalizes calls for help',
    note: 'Many states forbid fining or evicting a tenant for calling the police or an ambulance.',
    advice: 'Remove any penalty for emergency calls.',
    grants: wording(
      '(call* ~ (police|911|emergency services)|(police|911) (calls?|visits?)) ~~ (grounds for|results? in|fined?|evict*|a (breach|violation))',
    ),
  },
];
