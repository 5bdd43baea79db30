export { MaintenanceScreen } from './MaintenanceScreen';
export { NewRequestScreen } from './NewRequestScreen';
export { RequestScreen } from './RequestScreen';
