import { Redirect, usePathname } from 'expo-router';
import { useUser } from '@/hooks/useUser';

const FOR_TENANTS = [
  /^\/$/,
  /^\/(maintenance|inbox|my-lease|more|welcome|notifications|settings|help)(\/|$)/,
  /^\/leases\/[^/]+\/(messages|ledger|pay|autopay)$/,
];

/** Takes a tenant who opens a manager's screen to Home. The rules, not this, keep the data from them. */
export function RoleGuard() {
  const path = usePathname();
  const astray = useUser().role === 'tenant' && !FOR_TENANTS.some((pattern) => pattern.test(path));
  return astray ? <Redirect href="/" /> : null;
}
