import type { ErrorWords } from '../errors/words';

export const rentErrors = {
  lease_not_billed: 'This lease has no ledger yet. It opens once everyone has signed.',
  ledger_full: ({ limit }) =>
    `A ledger holds at most ${Number(limit).toLocaleString('en-US')} entries. Renew the lease to start a new one.`,
  entry_not_correctable: 'This entry cannot be changed by hand. Add a charge or a credit instead.',
  receipt_not_ready: 'A receipt is issued once the payment has succeeded.',
  lease_renewed: 'This lease has been renewed. Make the change on the renewal.',
  lease_over: 'This tenancy is over, so its rent can no longer change.',
  deposit_settled: 'The deposit has been settled, so this can no longer change.',
  tenancy_not_over: 'The deposit can be settled from the last day of the tenancy. Record the move-out first.',
  debit_processing: 'A bank debit is still processing. Settle the deposit once it has cleared or failed.',
  settlement_changed: 'The ledger changed while you were settling. Check the new figures and confirm again.',
} satisfies ErrorWords;
