import { present } from '../../clauses/clause';
import {
  officialForm,
  officialWording,
  RENEWAL_REMINDER_ID,
  task,
  type ChecklistItem,
} from '../../drafting/advice';
import type { Answers } from '../../drafting/answers';
import { localRules } from '../../drafting/localRules';
import { deposit } from '../../drafting/questions/deposit';
import { agentName } from '../../drafting/questions/parties';
import { endDate, monthsInTerm, startDate } from '../../drafting/questions/term';
import { placeOf } from '../../places/place';
import type { Disclosure } from '../../places/rules';
import { noticeToEnd } from '../../places/timeLimits';
import { addDays, later, type CalendarDate } from '../../values/dates';
import { capitalized } from '../../values/text';
import { approvalReminder, associationChecklist } from './association';
import { LEAD_CITE } from './disclosureClauses';
import { disclosuresOf, sectionFor } from './disclosures';
import { isSo } from './localFacts';
import { mayHaveLeadPaint } from './questions';

/** Titles that a disclosure's id doesn't already spell. */
const TITLES: Record<string, string> = {
  bed_bugs: 'Bed bug notice',
  domestic_violence: 'Domestic violence notice',
  disability_rights: 'Disability rights notice',
  flood: 'Flood disclosure',
  good_cause: 'Good Cause Eviction notice',
  mold: 'Mold information',
  move_in_checklist: 'Move-in condition record',
  owner_agent: 'Landlord’s registration',
  own_refrigerator: 'Tenant’s own refrigerator',
  radon: 'Radon disclosure',
  rent_cap_just_cause: 'Rent cap and just cause notice',
  single_family_notice: 'Small-building notice',
  state_lead: 'State lead documents',
};

/** The lease speaks of these, but something must be handed over as well. */
const NEEDS_A_DOCUMENT = ['move_in_checklist', 'code_violations', 'meth', 'fire_safety'];
/** Their wording is filled in for one home or one deal. */
const FILLED_IN = [
  'flood',
  'deposit_notice',
  'good_cause',
  'move_in_checklist',
  'foreclosure',
  'rent_concession',
  'mold',
  'utility_billing',
];

function itemFor(disclosure: Disclosure, answers: Answers): ChecklistItem | null {
  const { id, wording, description, note = '', cite } = disclosure;
  if (sectionFor(disclosure, answers) && !NEEDS_A_DOCUMENT.includes(id)) return null;

  const itemId = `${answers.jurisdiction.toLowerCase()}-${id.replace(/_/g, '-')}`;
  const title = TITLES[id] ?? capitalized(id.replace(/_/g, ' '));
  const detail = present([description, note]).join(' ');
  if (wording === 'free') return task(itemId, title, detail, cite);
  if (wording === 'official_form') return officialForm(itemId, title, detail, cite);
  // Pasted wording goes near the end of the lease, which would not do for these.
  if (/page one/.test(note)) return officialForm(itemId, title, `${detail} Give it as a cover page.`, cite);
  const emphasis = /\d-point/.test(note) ? 'large' : 'bold';
  const isFilledIn = FILLED_IN.includes(id) || (id === 'radon' && wording === 'substantial');
  return { ...officialWording(itemId, title, detail, cite, emphasis), reusable: !isFilledIn };
}

const leadItems = (answers: Answers) => [
  officialWording(
    'lead-warning',
    'Lead Warning Statement',
    'The federal warning for leases, word for word. The one for sales is different.',
    LEAD_CITE,
    'bold',
  ),
  officialForm(
    'lead-pamphlet',
    'Lead pamphlet and reports',
    'Give the EPA’s “Protect Your Family From Lead in Your Home” and any lead reports before the tenant signs.',
    LEAD_CITE,
  ),
  agentName(answers) &&
    task(
      'lead-agent',
      'Agent’s lead signature',
      'The agent must sign the lead disclosure too. Add the agent as a signer, or sign the EPA’s form.',
      LEAD_CITE,
    ),
];

export function getDwellingChecklist(answers: Answers) {
  const rules = localRules(answers);
  const form = rules?.officialForm;
  return [
    form &&
      officialForm(
        'official-lease',
        'Official lease form',
        `Complete and sign the ${form.name}. This draft is only an addendum to it.`,
        form.cite,
      ),
    ...(mayHaveLeadPaint(answers) ? leadItems(answers) : []),
    ...disclosuresOf(answers).map((disclosure) => itemFor(disclosure, answers)),
    isSo('rent_regulated', answers) &&
      officialForm(
        'rent-control-rider',
        'Rent control rider',
        'Attach the city’s notice or rider, and check the rent against its limit.',
      ),
    isSo('subsidized', answers) &&
      officialForm(
        'subsidy-addendum',
        'Housing program’s addendum',
        'Attach the program’s tenancy addendum, and get its approval of the rent.',
      ),
    associationChecklist(answers),
    answers.jurisdiction === 'GB-ENG' &&
      task(
        'gb-eng-right-to-rent',
        'Right to rent',
        'Check that every adult who will live there has the right to rent, and keep a dated record.',
        'Immigration Act 2014, s. 22',
      ),
    !rules &&
      task(
        'local-rules',
        'Local rules',
        `This lease is not checked for ${placeOf(answers.jurisdiction).name}. Look up its limits on deposits and fees, and any official form.`,
      ),
  ];
}

export function getDwellingReminders(answers: Answers, signedOn: CalendarDate) {
  const rules = localRules(answers);
  const findDisclosure = (disclosureId: string) =>
    disclosuresOf(answers).find(({ id }) => id === disclosureId);
  const [lodging, receipt] = [
    deposit(answers) > 0 && rules?.depositLodging,
    findDisclosure('deposit_notice'),
  ];
  const notice = rules && noticeToEnd(rules, monthsInTerm(answers) ?? 0);
  const noticeDay = endDate(answers) && addDays(endDate(answers), -Math.max(31, notice?.days ?? 0));
  return [
    approvalReminder(answers),
    {
      id: 'move-in-record',
      dueDate: later(startDate(answers), signedOn),
      title: 'Sign the move-in record',
      detail: 'Walk through with the tenant, test the alarms, and both sign a record of the condition.',
      cite: findDisclosure('move_in_checklist')?.cite ?? '',
    },
    // The deposit is payable from signing, so counting from then is never late.
    lodging && {
      id: 'lodge-deposit',
      dueDate: addDays(signedOn, lodging.days ?? 10),
      title: 'Lodge the deposit',
      detail: `It must go to ${lodging.holder}. The time runs from the day you receive it.`,
      cite: lodging.cite,
    },
    receipt && {
      id: 'deposit-receipt',
      dueDate: later(startDate(answers), signedOn),
      title: 'Give the tenant the deposit notice',
      detail: present([receipt.description, receipt.note]).join(' '),
      cite: receipt.cite,
    },
    noticeDay > signedOn && {
      id: RENEWAL_REMINDER_ID,
      dueDate: noticeDay,
      title: 'Offer a renewal or give notice',
      detail: 'Tell the tenant in writing what will happen at the end of the term.',
      cite: notice?.cite ?? '',
    },
  ];
}
