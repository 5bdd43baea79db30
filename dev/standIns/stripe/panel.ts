import { html, postButton } from '../../desk/html';
import type { Control } from './controls';
import {
  ACCOUNT_STAGES,
  API_MODES,
  ownedBy,
  WEBHOOK_MODES,
  type Account,
  type Charge,
  type Objects,
} from './objects';
import { shownMoney } from './pageFrame';

type Offered = [label: string, control: Control, amount?: number];
type Row = Pick<Charge, 'id' | 'owner' | 'amount' | 'currency'> & { object: string; status: string | null };

function offeredFor({
  status,
  disputed,
  amount,
  amount_refunded: refunded,
  payment_method_details: method,
}: Charge): Offered[] {
  if (status === 'pending')
    return [
      ['Settle', 'settle'],
      ['Fail', 'fail'],
    ];
  if (status === 'failed' || disputed || refunded === amount) return [];
  const half = Math.ceil((amount - refunded) / 2);
  const own: Offered = method.type === 'card' ? ['Refund half', 'refund', half] : ['Return', 'return'];
  return [['Refund', 'refund'], own, ['Dispute', 'dispute']];
}

const OFFERED: Record<string, Offered[]> = {
  'refund succeeded': [['Fail', 'failRefund']],
  'dispute needs_response': [
    ['Win', 'win'],
    ['Lose', 'lose'],
  ],
  'payout in_transit': [
    ['Arrive', 'landPayout'],
    ['Fail', 'failPayout'],
  ],
};

const row = (
  item: Row,
  offered = OFFERED[`${item.object} ${item.status}`] ?? [],
  about: string | null = null,
) =>
  offered.length > 0 &&
  html`<tr>
    <td>${shownMoney(item)} ${item.object}, ${item.status}<small>${about}</small></td>
    <td>
      ${offered.map(([label, control, amount = '']) => postButton(label, `/stripe/${item.owner}/${control}`, { id: item.id, amount }))}
    </td>
  </tr>`;

const chooser = (account: Account, control: 'stage' | 'webhooks' | 'api', choices: readonly string[]) =>
  html`<form method="post" action="/stripe/${account.id}/${control}">
    <label>
      <small>${control}</small>
      <select name="id" onchange="this.form.submit()">
        ${choices.map((choice) => html`<option ${choice === account[control] && 'selected'}>${choice}</option>`)}
      </select>
    </label>
  </form>`;

function accountPanel({ charges, refunds, disputes, payouts, events }: Objects, account: Account) {
  const { id } = account;
  const delayed = ownedBy(events, id).filter(({ waiting }) => waiting).length;
  const shown = ownedBy(charges, id)
    .reverse()
    .filter(({ status }, age) => age < 5 || status === 'pending');
  const others = [...ownedBy(refunds, id), ...ownedBy(disputes, id), ...ownedBy(payouts, id)];
  return html`<h3>${account.params.display_name}</h3>
    ${chooser(account, 'stage', ACCOUNT_STAGES)} ${chooser(account, 'webhooks', WEBHOOK_MODES)}
    ${chooser(account, 'api', API_MODES)} ${postButton('Pay out', `/stripe/${id}/payOut`, { id })}
    ${
      delayed > 0 &&
      ['in order', 'reversed'].map((order) =>
        postButton(`Send ${delayed} delayed, ${order}`, `/stripe/${id}/release`, { id: order }),
      )
    }
    <table>
      ${shown.map((charge) => row(charge, offeredFor(charge), charge.description))}
      ${others.map((item) => row(item))}
    </table>`;
}

export function renderPanel(objects: Objects) {
  const accounts = Object.values(objects.accounts).slice(-10).reverse();
  return accounts.length > 0
    ? html`${accounts.map((account) => accountPanel(objects, account))}`
    : html`<p>No owner has set up payouts yet.</p>`;
}
