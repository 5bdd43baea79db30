import { AppError } from '@/domain/errors/AppError';
import { leases, type Lease } from '@/domain/leases/records';
import { placeOf } from '@/domain/places/place';
import { lessors } from '@/domain/properties/records';
import { formatPartyNames } from '@/domain/leases/partyNames';
import { lastDayOf } from '@/domain/rent/lastDay';
import { formatsOf } from '@/domain/rent/leaseFormats';
import { ledgers, type Ledger } from '@/domain/rent/records';
import { outcomeOf, settlementLines } from '@/domain/tenancy/settlement';
import { sumOf } from '@/domain/values/money';
import type { Reader } from '../core/reader';
import { defineMail } from '../outgoing/defineMail';
import { makePdf, pdfName } from '../pdf/makePdf';
import { getEnvelope, type Addressed } from '../rent/tellTenants';

export const STATEMENT_TITLE = 'Deposit statement';

function accountOf(lease: Lease, { settlement }: Ledger) {
  if (!settlement) throw new AppError('not_found');
  const { money } = formatsOf(lease);
  const row = ({ label, amount }: { label: string; amount: number }): [string, string] => [
    label,
    money(amount),
  ];
  return { settlement, rows: settlementLines(settlement).map(row), outcome: row(outcomeOf(settlement)) };
}

export async function renderStatementPdf(store: Reader, lease: Lease, ledger: Ledger) {
  const { settlement, rows, outcome } = accountOf(lease, ledger);
  const { money, date } = formatsOf(lease);
  const lessor = await store.get(lessors, lease.lessorId);
  const lastDay = lastDayOf(lease) ?? settlement.date;
  const tenancy =
    lastDay < lease.startDate
      ? 'Called off before it began'
      : `${date(lease.startDate, 'long')} to ${date(lastDay, 'long')}`;
  const totalDeductions = sumOf([...settlement.unpaid, ...settlement.deductions], (line) => line.amount);
  const totalCredit = settlement.interest + settlement.credit;
  const creditFigures: [string, string][] =
    totalCredit > 0 ? [['Interest and credit', money(totalCredit)]] : [];
  return makePdf({
    title: STATEMENT_TITLE,
    subtitle: lease.title,
    paper: placeOf(lease.jurisdiction).paper,
    parts: [
      {
        kind: 'figures',
        values: [
          ['Deposit held', money(settlement.held)],
          ...creditFigures,
          ['Deductions', money(totalDeductions)],
          outcome,
        ],
      },
      {
        kind: 'facts',
        values: [
          ['To', formatPartyNames(lease, 'tenant')],
          ['From', [formatPartyNames(lease, 'lessor'), lessor?.noticeAddress].filter(Boolean).join(', ')],
          ['Tenancy', tenancy],
          ['Statement date', date(settlement.date, 'long')],
        ],
      },
      {
        kind: 'table',
        columns: [
          { label: 'Item', weight: 3 },
          { label: 'Amount', align: 'right' },
        ],
        rows,
        totals: [outcome],
      },
      {
        kind: 'note',
        text: 'If you disagree with an item, write to the sender, and ask for the invoice or estimate behind it. This statement takes away none of your rights under local law.',
      },
    ],
  });
}

export const statementMail = defineMail<Addressed>({
  kind: 'depositStatement',
  async write(addressed, context) {
    const { store } = context;
    const envelope = await getEnvelope(addressed, context);
    if (!envelope) return null;
    const lease = await store.require(leases, addressed.leaseId);
    const ledger = await store.require(ledgers, lease.id);
    const { rows, outcome } = accountOf(lease, ledger);
    return {
      ...envelope,
      subject: `Your deposit statement for ${lease.title}`,
      heading: 'Your deposit has been settled',
      paragraphs: ['The itemized statement is attached. If you disagree with an item, reply to this e-mail.'],
      facts: [...rows, outcome].map(([label, value]) => ({ label, value })),
      attachments: [
        {
          filename: pdfName(STATEMENT_TITLE),
          contentType: 'application/pdf',
          content: await renderStatementPdf(store, lease, ledger),
        },
      ],
    };
  },
});
