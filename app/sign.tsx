import { LinkPage } from '@/features/signing/link/LinkPage';
import { SigningLinkScreen } from '@/features/signing/link/SigningLinkScreen';

export default function SignRoute() {
  return <LinkPage screen={SigningLinkScreen} />;
}
