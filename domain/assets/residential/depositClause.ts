import { lettered, present, sentence, type Clause, type Draft } from '../../clauses/clause';
import { DEPOSIT_CARRYOVER } from '../../clauses/money';
import { depositBank } from '../../drafting/questions/deposit';
import { plural } from '../../values/text';

const USUAL_RETURN_DAYS = 30;

const within = ({ days, businessDays }: { days: number | null; businessDays?: boolean }) =>
  days ? `within ${plural(days, businessDays ? 'business day' : 'day')}` : 'within the time the law allows';

function holding(draft: Draft) {
  const { depositLodging, depositAccount, depositInterest } = draft.rules ?? {};
  if (depositLodging) {
    return `Landlord will lodge the deposit with ${depositLodging.holder} ${within(depositLodging)} after receiving it, and will give Tenant the details that the law requires.`;
  }
  const account = `keep the deposit in a separate account, apart from Landlord’s own money${depositAccount?.bondAlternative ? ', or post the bond that the law allows instead' : ''}`;
  return present([
    depositAccount?.required === 'yes' && `Landlord will ${account}.`,
    depositAccount?.required === 'conditional' &&
      `Where ${depositAccount.cite} applies, Landlord will ${account}.`,
    depositBank.applies(draft) &&
      (depositBank(draft)
        ? `The deposit will be held at ${sentence(depositBank(draft))}`
        : 'On receiving the deposit, Landlord will give Tenant a receipt and the name and address of the bank that holds it.'),
    depositInterest?.required === 'yes'
      ? `Landlord will pay Tenant interest on it as the law requires (${depositInterest.cite}).`
      : `The deposit earns Tenant interest only where ${depositInterest?.required === 'conditional' ? `${depositInterest.cite} or a local law` : 'the law'} requires it.`,
  ]).join(' ');
}

function refund({ rules }: Draft) {
  if (rules?.depositLodging) {
    return 'When the tenancy ends, Landlord will promptly give Tenant an itemized statement of any claim and join in releasing the rest. A dispute is settled under the holder’s procedure.';
  }
  const rule = rules?.depositReturn;
  const deadline = within(rule?.days ? rule : { days: USUAL_RETURN_DAYS });
  return `Landlord will return the deposit, less lawful deductions and with a written, itemized statement of them, ${deadline} after the tenancy ends and Tenant moves out, or sooner where the law requires${rule?.days ? ` (${rule.cite})` : ''}. Tenant will give Landlord a forwarding address in writing. If the Premises are sold, Landlord will pass the deposit to the new owner and tell Tenant.`;
}

export const dwellingDeposit: Clause = {
  id: 'deposit',
  title: ({ rules }) => (rules?.depositCap.lastRentOnly ? 'Rent deposit' : 'Security deposit'),
  paragraphs(draft) {
    const { terms, rules, money, Lease } = draft;
    if (!terms.deposit) return [`No security deposit is required under this ${Lease}.`];
    if (rules?.depositCap.lastRentOnly) {
      return [
        `Tenant will pay a rent deposit of ${money(terms.deposit)} by the Start Date. It may be applied only to the Rent for the last period of the tenancy. It is not a security deposit for damage. ${DEPOSIT_CARRYOVER}`,
        holding(draft),
      ];
    }
    return [
      `Tenant will pay a security deposit of ${money(terms.deposit)} by the Start Date. It remains Tenant’s money, held as security, and no part of it is nonrefundable. Tenant may not use it as Rent, even for the last period. ${DEPOSIT_CARRYOVER}`,
      holding(draft),
      'When the tenancy ends, Landlord may keep only what the law allows and is reasonably needed for:',
      ...lettered([
        `unpaid Rent, utilities and other amounts due under this ${Lease}`,
        `repairing damage beyond normal wear and tear for which Tenant is responsible under ${draft.section('tenant-care')}`,
        `cleaning and other work that Tenant left undone under ${draft.section('moving-out')}`,
      ]),
      refund(draft),
    ];
  },
};
