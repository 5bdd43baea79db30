export { LeaseScreen } from './detail/LeaseScreen';
export { ExistingLeaseScreen } from './existing/ExistingLeaseScreen';
export { LeasesScreen } from './LeasesScreen';
export { CompareScreen } from './text/CompareScreen';
export { DocumentScreen } from './text/DocumentScreen';
export { EditorScreen } from './text/EditorScreen';
export { AnswersScreen } from './wizard/AnswersScreen';
export { NewLeaseScreen } from './wizard/NewLeaseScreen';
