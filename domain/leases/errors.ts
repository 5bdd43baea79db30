import type { ErrorWords } from '../errors/words';

export const leasesErrors = {
  ai_unavailable: 'The AI service is not answering. Everything you entered is kept.',
  ai_refused: 'The AI service declined this request. Everything you entered is kept.',
  ai_unusable:
    'The AI service’s reply failed our checks, so none of it was used. Everything you entered is kept.',
  ai_too_long: 'That is more text than the AI service can read at once.',
  ai_consent_needed: 'Allow the AI service to read your text first, or continue without it.',
  lease_locked: 'This lease is signed or abandoned, so it can no longer be changed.',
  newer_version: 'This lease was changed somewhere else. Look at the latest version and try again.',
  lease_too_long: ({ limit }) =>
    `A lease can hold at most ${limit} characters. Shorten or remove a section first.`,
  too_many_versions: ({ limit }) =>
    `A lease can have at most ${limit} versions. Save it as a template and start a new one.`,
  not_a_draft: 'Only a draft can be discarded. Void its signature request first.',
  other_asset: 'These answers are for another kind of asset. Start the lease again from its property.',
  not_renewable: 'Only a signed lease that has not been renewed yet can be renewed.',
  checklist_open: ({ item }) => `Finish “Before you send” first. ${item}`,
} satisfies ErrorWords;
