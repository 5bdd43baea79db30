export { HelpScreen } from './HelpScreen';
export { SettingsScreen } from './SettingsScreen';
