import type { ErrorWords } from '../errors/words';

export const accountErrors = {
  link_expired: 'Link expired, send a new one',
  address_refused: 'The mail server refused that address. Check it for typing mistakes.',
  mail_unavailable: 'We could not send mail just now. Please try again in a few minutes.',
} satisfies ErrorWords;
