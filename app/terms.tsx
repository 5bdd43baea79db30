export { TermsPage as default } from '@/features/settings/legal/LegalPages';
