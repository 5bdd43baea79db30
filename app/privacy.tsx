export { PrivacyPage as default } from '@/features/settings/legal/LegalPages';
