import { sampleLease } from '@/dev/scenarios/sampleRecords';
import { chooseFromMenu } from '../support/fields';
import type { ScreenCase } from '../support/screens';

const leasePage = (search, page) => async (world, manager) =>
  `/leases/${(await sampleLease(world, manager, search)).id}/${page}`;
const tap =
  (...names) =>
  async (page) => {
    for (const name of names) await page.getByRole('button', { name }).first().click();
  };
const type = (name, text) => (page) => page.getByRole('textbox', { name }).fill(text);
const asManager = (name, path, shows, open?): ScreenCase => ({
  name: `rent-${name}`,
  as: 'manager',
  path,
  shows,
  open,
});

const overdueLedger = leasePage('Owen', 'ledger');

export default [
  { name: 'rent-payments-empty', as: 'newcomer', path: '/payments', shows: 'No rent to collect yet' },
  asManager('payments', '/payments', 'Owen Fitzgerald'),
  asManager('payments-collected', '/payments?show=collected', 'Northlight Studio LLC'),
  asManager('who-paid', '/payments', 'Who paid?', tap('Record cash/check')),
  asManager('ledger', overdueLedger, 'Late fee'),
  asManager('payment-details', overdueLedger, 'Applied to', tap(/Check payment/)),
  asManager('bounce', overdueLedger, /returned payment fee/, tap(/Check payment/, 'Mark as bounced')),
  asManager('charge-details', overdueLedger, 'How it was worked out', tap(/Late fee/)),
  asManager('add-charge', overdueLedger, 'What it is for', tap('Add charge')),
  asManager('write-off', overdueLedger, /do not expect/, (page) => chooseFromMenu(page, 'Write off a debt')),
  asManager('online-payments', overdueLedger, 'Full balance only', tap(/Online payments/)),
  asManager('record-payment', leasePage('Owen', 'record-payment'), 'Where it will go'),
  asManager('change', leasePage('Priya', 'rent-change'), /more, or/, type('New rent', '1510')),
  asManager('readings', leasePage('Skyhawk', 'readings'), 'To charge now', type('Hour meter', '2191.4')),
  asManager('move-out', leasePage('Mateo', 'move-out'), 'On the last day'),
  asManager('deposit-held', leasePage('Priya', 'deposit'), 'Go to move-out'),
  asManager('deposit-settle', leasePage('Leila', 'deposit'), 'To be returned', tap('Add a deduction')),
  asManager('deposit-statement', leasePage('Theo', 'deposit'), 'Carpet cleaning'),
] satisfies ScreenCase[];
