export { ReturnScreen as default } from '@/features/payments/ReturnScreen';
