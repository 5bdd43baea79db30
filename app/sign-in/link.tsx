export { SignInLinkScreen as default } from '@/features/account/SignInLinkScreen';
