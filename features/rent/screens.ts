export { LedgerScreen } from './LedgerScreen';
export { PaymentsScreen } from './PaymentsScreen';
export { RecordPaymentScreen } from './RecordPaymentScreen';
