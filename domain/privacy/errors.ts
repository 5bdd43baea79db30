import type { ErrorWords } from '../errors/words';

export const privacyErrors = {
  download_outdated: 'Your data has changed since the last part. Start the download again.',
} satisfies ErrorWords;
