import { describe, expect, it } from 'vitest';
import { splitPassages } from '../text/passages';
import { findTopics } from './findTopics';

const topicsIn = (text: string) => findTopics(splitPassages(text));
const casesOf = (table: Record<string, string[]>) =>
  Object.entries(table).flatMap(([topic, texts]) => texts.map((text) => [topic, text] as const));

const CLAUSES = {
  parties: [
    'This deed is executed by Mr. R. Iyer, hereinafter called the Licensor.',
    'Northwind Rentals ("Owner") and Ana Ruiz ("Renter") agree as follows.',
  ],
  asset_description: [
    'The Landlord lets and the Tenant takes the ground floor flat at 4 Mill Lane.',
    'Address: 18 Birch Road, Unit 2, Tacoma',
    'You are renting 77 Harbor Street, Apt 5 from us.',
    'One 2021 Kubota excavator, serial no. 44810.',
  ],
  term: [
    'The licence is granted for a period of eleven months.',
    'You may live here from March 1, 2027 to February 29, 2028.',
    'The tenancy is month-to-month.',
    'TO HAVE AND TO HOLD for the term of five (5) years.',
  ],
  rent: [
    'Yielding and paying therefor the yearly rent of £14,400.',
    'The aircraft is billed at $165 per Hobbs hour, wet.',
    'The Licensee shall pay a monthly licence fee of Rs. 22,000/-.',
    'Rent - $950',
  ],
  security_deposit: [
    'A rental bond of $2,080 must be paid on signing.',
    'Lessee has deposited with Lessor the sum of $900.',
    'The Tenant has paid an interest-free refundable advance of Rs. 50,000.',
    'No deposit is required.',
  ],
  late_fee: [
    'Overdue sums bear interest at 3% above base rate.',
    'Pay after the 5th and you owe an extra $40.',
    'A service charge of $35 applies to any installment not received within ten days.',
    'A $50 late fee will be added on the sixth.',
    'There shall be a late charge if Rent is not paid by the ____ day.',
  ],
  use: [
    'The Premises are let as a private dwelling and for nothing else.',
    'The Hirer must not drive the van off road, for hire or reward, or in any race.',
    'Lessee shall use the Equipment in a careful and proper manner.',
    'Tenant may operate a bakery and no other business.',
    'No business may be run from the apartment.',
  ],
  maintenance: [
    'To keep the interior in good and tenantable repair.',
    'We fix anything that breaks through normal use.',
    'Oil changes and servicing are at the Lessee’s cost.',
  ],
  utilities: [
    'Heat and hot water are included in the rent.',
    'To pay all charges for gas, water and broadband.',
    'You set up and pay for power.',
  ],
  pets: [
    'One cat is fine.',
    'Not to keep any animal or bird at the Property.',
    'Dogs under 30 lb are welcome.',
  ],
  entry: [
    'To permit the Landlord or the Agent on 24 hours’ notice to enter and view the state of repair.',
    'We will text you a day before we come in.',
    'Lessor shall at all reasonable times have free access to the Equipment.',
    'The premises may be inspected by the owner once a quarter.',
  ],
  alterations: [
    'Ask us before you paint or put up shelves.',
    'The Lessee shall not modify the Aircraft.',
    'No structural additions shall be made by the Tenant.',
    'Tenant shall obtain written consent before making any alterations.',
  ],
  assignment: [
    'Not to assign, underlet or part with possession.',
    'Tenant shall have no power to transfer this Lease.',
    'This lease cannot be transferred to anyone else.',
    'Tenant needs written approval to sublet.',
  ],
  insurance: [
    'Renters insurance is required.',
    'The Hirer shall insure the Goods for their full value.',
    'The yacht is insured with a deductible of €2,000.',
  ],
  indemnity: [
    'Charterer will keep Owner indemnified against all claims.',
    'Lessee shall save Lessor harmless from all suits.',
  ],
  default: [
    'If the Rent is 14 days in arrears the Landlord may re-enter.',
    'If you break this agreement we can ask a court to remove you.',
    'Should the Tenant fail to pay for two months, the Tenant shall vacate the premises.',
  ],
  termination: [
    'Either side can end this with a month’s notice.',
    'This Agreement may be determined by either party.',
    'Tenant must give 60 days written notice prior to moving out.',
  ],
  renewal_or_holdover: [
    'The term is renewable by mutual consent.',
    'If you stay after the end date, rent rises by a quarter.',
    'Tenant has one option to extend for three years.',
  ],
  notices: [
    'Any notice is sufficiently served if sent by first class post.',
    'Send notices to 12 Oak Street, Dayton.',
    'Notice under this Lease is effective three days after mailing.',
  ],
  governing_law: [
    'Oregon law applies.',
    'This contract is subject to English law.',
    'The courts at Pune alone shall have jurisdiction.',
  ],
};

const MENTIONS = {
  security_deposit: [
    'Rent may be paid by direct deposit of $1,200.',
    'Tenant shall not deposit trash in the hall.',
    '6. Security Deposit\nIntentionally omitted.',
  ],
  late_fee: ['Payments are applied first to late charges, then to rent.', 'No loud music late at night.'],
  insurance: ['Tenant shall do nothing that would raise the Landlord’s insurance premiums.'],
  assignment: [
    'This Lease binds the parties’ heirs, successors and assigns.',
    'Tenant may park in the assigned space.',
  ],
  notices: ['Either party may terminate on 30 days’ written notice.'],
  entry: ['Landlord may enter into a management agreement.'],
  governing_law: [
    'Tenant shall comply with all applicable laws.',
    'Nothing here shall be construed as a waiver of any remedy at law.',
  ],
  alterations: ['No alteration of this Agreement is valid without the written consent of both parties.'],
  pets: ['The carpet was replaced in May.'],
  utilities: ['Bicycles go in the utility room.'],
  maintenance: ['Tenant shall maintain liability insurance.'],
};

describe('finding topics', () => {
  it.each(casesOf(CLAUSES))('finds %s in “%s”', (topic, text) => {
    expect(topicsIn(text)).toContain(topic);
  });

  it.each(casesOf(MENTIONS))('does not take a mention of %s for a clause: “%s”', (topic, text) => {
    expect(topicsIn(text)).not.toContain(topic);
  });

  it('reads every subject of a heading', () => {
    expect(topicsIn('ARTICLE 9 Repairs, Alterations and Use of the Premises\nSee the schedule.')).toEqual([
      'use',
      'maintenance',
      'alterations',
    ]);
  });
});
