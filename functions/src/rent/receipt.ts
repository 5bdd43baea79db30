import type { Lease } from '@/domain/leases/records';
import { placeOf } from '@/domain/places/place';
import { adjustmentsOf, standingAmounts } from '@/domain/rent/cancellations';
import type { PaymentEntry } from '@/domain/rent/entries';
import { formatPartyNames } from '@/domain/leases/partyNames';
import { getDestinationTitle, METHOD_WORDS, titleOf } from '@/domain/rent/entryWords';
import { formatsOf } from '@/domain/rent/leaseFormats';
import type { Ledger } from '@/domain/rent/records';
import { standingOf } from '@/domain/rent/standing';
import { destinationsOf } from '@/domain/rent/statement';
import type { CalendarDate } from '@/domain/values/dates';
import type { PdfSheet } from '../pdf/sheet';
import type { TenantLetter } from './tellTenants';

type Line = [label: string, value: string];

function receiptOf(lease: Lease, { entries }: Ledger, payment: PaymentEntry) {
  const formats = formatsOf(lease);
  const { money, date } = formats;
  const standing = standingOf(entries);
  const stands = standingAmounts(entries);
  const facts: Line[] = [
    ['Received from', payment.payerName],
    ['Paid to', formatPartyNames(lease, 'lessor')],
    ['For', lease.title],
    ['Date received', date(payment.date, 'long')],
    ['Method', METHOD_WORDS[payment.method]],
    ['Memo', payment.memo],
  ];
  const applied: Line[] = [
    ...destinationsOf(standing, payment.id).map(({ entry, amount }): Line => [
      getDestinationTitle(entry, formats),
      money(amount),
    ]),
    ...adjustmentsOf(payment, entries)
      .filter((entry) => stands(entry) > 0)
      .map((entry): Line => [
        `${titleOf(entry, formats)} on ${date(entry.date)}: ${entry.reason}`,
        money(stands(entry)),
      ]),
  ];
  const balance: Line = [standing.balance < 0 ? 'In credit' : 'Balance', money(Math.abs(standing.balance))];
  return { paid: money(payment.amount), facts: facts.filter(([, value]) => value), applied, balance };
}

export function receiptLetter(lease: Lease, ledger: Ledger, payment: PaymentEntry): TenantLetter {
  const { paid, facts, applied, balance } = receiptOf(lease, ledger, payment);
  return {
    subject: `Receipt ${payment.receiptNumber}: ${paid} for ${lease.title}`,
    heading: `${paid} received`,
    paragraphs: [`Thank you. This is receipt ${payment.receiptNumber}; keep it for your records.`],
    facts: [...facts, ...applied, balance].map(([label, value]) => ({ label, value })),
  };
}

const TITLES: Partial<Record<PaymentEntry['status'], string>> = {
  failed: 'Void receipt',
  refunded: 'Refunded payment',
};

export function receiptSheet(
  lease: Lease,
  ledger: Ledger,
  payment: PaymentEntry,
  today: CalendarDate,
): PdfSheet {
  const { paid, facts, applied, balance } = receiptOf(lease, ledger, payment);
  return {
    title: TITLES[payment.status] ?? 'Payment receipt',
    subtitle: `No. ${payment.receiptNumber}`,
    paper: placeOf(lease.jurisdiction).paper,
    footer: `Receipt ${payment.receiptNumber}`,
    parts: [
      {
        kind: 'figures',
        values: [
          ['Amount', paid],
          [`${balance[0]} on ${formatsOf(lease).date(today)}`, balance[1]],
        ],
      },
      { kind: 'facts', values: facts },
      {
        kind: 'table',
        columns: [
          { label: 'Applied to', weight: 3 },
          { label: 'Amount', align: 'right' },
        ],
        rows: applied,
        totals: [['Total', paid]],
      },
    ],
  };
}
