export const ledgerOf = (leaseId: string) => `/leases/${leaseId}/ledger`;

export const RECORD_PAYMENT = { label: 'Record cash/check', icon: 'cash-outline' } as const;

export const recordPaymentOn = (leaseId: string) => ({
  ...RECORD_PAYMENT,
  href: `/leases/${leaseId}/record-payment`,
});
