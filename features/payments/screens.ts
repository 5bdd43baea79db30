export { AutopayScreen } from './autopay/AutopayScreen';
export { OwnerPayoutsScreen } from './payouts/OwnerPayoutsScreen';
export { PayoutsScreen } from './payouts/PayoutsScreen';
