export { ReviewScreen } from './result/ReviewScreen';
export { CopilotScreen } from './start/CopilotScreen';
