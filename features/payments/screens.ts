export { AutopayScreen } from './autopay/AutopayScreen';
export { PayScreen } from './pay/PayScreen';
export { OwnerPayoutsScreen } from './payouts/OwnerPayoutsScreen';
export { PayoutsScreen } from './payouts/PayoutsScreen';
