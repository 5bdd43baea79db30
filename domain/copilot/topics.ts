import { ASSET_TYPES, type AssetType } from '../assets/assetType';

export const HOMES: readonly AssetType[] = ['home', 'apartment', 'condo'];
export const WORKPLACES: readonly AssetType[] = ['office', 'retail'];
export const GOODS: readonly AssetType[] = ['vehicle', 'boat', 'aircraft', 'equipment'];
export const PREMISES = [...HOMES, ...WORKPLACES];
const ALL = ASSET_TYPES;

interface Topic {
  label: string;
  /** What goes wrong without the clause. */
  why: string;
  essential?: readonly AssetType[];
  usual?: readonly AssetType[];
}

const TOPICS = {
  parties: { label: 'Parties', why: 'A lease binds only the people it names.', essential: ALL },
  asset_description: {
    label: 'What is leased',
    why: 'Without an address or identifier it is hard to prove what the lease covers.',
    essential: ALL,
  },
  term: { label: 'Term', why: 'Nothing says when the lease starts or how long it runs.', essential: ALL },
  rent: { label: 'Rent', why: 'Nothing says how much is owed, or when.', essential: ALL },
  security_deposit: {
    label: 'Security deposit',
    why: 'Nothing says whether a deposit is held, what it covers or when it comes back.',
    essential: ALL,
  },
  late_fee: {
    label: 'Late payment',
    why: 'A late fee can usually be charged only if the lease sets one.',
    usual: ALL,
  },
  use: {
    label: 'Permitted use',
    why: 'Any lawful use is allowed unless the lease limits it.',
    essential: ALL,
  },
  maintenance: {
    label: 'Maintenance and repairs',
    why: 'Who fixes what, and who pays, is left open.',
    essential: ALL,
  },
  utilities: {
    label: 'Utilities',
    why: 'Nothing says who pays for power, water and the rest.',
    essential: PREMISES,
  },
  pets: {
    label: 'Pets',
    why: 'Animals are generally allowed unless the lease says otherwise.',
    usual: HOMES,
  },
  entry: {
    label: 'Entry and inspection',
    why: 'The owner has no agreed way to inspect or make repairs.',
    essential: HOMES,
    usual: ALL,
  },
  alterations: {
    label: 'Alterations',
    why: 'Nothing says which changes need consent, or who keeps them.',
    usual: ALL,
  },
  assignment: {
    label: 'Assignment and subletting',
    why: 'The lease could be passed to someone the owner never approved.',
    essential: ALL,
  },
  insurance: {
    label: 'Insurance',
    why: 'Neither side has to insure against loss or liability.',
    essential: ALL,
  },
  indemnity: {
    label: 'Indemnity',
    why: 'Nothing says who answers for claims that other people bring.',
    usual: [...WORKPLACES, ...GOODS, 'other'],
  },
  casualty: {
    label: 'Damage or total loss',
    why: 'Nothing says what happens to the rent and the lease after a fire, theft or wreck.',
    essential: ALL,
  },
  default: {
    label: 'Default and remedies',
    why: 'Nothing says what counts as a breach, or how long there is to put it right.',
    essential: ALL,
  },
  termination: { label: 'Ending the lease', why: 'Neither side has an agreed way to end it.', usual: ALL },
  renewal_or_holdover: {
    label: 'Renewal or holdover',
    why: 'Nothing says what happens when the term runs out.',
    usual: ALL,
  },
  return_condition: {
    label: 'Condition on return',
    why: 'Without a standard, damage is hard to tell from normal wear.',
    essential: ALL,
  },
  notices: { label: 'Notices', why: 'Nothing says how or where a formal notice is given.', essential: ALL },
  governing_law: { label: 'Governing law', why: 'Nothing says whose law settles a dispute.', essential: ALL },
  association: {
    label: 'Association rules',
    why: 'The owner answers to the association for a tenant who is not bound by its rules.',
    essential: ['condo'],
  },
  operating_expenses: {
    label: 'Operating expenses',
    why: 'Nothing says who bears taxes, insurance and common-area costs.',
    essential: WORKPLACES,
  },
  subordination: {
    label: 'Subordination and estoppel',
    why: 'Lenders and buyers expect both before they close.',
    essential: WORKPLACES,
  },
  title: { label: 'Ownership', why: 'A lease silent on title can be mistaken for a sale.', essential: GOODS },
  warranty: {
    label: 'Warranties',
    why: 'Implied warranties apply unless the lease deals with them.',
    essential: GOODS,
  },
  mileage: {
    label: 'Mileage',
    why: 'Heavy use cannot be charged for without an allowance.',
    usual: ['vehicle'],
  },
  navigation_limits: {
    label: 'Navigation limits',
    why: 'Insurance usually stops at the edge of agreed waters.',
    essential: ['boat'],
  },
  operational_control: {
    label: 'Operational control',
    why: 'A dry lease must make clear who is responsible for each flight.',
    essential: ['aircraft'],
  },
} satisfies Record<string, Topic>;

export type TopicId = keyof typeof TOPICS;
export const TOPIC_IDS = Object.keys(TOPICS) as TopicId[];

export const topicOf = (id: TopicId): Topic => TOPICS[id];

export const isEssential = (id: TopicId, assetType: AssetType) =>
  topicOf(id).essential?.includes(assetType) ?? false;

export const isExpected = (id: TopicId, assetType: AssetType) =>
  isEssential(id, assetType) || (topicOf(id).usual?.includes(assetType) ?? false);
