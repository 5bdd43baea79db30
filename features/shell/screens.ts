export { MainTabs } from './MainTabs';
export { MoreScreen } from './MoreScreen';
export { Shell } from './Shell';
