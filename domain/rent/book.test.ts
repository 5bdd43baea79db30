import { describe, expect, test } from 'vitest';
import { signed } from '@/test/support/tenancy';
import { stopBilling } from './book';
import { syncOnlinePayment } from './payments';

const TERMS = { startDate: '2027-05-01', endDate: '2027-10-31', lateFeeValue: 50_00 };
const stopOnMay3 = () => signed(TERMS).on('2027-05-03').change(stopBilling);

describe('stopBilling', () => {
  test('leaves the existing entries and the balance unchanged', () => {
    const tenancy = signed({ ...TERMS, deposit: 500_00 })
      .pay(700_00)
      .on('2027-05-20');
    const { entries } = tenancy.ledger;
    const { balance } = tenancy.billing;

    tenancy.change(stopBilling);

    expect(tenancy.ledger.entries).toEqual(entries);
    expect(tenancy.billing).toMatchObject({ balance, next: null, onlinePayments: 'off' });
  });

  test('posts no further rent, and no late fee on rent that was already due', () => {
    const tenancy = stopOnMay3().dailyTo('2027-08-15');
    expect(tenancy.book.entries).toMatchObject([{ type: 'rent', amount: 1000_00, dueDate: '2027-05-01' }]);
  });

  test('sends no further reminders', () => {
    const tenancy = stopOnMay3();
    const reminderCount = tenancy.reminders.length;
    expect(tenancy.dailyTo('2027-11-15').reminders).toHaveLength(reminderCount);
  });

  test('keeps the lease active until its own end date', () => {
    const tenancy = stopOnMay3();
    expect(tenancy.dailyTo('2027-10-31').lease.status).toBe('active');
    expect(tenancy.dailyTo('2027-11-01').lease.status).toBe('ended');
  });

  test('does not void a lease that has not started', () => {
    const tenancy = signed(TERMS, '2027-04-10').change(stopBilling);
    expect(tenancy.lease.status).toBe('signed');
  });

  test('keeps the first stop date when repeated', () => {
    expect(stopOnMay3().on('2027-06-10').change(stopBilling).billing.stoppedOn).toBe('2027-05-03');
  });

  test('records the failure of a debit that was pending, without a late fee', () => {
    const debit = {
      id: 'debit',
      amount: 1000_00,
      method: 'bank' as const,
      providerRef: 'py_1',
      payerName: 'Ada',
      memo: '',
      receivedAt: '2027-05-01T18:00:00.000Z',
      takeBacks: [],
    };
    const tenancy = signed(TERMS)
      .change((book) => syncOnlinePayment(book, { ...debit, state: 'pending' }))
      .change(stopBilling)
      .on('2027-05-09')
      .change((book) => syncOnlinePayment(book, { ...debit, state: 'failed' }));
    expect(tenancy.billing).toMatchObject({ balance: 1000_00, processing: 0 });
  });
});
