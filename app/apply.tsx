import { lazy } from 'react';
import { LinkPage } from '@/features/signing/link/LinkPage';

const ApplyScreen = lazy(() => import('@/features/applications/apply/ApplyScreen'));

export default function ApplyRoute() {
  return <LinkPage screen={ApplyScreen} />;
}
