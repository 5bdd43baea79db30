export { ApplicantsScreen } from './links/ApplicantsScreen';
export { ApplicationLinksScreen } from './links/ApplicationLinksScreen';
export { ApplicationScreen } from './review/ApplicationScreen';
