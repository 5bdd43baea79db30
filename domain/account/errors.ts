import type { ErrorWords } from '../errors/words';

export const accountErrors = {
  link_expired: 'Link expired, send a new one',
  address_refused: 'The mail server refused that address. Check it for typing mistakes.',
} satisfies ErrorWords;
