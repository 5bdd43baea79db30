export { PayoutLinkScreen as default } from '@/features/payments/payouts/PayoutLinkScreen';
