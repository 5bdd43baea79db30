import { Redirect, usePathname } from 'expo-router';
import { useUser } from '@/hooks/useUser';

const FOR_TENANTS = [
  /^\/$/,
  /^\/(maintenance|inbox|my-lease|more|welcome|notifications|settings|help)(\/|$)/,
  /^\/leases\/[^/]+\/(messages|ledger|pay|autopay|deposit)$/,
];

/** Takes a tenant who opens a manager's screen to Home. The rules, not this, keep the data from them. */
export function RoleGuard() {
  const path = usePathname();
  const isForbiddenRoute = useUser().role === 'tenant' && !FOR_TENANTS.some((pattern) => pattern.test(path));
  return isForbiddenRoute ? <Redirect href="/" /> : null;
}
