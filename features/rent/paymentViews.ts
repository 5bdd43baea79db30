/** The lists of the Payments tab, by the `show` in its address. */
export const PAYMENT_VIEWS = [
  {
    value: 'all',
    label: 'All',
    figure: 'balance',
    empty: {
      icon: 'wallet-outline',
      title: 'No rent to collect yet',
      hint: 'A ledger opens when a lease is signed. Already have tenants? Add their lease and carry on from today.',
      action: { label: 'Add an existing lease', href: '/leases/existing' },
      secondaryAction: { label: 'Write a new lease', href: '/leases/new' },
    },
  },
  {
    value: 'due',
    label: 'Due',
    figure: 'balance',
    empty: {
      icon: 'checkmark-done-outline',
      tone: 'success',
      title: 'Everyone is paid up',
      hint: 'Rent shows here on the day it falls due.',
    },
  },
  {
    value: 'overdue',
    label: 'Overdue',
    figure: 'overdue',
    empty: {
      icon: 'checkmark-done-outline',
      tone: 'success',
      title: 'Nothing is overdue',
      hint: 'Anything unpaid after its due date shows here.',
    },
  },
  {
    value: 'collected',
    label: 'Collected',
    figure: 'balance',
    empty: {
      icon: 'cash-outline',
      title: 'Nothing collected this month',
      hint: 'Payments count on the day they were received. Deposits are kept apart.',
    },
  },
  {
    value: 'deposits',
    label: 'Deposits',
    figure: 'depositHeld',
    empty: {
      icon: 'lock-closed-outline',
      title: 'No deposits held',
      hint: 'A deposit shows here from when it is paid until it is settled.',
    },
  },
] as const;
