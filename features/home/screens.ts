export { HomeScreen } from './HomeScreen';
export { EndingSoonScreen } from './manager/EndingSoon';
export { TenantHome } from './tenant/TenantHome';
