export { InboxScreen } from './InboxScreen';
export { ThreadScreen } from './ThreadScreen';
