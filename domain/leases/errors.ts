import type { ErrorWords } from '../errors/words';

export const leasesErrors = {
  ai_unavailable: 'The AI service is not answering. Everything you entered is kept.',
  ai_refused: 'The AI service declined this request. Everything you entered is kept.',
  ai_unusable:
    'The AI service’s reply failed our checks, so none of it was used. Everything you entered is kept.',
  ai_too_long: 'That is more text than the AI service can read at once.',
  ai_consent_needed: 'Allow the AI service to read your text first, or continue without it.',
} satisfies ErrorWords;
