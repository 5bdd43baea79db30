export { JoinScreen } from './JoinScreen';
export { TenantScreen } from './TenantScreen';
export { TenantsScreen } from './TenantsScreen';
export { LeaseDocumentsScreen } from './renting/LeaseDocumentsScreen';
export { SignedLeaseScreen } from './renting/SignedLeaseScreen';
