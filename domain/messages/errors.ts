import type { ErrorWords } from '../errors/words';

export const messagesErrors = {
  media_too_large: 'That photo is over 10 MB. Choose a smaller one.',
  photo_unreadable: 'That file could not be opened as a photo. Choose a JPEG or PNG image.',
  photo_denied:
    'Leasemoor is not allowed to use your camera or photos. You can still send text, or allow access in your device’s settings.',
  too_many_photos: ({ room }) => `There was room for only ${room} more, so the rest were left out.`,
  photo_lost: 'Its photo is no longer on this device.',
  outbox_full: 'Too many items are waiting to be sent. Connect to the internet, then try again.',
  manager_left:
    'The manager of this lease has left Leasemoor. Use the address or phone number in your lease.',
} satisfies ErrorWords;
